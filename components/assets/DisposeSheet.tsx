import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { findTextError } from '@/domain/assets/custom-inputs';
import { LIMITS } from '@/domain/limits';
import type { Asset } from '@/domain/rows';
import { usePositionFix } from '@/hooks/position/usePositionFix';
import { useInputErrorMessage } from '@/hooks/useInputErrorMessage';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';

type DisposeSheetProps = { readonly asset: Asset; readonly isOpen: boolean; readonly onClose: () => void };

type DisposeFormProps = Omit<DisposeSheetProps, 'isOpen'> & {
  readonly reason: string;
  readonly onReasonChange: (reason: string) => void;
};

const COMMON_REASONS = ['scrapped', 'sold', 'donated', 'stolen'] as const;

function DisposeForm({ asset, reason, onReasonChange, onClose }: DisposeFormProps): ReactElement {
  const { t } = useTranslation('assets');
  const [movementId] = useState(useServices().createUuid);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const positionFix = usePositionFix();
  const toast = useToast();
  const getErrorMessage = useInputErrorMessage();
  const { queueChanges, isSaving } = useQueueChanges();
  const error = findTextError(reason, true, LIMITS.noteLength);

  async function disposeAsset(): Promise<void> {
    setIsSubmitted(true);
    if (error) return;
    const payload = {
      asset_id: asset.id,
      base_movement_id: asset.custody_movement_id,
      kind: 'dispose' as const,
      note: reason.trim(),
      ...positionFix.getStamp(),
    };
    if (!(await queueChanges({ changes: [{ type: 'movements.insert', record_id: movementId, payload }] })))
      return;
    toast.showSuccess(t('dispose.done', { code: asset.code }));
    onClose();
  }

  return (
    <>
      <Banner tone="warning" message={t('dispose.warning')} />
      <TextField
        label={t('dispose.reason')}
        isRequired
        multiline
        value={reason}
        error={isSubmitted ? getErrorMessage(error) : undefined}
        onChangeText={onReasonChange}
      />
      <ChipRow>
        {COMMON_REASONS.map((key) => t(`dispose.reasons.${key}`)).map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={reason === label}
            onPress={() => onReasonChange(label)}
          />
        ))}
      </ChipRow>
      <PositionStatus fix={positionFix} />
      <Button
        variant="danger"
        label={t('dispose.confirm', { code: asset.code })}
        isLoading={isSaving}
        onPress={() => void disposeAsset()}
      />
    </>
  );
}

export function DisposeSheet({ asset, isOpen, onClose }: DisposeSheetProps): ReactElement {
  const { t } = useTranslation('assets');
  // Held here, so that closing the sheet by accident keeps the text.
  const [reason, setReason] = useState('');
  return (
    <Sheet isOpen={isOpen} title={t('dispose.title')} subtitle={asset.description} onClose={onClose}>
      <DisposeForm asset={asset} reason={reason} onReasonChange={setReason} onClose={onClose} />
    </Sheet>
  );
}
