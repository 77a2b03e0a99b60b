import { isAssetIndexReady } from '@/db/assets/asset-index';
import { listAssetSummariesByRowid, type AssetSummary } from '@/db/assets/asset-summaries';
import { correctSearchText } from '@/db/assets/correct-search-text';
import type { Reader } from '@/db/database';
import { LOCATION_SUBTREE } from '@/db/locations/location-tree';
import { JSON_ARRAY } from '@/db/rows';
import type { AssetFilters, AssetQuery, AssetSort } from '@/domain/assets/asset-query';
import { getCodeKey } from '@/domain/assets/normalise-code';
import { parseSearch } from '@/domain/assets/parse-search';
import type { SqlValue } from '@/services/services';

/** Counting more matches than this would delay a keystroke. */
export const MAX_COUNTED_MATCHES = 1000;

/** What `listAssets` needs. It stays equal while only the count changes, so it can be a query key. */
export type AssetListPlan = AssetQuery & {
  /** Until it is, filters read the slower view and a search finds only code prefixes. */
  isIndexReady: boolean;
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

type Fragment = { sql: string; parameters: SqlValue[] };

/** Each order is that of the covering index `asset_list_by_<sort>`. */
const ORDERS: Record<AssetSort, string> = {
  code: 'code_key',
  description: 'description_key, code_key',
  updated: 'updated_time DESC',
  verified: 'verified_time',
};

function buildFragment(sql: string, ...parameters: SqlValue[]): Fragment {
  return { sql, parameters };
}

function joinFragments(fragments: readonly (Fragment | false)[], separator: string): Fragment {
  const presentFragments = fragments.filter((fragment) => fragment !== false);
  return {
    sql: presentFragments.map(({ sql }) => sql).join(separator),
    parameters: presentFragments.flatMap(({ parameters }) => parameters),
  };
}

/** SQLite compares a short list in place, which is faster in a scan than a subquery. */
function buildListCondition(column: string, values: readonly string[]): Fragment | false {
  return values.length > 0 && buildFragment(`${column} IN (${values.map(() => '?').join(', ')})`, ...values);
}

function buildFilterCondition(filters: AssetFilters): Fragment {
  const { categoryIds, conditions, statuses, locationId, notVerifiedSince } = filters;
  return joinFragments(
    [
      notVerifiedSince !== null && buildFragment('verified_time < unixepoch(?)', notVerifiedSince),
      buildListCondition('condition', conditions),
      categoryIds.length > 0 &&
        buildFragment(
          `category_rowid IN (SELECT rowid FROM categories WHERE id IN ${JSON_ARRAY})`,
          JSON.stringify(categoryIds),
        ),
      locationId !== null &&
        buildFragment(
          `location_rowid IN (SELECT rowid FROM locations WHERE id IN ${LOCATION_SUBTREE})`,
          locationId,
        ),
      buildListCondition('status', statuses) || buildFragment("status != 'deleted'"),
    ],
    ' AND ',
  );
}

function buildSubstringCondition(substring: string): Fragment {
  return buildFragment(
    '(instr(description_key, ?) OR location_rowid IN (SELECT rowid FROM locations WHERE instr(name, ?)))',
    substring,
    substring,
  );
}

function buildSelect(source: string, conditions: readonly (Fragment | false)[], suffix: string): Fragment {
  const { sql, parameters } = joinFragments(conditions, ' AND ');
  return { sql: `SELECT * FROM (SELECT asset_rowid FROM ${source} WHERE ${sql} ${suffix})`, parameters };
}

function getSource({ isIndexReady }: AssetListPlan, indexName: AssetSort | 'location'): string {
  return isIndexReady ? `asset_list INDEXED BY asset_list_by_${indexName}` : 'asset_list_source';
}

/** Selects the first `rowCount` codes that start with the text, then the first `rowCount` other matches. */
function buildSearch(plan: AssetListPlan, rowCount: number, isSorted: boolean): Fragment {
  const filter = buildFilterCondition(plan.filters);
  const codeKey = getCodeKey(plan.searchText);
  const codeRange = [codeKey, `${codeKey}\u{10FFFF}`];
  const codeMatches = buildSelect(
    getSource(plan, 'code'),
    [buildFragment('code_key BETWEEN ? AND ?', ...codeRange), filter],
    `ORDER BY code_key LIMIT ${rowCount}`,
  );
  const { matchExpression, substrings } = parseSearch(plan.searchText);
  if (!plan.isIndexReady || (matchExpression === null && substrings.length === 0)) return codeMatches;

  const textMatches = buildSelect(
    matchExpression === null
      ? 'asset_list'
      : 'asset_search CROSS JOIN asset_list ON asset_rowid = asset_search.rowid',
    [
      matchExpression !== null && buildFragment('asset_search MATCH ?', matchExpression),
      ...substrings.map(buildSubstringCondition),
      filter,
      buildFragment('code_key NOT BETWEEN ? AND ?', ...codeRange),
    ],
    `${isSorted ? `ORDER BY ${ORDERS[plan.sort]}, asset_rowid` : ''} LIMIT ${rowCount}`,
  );
  return joinFragments([codeMatches, textMatches], ' UNION ALL ');
}

/** A search stops counting after `MAX_COUNTED_MATCHES`. */
function buildCount(plan: AssetListPlan): Fragment {
  if (plan.searchText !== '') {
    const rowCount = MAX_COUNTED_MATCHES + 1;
    const { sql, parameters } = buildSearch(plan, rowCount, false);
    return { sql: `SELECT count(*) AS count FROM (${sql} LIMIT ${rowCount})`, parameters };
  }
  const { locationId, notVerifiedSince } = plan.filters;
  const { sql, parameters } = buildFilterCondition(plan.filters);
  if (plan.isIndexReady && locationId === null && notVerifiedSince === null)
    return { sql: `SELECT sum(asset_count) AS count FROM asset_counts WHERE ${sql}`, parameters };
  const source = getSource(plan, locationId === null ? 'verified' : 'location');
  return { sql: `SELECT count(*) AS count FROM ${source} WHERE ${sql}`, parameters };
}

async function countAssets(reader: Reader, plan: AssetListPlan): Promise<number> {
  const { sql, parameters } = buildCount(plan);
  return (await reader.selectRow<{ count: number | null }>(sql, parameters))?.count ?? 0;
}

/** Counts the assets of `query`, corrects a search text that matches nothing, and plans the pages. */
export async function summariseAssetList(reader: Reader, query: AssetQuery): Promise<AssetListSummary> {
  const isIndexReady = await isAssetIndexReady(reader);

  async function summarise(searchText: string, isCorrected: boolean): Promise<AssetListSummary> {
    const plan = { ...query, searchText, isIndexReady, isBroad: false, isEmpty: false };
    const assetCount = await countAssets(reader, plan);
    const isBroad = assetCount > MAX_COUNTED_MATCHES;
    return { plan: { ...plan, isBroad, isEmpty: assetCount === 0 }, assetCount, isCorrected };
  }

  const summary = await summarise(query.searchText.trim(), false);
  if (summary.assetCount > 0 || !isIndexReady) return summary;
  const correctedText = await correctSearchText(reader, query.searchText);
  const correctedSummary = correctedText === null ? summary : await summarise(correctedText, true);
  return correctedSummary.assetCount > 0 ? correctedSummary : summary;
}

export async function listAssets(
  reader: Reader,
  initialPlan: AssetListPlan,
  { limit, offset }: { limit: number; offset: number },
): Promise<AssetSummary[]> {
  if (initialPlan.isEmpty) return [];
  // A new download may have reset the index since the plan was made.
  const plan = { ...initialPlan, isIndexReady: await isAssetIndexReady(reader) };
  const { sql, parameters } =
    plan.searchText === ''
      ? buildSelect(
          getSource(plan, plan.filters.locationId !== null && !plan.isBroad ? 'location' : plan.sort),
          [buildFilterCondition(plan.filters)],
          `ORDER BY ${ORDERS[plan.sort]} LIMIT ${offset + limit}`,
        )
      : buildSearch(plan, offset + limit, true);
  const rows = await reader.selectRows<{ asset_rowid: number }>(`${sql} LIMIT ? OFFSET ?`, [
    ...parameters,
    limit,
    offset,
  ]);
  return listAssetSummariesByRowid(
    reader,
    rows.map(({ asset_rowid }) => asset_rowid),
  );
}
