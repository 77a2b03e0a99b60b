import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetRow } from '@/components/assets/AssetRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import { listHeldAssets } from '@/db/home/held-assets';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDueStatus } from '@/hooks/useDueStatus';

const MAX_ROW_COUNT = 5;

export function HeldAssetsSection(): ReactElement {
  const { t } = useTranslation('home');
  const { userId } = useAccount();
  const query = useDatabaseQuery(['homeHeldAssets'], (reader) =>
    listHeldAssets(reader, userId, MAX_ROW_COUNT),
  );

  return (
    <>
      <SectionHeader
        title={t('held.title')}
        action={{ label: t('held.seeAll'), onPress: () => router.push('/checked-out') }}
      />
      <QueryState query={query} isInline skeleton={<SkeletonList rowCount={1} />}>
        {(assets) => (
          <ListGroup>
            {assets.length === 0 && (
              <ListRow
                title={t('held.emptyTitle')}
                subtitle={t('held.emptyMessage')}
                leading={<IconTile icon="briefcase-outline" tone="neutral" />}
              />
            )}
            {assets.map((asset) => (
              <HeldAssetRow key={asset.id} asset={asset} />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}

function HeldAssetRow({ asset }: { readonly asset: AssetSummary }): ReactElement {
  const dueStatus = useDueStatus(asset.due_at);
  return (
    <AssetRow
      asset={asset}
      thumbnailSize="medium"
      subtitle={null}
      badge={<Pill {...dueStatus} />}
      onPress={() => router.push(`/asset/${asset.id}`)}
    />
  );
}
