import type { ApiSession, NewChange } from '@/dev/demo/api-session';
import { uploadDemoPhoto } from '@/dev/demo/upload-demo-photo';
import type { Schemas } from '@/domain/rows';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { pullPage, pushRefused } from '@/tests/contract/support/register';

describeContract('tasks', (createOrganisation) => {
  let supervisor: ApiSession;
  let officer: ApiSession;
  let controller: ApiSession;
  let taskId: string;
  let noteId: string;
  let photoId: string;

  beforeAll(async () => {
    ({ supervisor, officer, controller } = (await createOrganisation()).api);
  });

  beforeEach(async () => {
    taskId = await supervisor.insertRow('tasks', {
      title: 'Fix the gate',
      type: 'general',
      assignee_id: officer.profile.id,
    });
    noteId = await officer.insertRow('task_notes', { task_id: taskId, photo_count: 1 });
    photoId = (await uploadDemoPhoto(officer, 'seal', { parent_type: 'task_note', parent_id: noteId })).id;
  });

  function buildUpdate(payload: Schemas['TaskUpdate']): NewChange {
    return { table: 'tasks', op: 'update', record_id: taskId, base_version: 1, payload };
  }

  const reassignToController = () =>
    supervisor.pushChanges([buildUpdate({ assignee_id: controller.profile.id })]);
  const getPhotoStatus = async ({ client }: ApiSession) =>
    (await client.GET('/photos/{id}', { params: { path: { id: photoId } }, parseAs: 'arrayBuffer' })).response
      .status;

  describe('someone else’s task', () => {
    it('is in no pull', async () => {
      const pageText = JSON.stringify(await pullPage(controller));

      expect([taskId, noteId, photoId].filter((id) => pageText.includes(id))).toEqual([]);
    });

    it('cannot be updated, and the refusal shows none of it', async () => {
      await supervisor.pushChanges([buildUpdate({ description: 'The hinge is loose' })]);

      const problem = await pushRefused(controller, buildUpdate({ status: 'done' }));

      expect(problem).toMatchObject({ status: 422, error_code: 'not_found' });
      expect(problem).not.toHaveProperty('current_row');
    });

    it('takes no note', async () => {
      await expect(controller.insertRow('task_notes', { task_id: taskId, text: 'Hello' })).rejects.toThrow(
        'unknown_reference',
      );
    });

    it('takes no photo', async () => {
      await expect(
        uploadDemoPhoto(controller, 'seal', { parent_type: 'task', parent_id: taskId }),
      ).rejects.toThrow('unknown_reference');
    });

    it('serves no photo', async () => {
      expect(await getPhotoStatus(controller)).toBe(404);
    });
  });

  describe('a reassigned task', () => {
    it('is removed for its former assignee', async () => {
      const { cursor } = await pullPage(officer);
      await reassignToController();

      expect((await pullPage(officer, { since: cursor })).removed_ids).toMatchObject({
        tasks: [taskId],
        task_notes: expect.arrayContaining([noteId]),
        photos: [photoId],
      });
    });

    it('serves its photos to the new assignee only', async () => {
      await reassignToController();

      expect([await getPhotoStatus(controller), await getPhotoStatus(officer)]).toEqual([200, 404]);
    });

    it('stores its former assignee’s update as a note', async () => {
      await reassignToController();

      await officer.pushChanges([
        buildUpdate({ status: 'done', work_description: 'New hinge', signoff_name: 'Ada Obi' }),
      ]);

      expect(await controller.pullRows('task_notes')).toContainEqual(
        expect.objectContaining({
          task_id: taskId,
          kind: 'note',
          status: 'done',
          text: 'New hinge\n— Ada Obi',
        }),
      );
    });
  });

  it('answers a status change on a cancelled task with a conflict', async () => {
    await supervisor.pushChanges([buildUpdate({ status: 'cancelled' })]);

    expect(await pushRefused(officer, buildUpdate({ status: 'done' }))).toMatchObject({
      status: 409,
      current_row: { status: 'cancelled' },
    });
  });
});
