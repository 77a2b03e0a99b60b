import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssetListEmptyState } from '@/components/assets/AssetListEmptyState';
import { AssetRow } from '@/components/assets/AssetRow';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { AssetSummary } from '@/db/assets/asset-summaries';
import type { AssetListSummary } from '@/db/assets/list-assets';

type AssetResultsProps = {
  readonly assets: readonly AssetSummary[];
  readonly summary: AssetListSummary;
  readonly selectedId: string | null;
  readonly onOpen: (assetId: string) => void;
  readonly onEndReached: () => void;
  readonly onClearFilters: () => void;
};

export function AssetResults({
  assets,
  summary: { plan, assetCount, isCorrected },
  selectedId,
  onOpen,
  onEndReached,
  onClearFilters,
}: AssetResultsProps): ReactElement {
  const { t } = useTranslation('assets');
  const listRef = useRef<FlashListRef<AssetSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [plan.searchText, plan.filters, plan.sort]);

  if (assetCount === 0) {
    return (
      <ScreenScrollView>
        <AssetListEmptyState plan={plan} onClearFilters={onClearFilters} />
      </ScreenScrollView>
    );
  }

  function findNotice(): string | null {
    if (isCorrected) return t('search.corrected', { searchText: plan.searchText });
    return plan.searchText !== '' && !plan.isIndexReady ? t('search.preparing') : null;
  }
  const notice = findNotice();

  return (
    <ScreenList
      ref={listRef}
      isGrouped
      data={assets}
      extraData={selectedId}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <AssetRow asset={item} isSelected={item.id === selectedId} onPress={() => onOpen(item.id)} />
      )}
      ListHeaderComponent={
        notice === null ? null : (
          <LiveRegion message={notice} style={styles.notice}>
            <Text variant="caption" tone="secondary">
              {notice}
            </Text>
          </LiveRegion>
        )
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.sm } });
