import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetFacts } from '@/components/assets/AssetFacts';
import type { AssetSheetName } from '@/components/assets/AssetSheets';
import { CustodyCard } from '@/components/checkout/CustodyCard';
import { FailedPhotosBanner } from '@/components/photos/FailedPhotosBanner';
import { Banner } from '@/components/ui/Banner';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useRecordSyncState } from '@/hooks/sync/useRecordSyncState';

type AssetOverviewProps = {
  readonly asset: AssetSummary;
  readonly onOpenSheet: (name: AssetSheetName) => void;
};

/** What needs the user's attention, then custody and the main facts. */
export function AssetOverview({ asset, onOpenSheet }: AssetOverviewProps): ReactElement {
  const { t } = useTranslation(['assets', 'errors']);
  const needsAttention = useRecordSyncState(asset.id) === 'attention';
  const photos = usePhotos(asset.id) ?? [];
  const hasFailedPhoto = photos.some(({ upload_state }) => upload_state === 'failed');
  const openVerifySheet = (): void => onOpenSheet('verify');

  return (
    <>
      <FailedPhotosBanner photos={photos} />
      {needsAttention && !hasFailedPhoto && (
        <Banner
          tone="danger"
          message={t('detail.refused')}
          action={{ label: t('detail.review'), onPress: () => router.push('/settings') }}
        />
      )}
      {asset.deleted_at !== null && (
        <Banner tone="neutral" icon="trash" message={t('errors:asset_deleted')} />
      )}
      {asset.status === 'disposed' && (
        <Banner tone="neutral" icon="lock-closed" message={t('errors:asset_disposed')} />
      )}
      {asset.status === 'missing' && asset.deleted_at === null && (
        <Banner
          tone="warning"
          message={t('detail.missing')}
          action={{ label: t('detail.markFound'), onPress: openVerifySheet }}
        />
      )}
      <CustodyCard asset={asset} onExtend={() => onOpenSheet('extend')} />
      <AssetFacts asset={asset} onVerify={openVerifySheet} />
    </>
  );
}
