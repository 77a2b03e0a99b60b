import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { DueDateField } from '@/components/pickers/DueDateField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { getDayInTimeZone, getDueAt, getDueState } from '@/domain/checkout/due-dates';
import { LIMITS } from '@/domain/limits';
import type { Asset } from '@/domain/rows';
import { useDueStatus } from '@/hooks/checkout/useDueStatus';
import { usePositionFix } from '@/hooks/position/usePositionFix';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

type ExtendSheetProps = { readonly asset: Asset; readonly isOpen: boolean; readonly onClose: () => void };

/** Changes the due date of an open check-out. */
export function ExtendSheet({ asset, isOpen, onClose }: ExtendSheetProps): ReactElement {
  const { t } = useTranslation('checkout');
  const dueStatus = useDueStatus(asset.due_at);
  // The note is kept here, so that closing the sheet does not lose it.
  const [note, setNote] = useState('');

  function finishExtension(): void {
    setNote('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('extend.title')}
      subtitle={`${asset.code} · ${dueStatus.label}`}
      onClose={onClose}
    >
      <ExtendForm asset={asset} note={note} onNoteChange={setNote} onSaved={finishExtension} />
    </Sheet>
  );
}

type ExtendFormProps = {
  readonly asset: Asset;
  readonly note: string;
  readonly onNoteChange: (note: string) => void;
  readonly onSaved: () => void;
};

function ExtendForm({ asset, note, onNoteChange, onSaved }: ExtendFormProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { createUuid, getCurrentTime } = useServices();
  const { formatDueDate } = useFormat();
  const timeZone = useTimeZone();
  const toast = useToast();
  const fix = usePositionFix();
  const { queueChanges, isSaving } = useQueueChanges();
  const [movementId] = useState(createUuid);
  const [openedAsset] = useState(asset);
  const [dueAt, setDueAt] = useState(asset.due_at);
  const day = dueAt && formatDueDate(dueAt, timeZone);
  const isUnchanged = dueAt === openedAsset.due_at;

  async function saveDueDate(): Promise<void> {
    const payload = {
      kind: 'extend' as const,
      asset_id: asset.id,
      base_movement_id: openedAsset.custody_movement_id,
      due_at: dueAt,
      note: note.trim(),
      ...fix.getStamp(),
    };
    if (!(await queueChanges({ changes: [{ type: 'movements.insert', record_id: movementId, payload }] })))
      return;
    toast.showSuccess(day ? t('history.extend', { day }) : t('history.dueDateRemoved'));
    onSaved();
  }

  /** An asset that is overdue or has no due date keeps the presets that count from today. */
  function listExtensionPresets(): { label: string; dueAt: string }[] | undefined {
    const { due_at } = openedAsset;
    if (due_at === null || getDueState(due_at, getCurrentTime(), timeZone) === 'overdue') return undefined;
    const dueDay = getDayInTimeZone(due_at, timeZone);
    return [
      { label: t('extend.oneDay'), dueAt: getDueAt(dueDay, timeZone, 1) },
      { label: t('extend.oneWeek'), dueAt: getDueAt(dueDay, timeZone, 7) },
    ];
  }

  function getButtonLabel(): string {
    if (isUnchanged) return t('extend.choose');
    return day ? t('extend.confirm', { day }) : t('extend.remove');
  }

  return (
    <>
      <DueDateField
        label={t('form.dueBack')}
        dueAt={dueAt}
        futurePresets={listExtensionPresets()}
        onChange={setDueAt}
      />
      <TextField
        label={t('form.note')}
        multiline
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={onNoteChange}
      />
      <PositionStatus fix={fix} />
      <Button label={getButtonLabel()} isDisabled={isUnchanged} isLoading={isSaving} onPress={saveDueDate} />
    </>
  );
}
