import type { ChangeInput } from '@/domain/changes/change';
import { pickChangedValues } from '@/domain/changes/editable-values';
import { attachPhotos, attachSignature, type DraftPhoto } from '@/domain/photos/draft-photo';
import type { Photo, Task } from '@/domain/rows';
import { buildNoteAction } from '@/domain/tasks/build-note-action';

/** Whether each field is missing. */
export type FormErrors<Values> = { [Field in keyof Values]?: boolean };

type FormAction = { changes: ChangeInput[]; photos: Omit<Photo, 'by_user_id'>[] };

export type TaskFormValues = Pick<Task, 'id' | 'title' | 'description' | 'type' | 'asset_id' | 'due_at'> & {
  assignee_id: string | null;
  photos: DraftPhoto[];
  /** The task and its photos as they were when the form opened. Null for a new task. */
  base: { task: Task; photoIds: string[] } | null;
};

export type ReportFormValues = {
  baseTask: Task;
  work_description: string;
  signoff_name: string;
  /** The id of the note that takes `photos`. */
  noteId: string;
  photos: DraftPhoto[];
  signature: DraftPhoto | null;
  savedSignatureIds: string[];
  isFinishing: boolean;
};

function buildUpdates(task: Task, values: Partial<Task>): ChangeInput[] {
  const payload = pickChangedValues(task, values);
  if (Object.keys(payload).length === 0) return [];
  return [{ type: 'tasks.update', record_id: task.id, payload, base_row: task }];
}

function buildPhotoDeletions(photoIds: readonly string[]): ChangeInput[] {
  return photoIds.map((id) => ({ type: 'photos.delete', record_id: id, payload: {} }));
}

export function findTaskFormErrors(values: TaskFormValues): FormErrors<TaskFormValues> {
  return {
    title: values.title.trim() === '',
    asset_id: values.type === 'service' && values.asset_id === null,
    assignee_id: values.assignee_id === null,
  };
}

export function buildTaskAction({ id, base, photos, ...values }: TaskFormValues): FormAction {
  if (values.assignee_id === null) throw new Error(`Task ${id} has no assignee_id`);
  const payload = {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
    assignee_id: values.assignee_id,
  };
  const addedPhotos = photos.filter((photo) => !base?.photoIds.includes(photo.id));
  const removedIds = base?.photoIds.filter((photoId) => photos.every((photo) => photo.id !== photoId)) ?? [];
  return {
    changes:
      base === null
        ? [{ type: 'tasks.insert', record_id: id, payload }]
        : [...buildUpdates(base.task, payload), ...buildPhotoDeletions(removedIds)],
    photos: attachPhotos(addedPhotos, 'task', id),
  };
}

export function findReportFormErrors(values: ReportFormValues): FormErrors<ReportFormValues> {
  const isSignoffRequired = values.isFinishing || values.baseTask.status === 'done';
  return {
    work_description: isSignoffRequired && values.work_description.trim() === '',
    signoff_name: (isSignoffRequired || values.signature !== null) && values.signoff_name.trim() === '',
  };
}

/**
 * The report and the status are separate changes, so that the report can be kept when the job was cancelled meanwhile.
 * A new signature supersedes the saved ones, which are deleted only when the user removes the signature.
 */
export function buildReportAction(values: ReportFormValues): FormAction {
  const { baseTask, photos, signature, savedSignatureIds } = values;
  const report = {
    work_description: values.work_description.trim(),
    signoff_name: values.signoff_name.trim() || null,
  };
  const note =
    photos.length > 0 ? buildNoteAction(baseTask.id, { id: values.noteId, text: '', photos }) : null;
  const addedSignature = signature && !savedSignatureIds.includes(signature.id) ? signature : null;
  return {
    changes: [
      ...(note?.changes ?? []),
      ...buildUpdates(baseTask, report),
      ...buildUpdates({ ...baseTask, ...report }, values.isFinishing ? { status: 'done' } : {}),
      ...buildPhotoDeletions(signature === null ? savedSignatureIds : []),
    ],
    photos: [...(note?.photos ?? []), ...attachSignature(addedSignature, 'task', baseTask.id)],
  };
}
