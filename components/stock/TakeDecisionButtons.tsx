import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/domain/limits';
import type { TakeDecision } from '@/hooks/stock/useTakeDecision';
import { useRecordSyncState } from '@/hooks/sync/useRecordSyncState';
import { useIsOnline } from '@/hooks/sync/useSyncStatus';

type TakeDecisionButtonsProps = { readonly takeId: string; readonly decision: TakeDecision };

/** Approve, and Reject with its sheet for the reason. */
export function TakeDecisionButtons({ takeId, decision }: TakeDecisionButtonsProps): ReactElement {
  const { t } = useTranslation('stock');
  const { approval, rejection, recountItems } = decision;
  const isOnline = useIsOnline();
  // True from the server's answer until the pull that brings the take's new status.
  const [isDecided, setIsDecided] = useState(false);
  // The server must have this device's counts and submission before it decides on them.
  const isDisabled = useRecordSyncState(takeId) === 'waiting' || isDecided;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [isReasonMissing, setIsReasonMissing] = useState(false);

  function openSheet(): void {
    const names = recountItems.map(({ name }) => name).join(', ');
    if (reason === '' && names !== '') {
      setReason(t('review.recountReason', { names }).slice(0, LIMITS.noteLength));
    }
    setIsSheetOpen(true);
  }

  async function rejectTake(): Promise<void> {
    if (reason.trim() === '') setIsReasonMissing(true);
    else if (await rejection.run(reason.trim())) {
      setIsDecided(true);
      setIsSheetOpen(false);
    }
  }

  async function approveTake(): Promise<void> {
    if (await approval.run()) setIsDecided(true);
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('review.reject')}
          isDisabled={isDisabled || !isOnline}
          onPress={openSheet}
        />
        <OnlineButton
          icon="checkmark"
          label={t('review.approve')}
          isDisabled={isDisabled}
          isLoading={approval.isPending}
          onPress={approveTake}
        />
      </ButtonRow>
      <Sheet
        isOpen={isSheetOpen}
        title={t('review.rejectTitle')}
        subtitle={t('review.rejectMessage')}
        footer={
          <OnlineButton
            label={t('review.confirmReject')}
            isLoading={rejection.isPending}
            onPress={rejectTake}
          />
        }
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          label={t('review.rejectReason')}
          multiline
          autoFocus
          value={reason}
          maxLength={LIMITS.noteLength}
          error={isReasonMissing && reason.trim() === '' ? t('review.rejectReasonRequired') : null}
          onChangeText={setReason}
        />
      </Sheet>
    </>
  );
}
