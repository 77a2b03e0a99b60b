import { useTranslation } from 'react-i18next';

import type { ChangeInput } from '@/domain/changes/change';
import type { Asset } from '@/domain/rows';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

export type AssetDeletion = {
  /** Asks first. */
  deleteAsset(): Promise<void>;
  restoreAsset(): Promise<void>;
};

export function useAssetDeletion({ id, code, description }: Asset): AssetDeletion {
  const { t } = useTranslation(['assets', 'common']);
  const toast = useToast();
  const { queueChanges } = useQueueChanges();

  async function saveChange(change: ChangeInput, successMessage: string): Promise<void> {
    if (await queueChanges({ changes: [change] })) toast.showSuccess(successMessage);
  }

  return {
    async deleteAsset() {
      const isConfirmed = await requestConfirmation({
        title: t('delete.title', { description }),
        message: t('delete.message', { code }),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed)
        await saveChange({ type: 'assets.delete', record_id: id, payload: {} }, t('delete.done', { code }));
    },
    async restoreAsset() {
      await saveChange(
        { type: 'assets.update', record_id: id, payload: { deleted_at: null } },
        t('delete.restored', { code }),
      );
    },
  };
}
