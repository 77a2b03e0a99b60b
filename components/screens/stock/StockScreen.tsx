import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StockItemScreen } from '@/components/screens/stock/StockItemScreen';
import { StockFilterBar } from '@/components/stock/StockFilterBar';
import { StockItemRow } from '@/components/stock/StockItemRow';
import { StockShortcuts } from '@/components/stock/StockShortcuts';
import { UnconfirmedCalls } from '@/components/stock/UnconfirmedCalls';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/layout';
import { NO_ITEM_FILTER } from '@/db/stock/stock-items';
import { useStockItemCount, useStockItems } from '@/hooks/stock/useStockItems';
import { useFormat } from '@/hooks/useFormat';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePermission } from '@/hooks/useProfile';

export function StockScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { formatNumber } = useFormat();
  const isTablet = useIsTablet();
  const canManage = usePermission('manageStock');
  const canImport = usePermission('manageOrganisation');
  const [filter, setFilter] = useState(NO_ITEM_FILTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useStockItems(filter);
  const itemCount = useStockItemCount(NO_ITEM_FILTER);
  const searchText = filter.searchText.trim();
  const addAction = {
    icon: 'add',
    label: t('list.add'),
    onPress: () => router.push('/stock-item/new'),
  } as const;

  function openItem(itemId: string): void {
    if (isTablet) setSelectedId(itemId);
    else router.push(`/stock-item/${itemId}`);
  }

  const actions = canManage && <IconButton variant="primary" {...addAction} />;
  if (itemCount === 0) {
    return (
      <TabScreen title={t('common:tabs.stock')}>
        <ScreenScrollView>
          <EmptyState
            icon="cube-outline"
            sideIcons={['water-outline', 'construct-outline']}
            title={t('list.emptyTitle')}
            message={t(canManage ? 'list.emptyMessage' : 'list.emptyMessageForOfficer')}
            action={canManage ? addAction : undefined}
            secondaryAction={
              canImport ? { label: t('list.import'), onPress: () => router.push('/import') } : undefined
            }
          />
        </ScreenScrollView>
      </TabScreen>
    );
  }

  const list = (
    <TabScreen
      title={t('common:tabs.stock')}
      detail={itemCount === undefined ? undefined : formatNumber(itemCount)}
      actions={actions}
      toolbar={<StockFilterBar filter={filter} onChange={setFilter} onScan={openItem} />}
    >
      <QueryState query={query}>
        {(items) => (
          <ScreenList
            isGrouped
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => (
              <StockItemRow
                item={item}
                isSelected={isTablet && item.id === selectedId}
                onPress={() => openItem(item.id)}
              />
            )}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={
              searchText === '' ? (
                <View style={styles.header}>
                  <UnconfirmedCalls />
                  <StockShortcuts />
                </View>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="search"
                tone="neutral"
                title={
                  searchText === '' ? t('list.noFilterMatch') : t('common:states.noMatch', { searchText })
                }
                secondaryAction={{ label: t('list.showAll'), onPress: () => setFilter(NO_ITEM_FILTER) }}
              />
            }
          />
        )}
      </QueryState>
    </TabScreen>
  );

  return (
    <SplitView
      list={list}
      detail={selectedId !== null && <StockItemScreen key={selectedId} itemId={selectedId} isInPane />}
      placeholder={{
        icon: 'cube-outline',
        title: t('list.placeholderTitle'),
        message: t('list.placeholderMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
