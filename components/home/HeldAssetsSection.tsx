import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckOutRow } from '@/components/checkout/CheckOutRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { listHoldings } from '@/db/people/person-custody';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const MAX_ROW_COUNT = 5;

export function HeldAssetsSection(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { userId } = useAccount();
  const query = useDatabaseQuery(['homeHeldAssets'], (reader) =>
    listHoldings(reader, userId, { limit: MAX_ROW_COUNT, offset: 0 }),
  );
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    accessibilityLabel: t('held.seeAll'),
    onPress: () => router.push(`/person/${userId}`),
  };

  return (
    <>
      <SectionHeader title={t('held.title')} action={query.data?.length ? seeAllAction : undefined} />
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
              <CheckOutRow key={asset.id} asset={asset} thumbnailSize="medium" isHolderHidden />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
