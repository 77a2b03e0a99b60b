import { attachSignature, type DraftPhoto } from '@/domain/photos/draft-photo';
import { buildNoteAction, type NoteValues } from '@/domain/tasks/build-note-action';
import type { ReportFormValues } from '@/domain/tasks/task-forms';
import { formatReportText } from '@/domain/tasks/task-rules';

/** The key of a draft is its prefix followed by the task id. */
export const NOTE_DRAFT_PREFIX = 'task-note:';
export const REPORT_DRAFT_PREFIX = 'task-report:';

export type NoteDraftValues = NoteValues & { taskTitle: string };

/** An unsent note or service report of a task that has left the device. Either is sent as a note. */
export type OrphanedDraft = {
  key: string;
  taskId: string;
  taskTitle: string;
  note: NoteValues;
  signature: DraftPhoto | null;
};

export function parseOrphanedDraft(
  key: string,
  taskId: string,
  values: NoteDraftValues | ReportFormValues,
): OrphanedDraft {
  if (!('baseTask' in values)) {
    const { taskTitle, ...note } = values;
    return { key, taskId, taskTitle, note, signature: null };
  }
  const { baseTask, noteId, photos, signature, savedSignatureIds } = values;
  return {
    key,
    taskId,
    taskTitle: baseTask.title,
    note: { id: noteId, text: formatReportText(values), photos },
    signature: signature && !savedSignatureIds.includes(signature.id) ? signature : null,
  };
}

export function buildOrphanedDraftAction({
  taskId,
  note,
  signature,
}: OrphanedDraft): ReturnType<typeof buildNoteAction> {
  const { changes, photos } = buildNoteAction(taskId, note);
  return { changes, photos: [...photos, ...attachSignature(signature, 'task', taskId)] };
}
