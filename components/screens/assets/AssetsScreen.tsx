import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssetFilterChips } from '@/components/assets/AssetFilterChips';
import { AssetListMenu } from '@/components/assets/AssetListMenu';
import { AssetResults } from '@/components/assets/AssetResults';
import { AssetDetailScreen } from '@/components/screens/assets/AssetDetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { TabScreen } from '@/components/ui/TabScreen';
import { hasAnyAsset } from '@/db/assets/asset-summaries';
import { MAX_COUNTED_MATCHES } from '@/db/assets/list-assets';
import { NO_FILTERS, type AssetQuery } from '@/domain/assets/asset-query';
import { useAssetList } from '@/hooks/assets/useAssetList';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormat } from '@/hooks/useFormat';
import { useIsTablet } from '@/hooks/useIsTablet';

export function AssetsScreen(): ReactElement {
  const { t } = useTranslation(['assets', 'common']);
  const { formatNumber } = useFormat();
  const isTablet = useIsTablet();
  const [query, setQuery] = useState<AssetQuery>({ searchText: '', filters: NO_FILTERS, sort: 'code' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isRegisterEmpty = useDatabaseQuery(['hasAnyAsset'], hasAnyAsset).data === false;
  const list = useAssetList(query);
  const { summary } = list;

  const updateQuery = (values: Partial<AssetQuery>): void => setQuery({ ...query, ...values });

  function formatCount(): string | undefined {
    if (summary === undefined || isRegisterEmpty) return undefined;
    return summary.plan.isBroad && summary.plan.searchText !== ''
      ? `${formatNumber(MAX_COUNTED_MATCHES)}+`
      : formatNumber(summary.assetCount);
  }

  const listPane = (
    <TabScreen
      title={t('common:tabs.register')}
      detail={formatCount()}
      actions={
        <>
          {!isRegisterEmpty && <AssetListMenu query={query} onSortChange={(sort) => updateQuery({ sort })} />}
          <IconButton
            variant="primary"
            icon="add"
            label={t('list.add')}
            onPress={() => router.push('/asset/new')}
          />
        </>
      }
      toolbar={
        !isRegisterEmpty && (
          <>
            <SearchField
              value={query.searchText}
              placeholder={t('search.placeholder')}
              action={{
                icon: 'barcode-outline',
                label: t('search.scan'),
                onPress: () => router.push('/scan'),
              }}
              onChangeText={(searchText) => updateQuery({ searchText })}
            />
            <AssetFilterChips filters={query.filters} onChange={(filters) => updateQuery({ filters })} />
          </>
        )
      }
    >
      <QueryState query={list}>
        {(assets) =>
          summary && (
            <AssetResults
              assets={assets}
              summary={summary}
              selectedId={isTablet ? selectedId : null}
              onOpen={isTablet ? setSelectedId : (assetId) => router.push(`/asset/${assetId}`)}
              onEndReached={list.loadNextPage}
              onClearFilters={() => updateQuery({ filters: NO_FILTERS })}
            />
          )
        }
      </QueryState>
    </TabScreen>
  );

  if (isRegisterEmpty) return listPane;
  return (
    <SplitView
      list={listPane}
      detail={selectedId && <AssetDetailScreen key={selectedId} assetId={selectedId} navigation="none" />}
      placeholder={{
        icon: 'pricetag-outline',
        title: t('list.chooseTitle'),
        message: t('list.chooseMessage'),
      }}
    />
  );
}
