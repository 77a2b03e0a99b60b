import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isIconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAccount } from '@/context/AccountContext';
import { listHeldAssets } from '@/db/home/held-assets';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone } from '@/hooks/useOrganisation';

const MAX_ROW_COUNT = 5;

export function HeldAssetsSection(): ReactElement {
  const { t } = useTranslation('home');
  const { userId } = useAccount();
  const { formatDueStatus, countDaysUntil } = useFormat();
  const timeZone = useTimeZone();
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
            {assets.map(({ id, code, description, due_at, icon }) => (
              <ListRow
                key={id}
                title={description}
                code={code}
                subtitle={due_at && formatDueStatus(due_at, timeZone)}
                subtitleTone={
                  due_at !== null && countDaysUntil(due_at, timeZone) < 0 ? 'danger' : 'secondary'
                }
                leading={<IconTile icon={icon !== null && isIconName(icon) ? icon : 'pricetag-outline'} />}
                hasChevron
                onPress={() => router.push(`/asset/${id}`)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </>
  );
}
