import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { NoteField } from '@/components/verification/NoteField';
import type { RunItem } from '@/db/verification/run-items';
import { useToast } from '@/hooks/useToast';

type ScanNoteSheetProps = {
  readonly item: RunItem;
  readonly isOpen: boolean;
  /** Resolves to whether the note was saved. */
  readonly onSave: (note: string) => Promise<boolean>;
  readonly onClose: () => void;
};

/** Closing the sheet saves too, because the next scan would discard a typed note. */
export function ScanNoteSheet({ item, isOpen, onSave, onClose }: ScanNoteSheetProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const toast = useToast();
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const note = typedNote ?? item.note;

  async function saveNote(): Promise<void> {
    if (note.trim() !== item.note && (await onSave(note.trim()))) toast.showSuccess(t('item.noteSaved'));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(item.note === '' ? 'item.addNote' : 'item.editNote')}
      subtitle={item.asset.description}
      footer={<Button label={t('common:actions.save')} onPress={saveNote} />}
      onClose={saveNote}
    >
      <NoteField note={note} autoFocus onChange={setTypedNote} />
    </Sheet>
  );
}
