import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Task } from '@/domain/rows';
import { buildNoteAction, hasNoteContent, type NoteValues } from '@/domain/tasks/build-note-action';
import { NOTE_DRAFT_PREFIX, type NoteDraftValues } from '@/domain/tasks/task-drafts';
import { useDraft } from '@/hooks/useDraft';
import { useQueueChanges } from '@/hooks/useQueueChanges';

export type NoteDraft = {
  note: NoteValues;
  isLoaded: boolean;
  canSend: boolean;
  updateNote(values: Partial<NoteValues>): void;
  sendNote(): Promise<void>;
};

/** The unsent note of a task. It is stored on each edit, so it survives leaving the screen and a restart. */
export function useNoteDraft(task: Task): NoteDraft {
  const { createUuid, playHaptic } = useServices();
  const draftKey = NOTE_DRAFT_PREFIX + task.id;
  const { isLoaded, initialValue, saveDraft } = useDraft<NoteDraftValues>(draftKey);
  const createEmptyNote = (): NoteValues => ({ id: createUuid(), text: '', photos: [] });
  const [emptyNote] = useState(createEmptyNote);
  const [editedNote, setEditedNote] = useState<NoteValues | null>(null);
  const note = editedNote ?? initialValue ?? emptyNote;
  const { queueChanges, isSaving } = useQueueChanges({
    onFailure() {
      setEditedNote(note);
      return false;
    },
  });

  function storeNote(nextNote: NoteValues): void {
    setEditedNote(nextNote);
    saveDraft(hasNoteContent(nextNote) ? { ...nextNote, taskTitle: task.title } : null);
  }

  async function sendNote(): Promise<void> {
    // The composer empties first, so that text typed during the save starts the next note. A failure refills it.
    setEditedNote(createEmptyNote());
    if (await queueChanges({ ...buildNoteAction(task.id, note), draftKey })) playHaptic('success');
  }

  return {
    note,
    isLoaded,
    canSend: hasNoteContent(note) && !isSaving,
    updateNote: (values) => storeNote({ ...note, ...values }),
    sendNote,
  };
}
