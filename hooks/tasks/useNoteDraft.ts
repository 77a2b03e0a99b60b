import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { buildNoteAction, type NoteValues } from '@/domain/tasks/build-note-action';
import { useDraft } from '@/hooks/useDraft';
import { useQueueChanges } from '@/hooks/useQueueChanges';

export type NoteDraft = {
  note: NoteValues;
  isLoaded: boolean;
  canSend: boolean;
  updateNote(values: Partial<NoteValues>): void;
  sendNote(): Promise<void>;
};

function hasContent({ text, photos }: NoteValues): boolean {
  return text.trim() !== '' || photos.length > 0;
}

/** The unsent note of a task. It is stored on each edit, so it survives leaving the screen and a restart. */
export function useNoteDraft(taskId: string): NoteDraft {
  const { createUuid, playHaptic } = useServices();
  const draftKey = `task-note:${taskId}`;
  const { isLoaded, initialValue, saveDraft } = useDraft<NoteValues>(draftKey);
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
    saveDraft(hasContent(nextNote) ? nextNote : null);
  }

  async function sendNote(): Promise<void> {
    // The composer empties first, so that text typed during the save starts the next note. A failure refills it.
    setEditedNote(createEmptyNote());
    if (await queueChanges({ ...buildNoteAction(taskId, note), draftKey })) playHaptic('success');
  }

  return {
    note,
    isLoaded,
    canSend: hasContent(note) && !isSaving,
    updateNote: (values) => storeNote({ ...note, ...values }),
    sendNote,
  };
}
