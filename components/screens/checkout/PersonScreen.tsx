import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchEntry } from '@/components/checkout/BatchEntry';
import { CheckOutRow } from '@/components/checkout/CheckOutRow';
import { PageHeading } from '@/components/checkout/PageHeading';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { Segmented } from '@/components/ui/Segmented';
import { StackScreen } from '@/components/ui/StackScreen';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import {
  countHoldings,
  listHoldings,
  listPersonHistory,
  type BatchRecord,
  type HoldingCounts,
} from '@/db/people/person-custody';
import type { UserProfile } from '@/domain/rows';
import { useDueBounds } from '@/hooks/checkout/useDueBounds';
import { useSyncState } from '@/hooks/sync/useSyncStatus';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRow } from '@/hooks/useRow';

export function PersonScreen({ id }: { readonly id: string }): ReactElement {
  const { t } = useTranslation('checkout');
  const { overdueLimit } = useDueBounds();
  const query = useRow('user_profiles', id);
  const counts = useDatabaseQuery(['holdingCounts', id, overdueLimit], (reader) =>
    countHoldings(reader, id, overdueLimit),
  ).data ?? { held_count: 0, overdue_count: 0 };
  const isActive = query.data?.active === true;
  const hasHoldings = counts.held_count > 0;
  if (query.data?.merged_into_id) return <Redirect href={`/person/${query.data.merged_into_id}`} />;

  const footer = (isActive || hasHoldings) && (
    <ButtonRow>
      {isActive && (
        <Button
          variant={hasHoldings ? 'secondary' : 'primary'}
          icon="log-out-outline"
          label={t('titles.check_out')}
          onPress={() => router.push(`/batch/check-out?personId=${id}`)}
        />
      )}
      {hasHoldings && (
        <Button
          icon="log-in-outline"
          label={t('person.checkInAll')}
          onPress={() => router.push(`/check-in?personId=${id}`)}
        />
      )}
    </ButtonRow>
  );

  return (
    <StackScreen footer={footer}>
      <QueryState query={query} notFoundTitle={t('person.notFound')}>
        {(person) => <PersonLists person={person} counts={counts} />}
      </QueryState>
    </StackScreen>
  );
}

function PersonLists({
  person,
  counts,
}: {
  readonly person: UserProfile;
  readonly counts: HoldingCounts;
}): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const [tab, setTab] = useState<'holding' | 'history'>('holding');
  const heading = (
    <PageHeading
      picture={<Avatar name={person.display_name} size={68} />}
      title={person.display_name}
      subtitleParts={[person.staff_number, person.email && t(`common:roles.${person.role}`), person.email]}
      pills={
        <>
          {counts.overdue_count > 0 && (
            <Pill
              tone="danger"
              icon="alarm-outline"
              label={t('person.overdue', { count: counts.overdue_count })}
            />
          )}
          {!person.active && <Pill label={t('person.deactivated')} />}
          <SyncStatePill recordId={person.id} />
        </>
      }
    >
      <Segmented
        label={t('person.view')}
        options={[
          { value: 'holding', label: t('person.holding', { total: counts.held_count }) },
          { value: 'history', label: t('person.history') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </PageHeading>
  );
  return tab === 'holding' ? (
    <HoldingList personId={person.id} heading={heading} />
  ) : (
    <HistoryList personId={person.id} heading={heading} />
  );
}

type PersonListProps = { readonly personId: string; readonly heading: ReactElement };

function HoldingList({ personId, heading }: PersonListProps): ReactElement {
  const { t } = useTranslation('checkout');
  const query = usePagedDatabaseQuery<AssetSummary>(['holdings', personId], (reader, page) =>
    listHoldings(reader, personId, page),
  );
  return (
    <ScreenList
      isGrouped
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CheckOutRow asset={item} isHolderHidden />}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={heading}
      ListEmptyComponent={
        <QueryState query={query} isInline>
          {() => <EmptyState icon="checkmark-done" tone="success" title={t('person.noHoldings')} />}
        </QueryState>
      }
    />
  );
}

function HistoryList({ personId, heading }: PersonListProps): ReactElement {
  const { t } = useTranslation('checkout');
  const isDownloading = useSyncState()?.is_history_complete === false;
  const query = usePagedDatabaseQuery<BatchRecord>(['personHistory', personId], (reader, page) =>
    listPersonHistory(reader, personId, page),
  );
  const lastIndex = (query.data?.length ?? 0) - 1;
  return (
    <ScreenList
      data={query.data}
      keyExtractor={({ movement }) => movement.id}
      renderItem={({ item, index }) => <BatchEntry batch={item} isLast={index === lastIndex} />}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={heading}
      ListEmptyComponent={
        <QueryState query={query} isInline>
          {() => (
            <EmptyState
              icon="time-outline"
              title={t(isDownloading ? 'person.historyDownloading' : 'person.noHistory')}
            />
          )}
        </QueryState>
      }
    />
  );
}
