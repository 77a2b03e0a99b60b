import type { ChangeInput } from '@/domain/changes/change';
import { attachPhotos, type DraftPhoto } from '@/domain/photos/draft-photo';

export type NoteValues = { id: string; text: string; photos: DraftPhoto[] };

export function hasNoteContent({ text, photos }: NoteValues): boolean {
  return text.trim() !== '' || photos.length > 0;
}

/** The change and the photos that add `note` to a task. */
export function buildNoteAction(
  taskId: string,
  note: NoteValues,
): { changes: ChangeInput[]; photos: ReturnType<typeof attachPhotos> } {
  const payload = { task_id: taskId, text: note.text.trim(), photo_count: note.photos.length };
  return {
    changes: [{ type: 'task_notes.insert', record_id: note.id, payload }],
    photos: attachPhotos(note.photos, 'task_note', note.id),
  };
}
