import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConditionField } from '@/components/assets/ConditionField';
import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { NoteField } from '@/components/verification/NoteField';
import { useServices } from '@/context/ServicesContext';
import type { Asset, Condition } from '@/domain/rows';
import { usePositionFix } from '@/hooks/position/usePositionFix';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

type VerifyAssetSheetProps = {
  readonly asset: Asset;
  readonly isOpen: boolean;
  readonly onClose: () => void;
};

type VerifyFormProps = {
  readonly asset: Asset;
  readonly note: string;
  readonly onNoteChange: (note: string) => void;
  readonly onSaved: () => void;
};

function VerifyForm({ asset, note, onNoteChange, onSaved }: VerifyFormProps): ReactElement {
  const { t } = useTranslation('verification');
  const { createUuid } = useServices();
  const toast = useToast();
  const fix = usePositionFix();
  const { queueChanges, isSaving } = useQueueChanges();
  const [movementId] = useState(createUuid);
  const [chosenCondition, setChosenCondition] = useState<Condition | null>(null);

  async function saveVerification(): Promise<void> {
    const payload = {
      kind: 'verify' as const,
      asset_id: asset.id,
      condition: chosenCondition === asset.condition ? null : chosenCondition,
      note: note.trim(),
      ...fix.getStamp(),
    };
    if (!(await queueChanges({ changes: [{ type: 'movements.insert', record_id: movementId, payload }] })))
      return;
    toast.showSuccess(t('verify.saved', { code: asset.code }));
    onNoteChange('');
    onSaved();
  }

  return (
    <>
      <ConditionField
        label={t('item.condition')}
        condition={chosenCondition ?? asset.condition}
        onChange={setChosenCondition}
      />
      <NoteField note={note} onChange={onNoteChange} />
      <PositionStatus fix={fix} />
      <Button label={t('verify.save')} isLoading={isSaving} onPress={saveVerification} />
    </>
  );
}

/** Verifies one asset outside a run. A typed note is still there when the sheet is opened again. */
export function VerifyAssetSheet({ asset, isOpen, onClose }: VerifyAssetSheetProps): ReactElement {
  const { t } = useTranslation('verification');
  const [notesByAssetId, setNotesByAssetId] = useState<Partial<Record<string, string>>>({});
  return (
    <Sheet isOpen={isOpen} title={t('verify.title')} subtitle={asset.description} onClose={onClose}>
      <VerifyForm
        asset={asset}
        note={notesByAssetId[asset.id] ?? ''}
        onNoteChange={(note) => setNotesByAssetId({ [asset.id]: note })}
        onSaved={onClose}
      />
    </Sheet>
  );
}
