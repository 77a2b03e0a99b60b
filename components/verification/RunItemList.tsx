import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RunItemRow } from '@/components/verification/RunItemRow';
import { RunItemSheet } from '@/components/verification/RunItemSheet';
import { SPACING } from '@/constants/layout';
import type { ItemGroup } from '@/db/verification/item-groups';
import { listRunItems, type ListedRunItem } from '@/db/verification/run-items';
import type { VerificationRun } from '@/domain/rows';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

type RunItemListProps = {
  readonly run: VerificationRun;
  readonly group: ItemGroup;
  readonly searchText?: string;
  /** Scrolls with the list. */
  readonly header?: ReactElement;
};

const EMPTY_TITLE_KEYS = {
  anyResult: 'empty.other',
  missing: 'empty.missing',
  unaccounted: 'empty.missing',
  found: 'empty.found',
  unexpected: 'empty.unexpected',
  accounted: 'empty.other',
  conditionChanged: 'empty.other',
  misplaced: 'empty.other',
  foundManually: 'empty.other',
  annotated: 'empty.other',
} as const satisfies Record<ItemGroup, string>;

/** One group of a run's assets, by room. A row opens its item. */
export function RunItemList({ run, group, searchText = '', header }: RunItemListProps): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const query = usePagedDatabaseQuery<ListedRunItem>(
    ['runItems', run.id, group, searchText],
    (reader, page) => listRunItems(reader, { runId: run.id, group, searchText }, page),
    // Below the scanner, the list would be read again after every scan.
    { isEnabled: useIsFocused(), keepsPreviousData: true },
  );
  const items = query.data ?? [];
  const emptyState =
    searchText === '' ? (
      <EmptyState icon="shield-checkmark-outline" title={t(EMPTY_TITLE_KEYS[group])} />
    ) : (
      <EmptyState icon="search" tone="neutral" title={t('common:states.noMatch', { searchText })} />
    );

  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <QueryState query={query} isInline>
              {() => emptyState}
            </QueryState>
          </View>
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        renderItem={({ item, index }) => {
          const isFirst = items[index - 1]?.room_id !== item.room_id;
          return (
            <>
              {isFirst && (
                <SectionHeader
                  size="small"
                  title={item.room_path ?? t('item.unknownRoom')}
                  style={styles.room}
                />
              )}
              <ListGroupItem isFirst={isFirst} isLast={items[index + 1]?.room_id !== item.room_id}>
                <RunItemRow item={item} onPress={() => setOpenItemId(item.id)} />
              </ListGroupItem>
            </>
          );
        }}
      />
      <RunItemSheet run={run} itemId={openItemId} onClose={() => setOpenItemId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  room: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  empty: { paddingTop: SPACING.lg },
});
