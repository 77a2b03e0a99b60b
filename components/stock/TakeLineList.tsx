import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VariancePill } from '@/components/stock/VariancePill';
import { SyncStatePill } from '@/components/sync/SyncStatePill';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { TakeLine, TakeLineGroup, TakeSummary } from '@/db/stock/stock-takes';
import { getVariance } from '@/domain/stock/stock-count';
import { useQuantityText } from '@/hooks/stock/useQuantityText';
import { useUnits } from '@/hooks/stock/useUnits';
import { useTakeLines } from '@/hooks/stock/useTakes';
import { useFormat } from '@/hooks/useFormat';

type TakeLineRowProps = {
  readonly line: TakeLine;
  readonly isSelected: boolean;
  readonly onPress: () => void;
};

function TakeLineRow({ line, ...rowProps }: TakeLineRowProps): ReactElement {
  const { t } = useTranslation('stock');
  const { formatNumber } = useFormat();
  const getQuantityText = useQuantityText();
  const { defaultUnit } = useUnits();

  if (line.count_id === null) {
    const subtitle = t('count.expected', { quantity: getQuantityText(line.quantity, line.unit) });
    return <ListRow {...rowProps} title={line.name} code={line.code} subtitle={subtitle} hasChevron />;
  }
  return (
    <ListRow
      {...rowProps}
      title={line.name}
      subtitle={t('count.countedOf', {
        counted: formatNumber(line.counted_qty),
        system: getQuantityText(line.system_qty, line.unit === defaultUnit ? null : line.unit),
      })}
      trailing={<VariancePill variance={getVariance(line)} />}
    >
      {line.seen_qty !== line.system_qty && (
        <Text variant="caption" tone="warning">
          {t('count.seenOther', { name: line.counter_name ?? '', quantity: formatNumber(line.seen_qty) })}
        </Text>
      )}
      <SyncStatePill recordId={line.count_id} />
    </ListRow>
  );
}

type TakeLineListProps = {
  readonly ref?: Ref<FlashListRef<TakeLine>>;
  readonly take: TakeSummary;
  readonly groups: readonly TakeLineGroup[];
  readonly group: TakeLineGroup;
  readonly selectedItemId?: string;
  readonly onGroupChange: (group: TakeLineGroup) => void;
  readonly onLinePress: (line: TakeLine) => void;
  /** Scrolls with the list, above the choice of group. */
  readonly children: ReactNode;
};

export function TakeLineList({
  ref,
  take,
  groups,
  group,
  selectedItemId,
  onGroupChange,
  onLinePress,
  children,
}: TakeLineListProps): ReactElement {
  const { t } = useTranslation('stock');
  const query = useTakeLines(take.id, group);
  const lineCounts: Record<TakeLineGroup, number> = {
    uncounted: take.uncounted_count,
    counted: take.counted_count,
    variances: take.variance_count,
    matches: take.counted_count - take.variance_count,
  };
  const options = groups.map((value) => ({
    value,
    label: t(`count.groups.${value}`, { total: lineCounts[value] }),
  }));

  return (
    <QueryState query={query}>
      {(lines) => (
        <ScreenList
          ref={ref}
          isGrouped
          automaticallyAdjustKeyboardInsets
          data={lines}
          keyExtractor={(line) => line.item_id}
          renderItem={({ item: line }) => (
            <TakeLineRow
              line={line}
              isSelected={line.item_id === selectedItemId}
              onPress={() => onLinePress(line)}
            />
          )}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          ListHeaderComponent={
            <View style={styles.header}>
              {children}
              <Segmented
                label={t('count.groupLabel')}
                options={options}
                value={group}
                onChange={onGroupChange}
              />
            </View>
          }
          ListEmptyComponent={
            <Text tone="secondary" isCentered style={styles.empty}>
              {t(`count.emptyGroups.${group}`)}
            </Text>
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  empty: { padding: SPACING.page },
});
