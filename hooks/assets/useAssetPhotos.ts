import { useTranslation } from 'react-i18next';

import type { AssetSummary } from '@/db/assets/asset-summaries';
import type { ListedPhoto } from '@/db/photos/list-photos';
import { attachPhotos, type DraftPhoto } from '@/domain/photos/draft-photo';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useQueueChanges } from '@/hooks/useQueueChanges';
import { useToast } from '@/hooks/useToast';
import { requestConfirmation } from '@/store/feedback-store';

export type AssetPhotos = {
  /** Oldest first. */
  photos: readonly ListedPhoto[];
  /** The chosen cover, or else the oldest photo. */
  coverId: string | undefined;
  addPhotos(photos: DraftPhoto[]): Promise<boolean>;
  setCover(photoId: string): Promise<void>;
  /** Asks first. */
  removePhoto(photoId: string): Promise<void>;
};

export function useAssetPhotos(asset: AssetSummary): AssetPhotos {
  const { t } = useTranslation(['assets', 'common']);
  const toast = useToast();
  const { queueChanges } = useQueueChanges();
  const photos = usePhotos(asset.id) ?? [];

  return {
    photos,
    coverId: (photos.find(({ id }) => id === asset.cover_photo_id) ?? photos[0])?.id,
    async addPhotos(newPhotos) {
      const isSaved = await queueChanges({ photos: attachPhotos(newPhotos, 'asset', asset.id) });
      if (isSaved) toast.showSuccess(t('photos.added', { count: newPhotos.length }));
      return isSaved;
    },
    async setCover(cover_photo_id) {
      await queueChanges({
        changes: [{ type: 'assets.update', record_id: asset.id, payload: { cover_photo_id } }],
      });
    },
    async removePhoto(photoId) {
      const isConfirmed = await requestConfirmation({
        title: t('photos.removeTitle'),
        message: t('photos.removeMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      });
      if (isConfirmed)
        await queueChanges({ changes: [{ type: 'photos.delete', record_id: photoId, payload: {} }] });
    },
  };
}
