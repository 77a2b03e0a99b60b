import { useTranslation } from 'react-i18next';

import { getCountDraftKey } from '@/db/stock/count-drafts';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';
import { navigateBack } from '@/utils/navigate-back';

export type TakeEnding = {
  submitTake(): Promise<void>;
  /** Asks for confirmation first. */
  cancelTake(): Promise<void>;
  isSaving: boolean;
};

/** The two queued changes that end the counting of an open take. Both leave the screen. */
export function useTakeEnding(takeId: string): TakeEnding {
  const { t } = useTranslation('stock');
  const { showSuccess } = useToast();
  const { queueChanges, isSaving } = useQueueChanges();

  async function setStatus(status: 'submitted' | 'rejected', successMessage: string): Promise<void> {
    const isSaved = await queueChanges({
      changes: [{ type: 'stock_takes.update', record_id: takeId, payload: { status } }],
      draftKey: getCountDraftKey(takeId),
    });
    if (!isSaved) return;
    showSuccess(successMessage);
    navigateBack();
  }

  async function cancelTake(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('review.cancelTitle'),
      message: t('review.cancelMessage'),
      confirmLabel: t('review.cancel'),
      cancelLabel: t('review.keepCounting'),
      isDestructive: true,
    });
    // The API stores a cancelled take as `rejected`; a supervisor's rejection sets `open`.
    if (isConfirmed) await setStatus('rejected', t('review.cancelled'));
  }

  return { submitTake: () => setStatus('submitted', t('review.submitted')), cancelTake, isSaving };
}
