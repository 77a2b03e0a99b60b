import { isAssetIndexReady } from '@/db/assets/asset-index';
import { selectAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import {
  buildFilteredCount,
  buildFilteredList,
  buildSearchCount,
  buildSearchList,
  type Fragment,
  type ResolvedQuery,
} from '@/db/assets/build-list-sql';
import { correctSearchText } from '@/db/assets/correct-search-text';
import type { Reader } from '@/db/database';
import { LOCATION_SUBTREE } from '@/db/locations/location-tree';
import type { Page } from '@/db/rows';
import type { AssetQuery } from '@/domain/assets/asset-query';

/** Counting more matches than this would delay a keystroke. */
export const MAX_COUNTED_MATCHES = 1000;
const MAX_SMALL_LOCATION_ASSETS = 2000;
/** A broad search first tests this many candidates for each row that it needs. */
const CANDIDATES_PER_ROW = 20;

/** What `listAssets` needs. It stays equal while only the count changes, so it can be a query key. */
export type AssetListPlan = ResolvedQuery & {
  /** Over `MAX_COUNTED_MATCHES` assets match. */
  isBroad: boolean;
  /** No asset matches, so a page need not scan for one. */
  isEmpty: boolean;
};

export type AssetListSummary = {
  plan: AssetListPlan;
  assetCount: number;
  /** `plan.searchText` replaces a misspelt text that matched nothing. */
  isCorrected: boolean;
};

async function resolveQuery(reader: Reader, query: AssetQuery): Promise<ResolvedQuery> {
  const isIndexReady = await isAssetIndexReady(reader);
  const { locationId } = query.filters;
  if (locationId === null) return { ...query, isIndexReady, locationRowids: null, isLocationSmall: false };
  const locations = await reader.selectRows<{ rowid: number; asset_count: number | null }>(
    `SELECT locations.rowid AS rowid, asset_count
     FROM locations LEFT JOIN location_asset_counts ON location_rowid = locations.rowid
     WHERE id IN ${LOCATION_SUBTREE}`,
    [locationId],
  );
  const assetCount = locations.reduce((sum, { asset_count }) => sum + (asset_count ?? 0), 0);
  return {
    ...query,
    isIndexReady,
    locationRowids: locations.map(({ rowid }) => rowid),
    isLocationSmall: assetCount <= MAX_SMALL_LOCATION_ASSETS,
  };
}

async function summariseQuery(reader: Reader, query: ResolvedQuery): Promise<AssetListSummary> {
  const { sql, parameters } =
    query.searchText === '' ? buildFilteredCount(query) : buildSearchCount(query, MAX_COUNTED_MATCHES + 1);
  const assetCount = (await reader.selectRow<{ count: number | null }>(sql, parameters))?.count ?? 0;
  const plan = { ...query, isBroad: assetCount > MAX_COUNTED_MATCHES, isEmpty: assetCount === 0 };
  return { plan, assetCount, isCorrected: false };
}

/** Counts the assets of `query`, corrects a search text that matches nothing, and plans the pages. */
export async function summariseAssetList(reader: Reader, query: AssetQuery): Promise<AssetListSummary> {
  const resolvedQuery = await resolveQuery(reader, { ...query, searchText: query.searchText.trim() });
  const summary = await summariseQuery(reader, resolvedQuery);
  if (summary.assetCount > 0 || !resolvedQuery.isIndexReady) return summary;

  const searchText = await correctSearchText(reader, query.searchText);
  if (searchText === null) return summary;
  const correctedSummary = await summariseQuery(reader, { ...resolvedQuery, searchText });
  return correctedSummary.assetCount > 0 ? { ...correctedSummary, isCorrected: true } : summary;
}

export async function listAssets(
  reader: Reader,
  initialPlan: AssetListPlan,
  page: Page,
): Promise<AssetSummary[]> {
  if (initialPlan.isEmpty) return [];
  // A new download may have reset the index since the plan was made.
  const plan = { ...initialPlan, isIndexReady: await isAssetIndexReady(reader) };
  const rowCount = page.offset + page.limit;
  const selectPage = ({ sql, parameters }: Fragment): Promise<AssetSummary[]> =>
    selectAssetSummaries(reader, sql, parameters, page);

  if (plan.searchText === '') return selectPage(buildFilteredList(plan, rowCount));
  if (plan.isBroad) {
    // The candidates sort before every other asset, so a page that they fill is the correct page.
    const candidates = buildFilteredList(plan, rowCount * CANDIDATES_PER_ROW);
    const assets = await selectPage(buildSearchList(plan, rowCount, candidates));
    if (assets.length === page.limit) return assets;
  }
  return selectPage(buildSearchList(plan, rowCount));
}
