import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetFacts } from '@/components/assets/AssetFacts';
import { CustodyCard } from '@/components/checkout/CustodyCard';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/context/AccountContext';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { usePhotos } from '@/hooks/photos/usePhotos';
import { useRecordSyncState } from '@/hooks/sync/useRecordSyncState';
import { useAction } from '@/hooks/useAction';

type AssetOverviewProps = { readonly asset: AssetSummary; readonly onVerify: () => void };

/** What needs the user's attention, then custody and the main facts. */
export function AssetOverview({ asset, onVerify }: AssetOverviewProps): ReactElement {
  const { t } = useTranslation(['assets', 'errors', 'photos', 'common']);
  const account = useAccount();
  const needsAttention = useRecordSyncState(asset.id) === 'attention';
  const failedPhotos = (usePhotos(asset.id) ?? []).filter(({ upload_state }) => upload_state === 'failed');
  const retry = useAction(() => Promise.all(failedPhotos.map(({ id }) => account.retryPhotos(id))));

  return (
    <>
      {failedPhotos.length > 0 && (
        <Banner
          tone="danger"
          message={t('photos:failedCount', { count: failedPhotos.length })}
          action={{ label: t('common:actions.retry'), onPress: () => void retry.run() }}
        />
      )}
      {needsAttention && failedPhotos.length === 0 && (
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
          action={{ label: t('detail.markFound'), onPress: onVerify }}
        />
      )}
      <CustodyCard asset={asset} />
      <AssetFacts asset={asset} onVerify={onVerify} />
    </>
  );
}
