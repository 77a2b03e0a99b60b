import {
  buildReportAction,
  buildTaskAction,
  findReportFormErrors,
  type ReportFormValues,
  type TaskFormValues,
} from '@/domain/tasks/task-forms';
import { buildTaskRow } from '@/tests/support/build-task-changes';

const TASK = buildTaskRow('assignee');
const buildPhoto = (id: string) => ({ id, taken_at: TASK.created_at });

describe('buildTaskAction', () => {
  const { id, title, description, type, asset_id, assignee_id, due_at } = TASK;
  const unchangedValues: TaskFormValues = {
    ...{ id, title, description, type, asset_id, assignee_id, due_at },
    photos: [buildPhoto('saved')],
    base: { task: TASK, photoIds: ['saved'] },
  };

  it('sends only the edited fields, based on the task as the form found it', () => {
    expect(buildTaskAction({ ...unchangedValues, title: ' Replace both lamps ' })).toEqual({
      changes: [
        { type: 'tasks.update', record_id: id, payload: { title: 'Replace both lamps' }, base_row: TASK },
      ],
      photos: [],
    });
  });

  it('deletes a removed photo and uploads an added one', () => {
    expect(buildTaskAction({ ...unchangedValues, photos: [buildPhoto('added')] })).toMatchObject({
      changes: [{ type: 'photos.delete', record_id: 'saved' }],
      photos: [{ id: 'added', parent_type: 'task', parent_id: id }],
    });
  });
});

describe('the service report', () => {
  const emptyReport: ReportFormValues = {
    baseTask: TASK,
    work_description: '',
    signoff_name: '',
    noteId: 'note',
    photos: [],
    signature: null,
    savedSignatureIds: [],
    isFinishing: false,
  };

  it('may be saved incomplete', () => {
    expect(findReportFormErrors(emptyReport)).toEqual({ work_description: false, signoff_name: false });
  });

  it('needs the work and a name to finish the job', () => {
    expect(findReportFormErrors({ ...emptyReport, isFinishing: true })).toEqual({
      work_description: true,
      signoff_name: true,
    });
  });

  it('queues the report before the status, as a change of its own', () => {
    const report = { work_description: 'New seal', signoff_name: 'Ada Obi' };

    const { changes } = buildReportAction({ ...emptyReport, ...report, isFinishing: true });

    expect(changes.map(({ payload }) => payload)).toEqual([report, { status: 'done' }]);
  });

  it('does not upload a saved signature again', () => {
    const action = buildReportAction({
      ...emptyReport,
      signature: buildPhoto('saved'),
      savedSignatureIds: ['saved'],
    });

    expect(action).toEqual({ changes: [], photos: [] });
  });
});
