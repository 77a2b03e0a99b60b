import type { AssetSummary } from '@/db/assets/asset-summaries';
import { listAssets, summariseAssetList, type AssetListSummary } from '@/db/assets/list-assets';
import type { AssetQuery } from '@/domain/assets/asset-query';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

export type AssetList = {
  /** The loaded pages. They keep the previous query's result until the new one is read. */
  data: AssetSummary[] | undefined;
  summary: AssetListSummary | undefined;
  isError: boolean;
  refetch(): void;
  loadNextPage(): void;
};

export function useAssetList(query: AssetQuery, isEnabled = true): AssetList {
  const summary = useDatabaseQuery(
    ['assetListSummary', query],
    (reader) => summariseAssetList(reader, query),
    { isEnabled, keepsPreviousData: true },
  );
  const plan = summary.data?.plan;
  const pages = usePagedDatabaseQuery<AssetSummary>(
    ['assetList', plan],
    async (reader, page) => (plan ? listAssets(reader, plan, page) : []),
    { isEnabled: isEnabled && plan !== undefined, keepsPreviousData: true },
  );
  const isError = summary.isError || pages.isError;

  return {
    data: isError ? undefined : pages.data,
    summary: summary.data,
    isError,
    refetch: () => void (summary.isError ? summary : pages).refetch(),
    loadNextPage: () => void pages.fetchNextPage({ cancelRefetch: false }),
  };
}
