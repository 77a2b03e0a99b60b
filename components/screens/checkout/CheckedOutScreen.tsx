import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCheckOutItems, type CheckOutItem } from '@/components/checkout/build-check-out-items';
import { CheckOutGroupHeader } from '@/components/checkout/CheckOutGroupHeader';
import { CheckOutRow } from '@/components/checkout/CheckOutRow';
import { PersonPickerSheet } from '@/components/pickers/PersonPickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Segmented } from '@/components/ui/Segmented';
import { StackScreen } from '@/components/ui/StackScreen';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import {
  countOpenCheckOuts,
  listOpenCheckOuts,
  type CheckOutGrouping,
  type DueFilter,
} from '@/db/checkout/open-check-outs';
import { DUE_SOON_DAY_COUNT } from '@/domain/checkout/due-dates';
import { useDueBounds } from '@/hooks/checkout/useDueBounds';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

const FILTERS: readonly DueFilter[] = ['overdue', 'dueSoon', 'all'];
const GROUPINGS: readonly CheckOutGrouping[] = ['person', 'location', 'dueDate'];

export function CheckedOutScreen(): ReactElement {
  const { t } = useTranslation('checkout');
  const bounds = useDueBounds();
  const [filter, setFilter] = useState<DueFilter>('all');
  const [grouping, setGrouping] = useState<CheckOutGrouping>('person');
  const counts = useDatabaseQuery(['checkOutCounts', bounds], (reader) =>
    countOpenCheckOuts(reader, bounds),
  ).data;
  const query = usePagedDatabaseQuery<AssetSummary>(['checkOuts', filter, grouping, bounds], (reader, page) =>
    listOpenCheckOuts(reader, { filter, grouping, bounds }, page),
  );
  const hasCheckOuts = counts?.all !== 0;

  function renderItem({ item }: { item: CheckOutItem }): ReactElement {
    if (item.type !== 'asset') return <CheckOutGroupHeader group={item} />;
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <CheckOutRow asset={item.asset} isHolderHidden={grouping === 'person'} />
      </ListGroupItem>
    );
  }

  const toolbar = (
    <>
      <Segmented
        label={t('list.filter')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`list.filters.${value}`, { total: counts?.[value] ?? 0 }),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <ChipRow isScrollable>
        {GROUPINGS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`list.groupings.${value}`)}
            isSelected={value === grouping}
            onPress={() => setGrouping(value)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <StackScreen
      title={t('list.title')}
      actions={<PersonSearchButton />}
      toolbar={hasCheckOuts && toolbar}
      footer={
        hasCheckOuts && (
          <Button
            icon="log-in-outline"
            label={t('list.scanReturns')}
            onPress={() => router.push('/batch/check-in')}
          />
        )
      }
    >
      <QueryState query={query}>
        {(assets) =>
          assets.length === 0 ? (
            <EmptyList filter={hasCheckOuts ? filter : 'all'} />
          ) : (
            <ScreenList
              data={buildCheckOutItems(assets, grouping)}
              keyExtractor={({ id }) => id}
              getItemType={({ type }) => type}
              renderItem={renderItem}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}

function PersonSearchButton(): ReactElement {
  const { t } = useTranslation('checkout');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="search" label={t('list.findPerson')} onPress={() => setIsOpen(true)} />
      <PersonPickerSheet
        isOpen={isOpen}
        isAddHidden
        title={t('list.findPerson')}
        onSelect={(id) => router.push(`/person/${id}`)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function EmptyList({ filter }: { readonly filter: DueFilter }): ReactElement {
  const { t } = useTranslation('checkout');
  const text = {
    title: t(`list.empty.${filter}.title`),
    message: t(`list.empty.${filter}.message`, { days: DUE_SOON_DAY_COUNT }),
  };
  return (
    <ScreenScrollView>
      {filter === 'all' ? (
        <EmptyState
          {...text}
          icon="log-out-outline"
          sideIcons={['person-outline', 'calendar-outline']}
          action={{ label: t('titles.check_out'), onPress: () => router.push('/batch/check-out') }}
        />
      ) : (
        <EmptyState {...text} icon="checkmark-done" tone="success" />
      )}
    </ScreenScrollView>
  );
}
