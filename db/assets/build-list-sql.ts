import { LIST_ORDERS } from '@/db/assets/asset-index';
import { JSON_ARRAY } from '@/db/rows';
import type { AssetQuery, AssetSort } from '@/domain/assets/asset-query';
import { getCodeKey } from '@/domain/assets/normalise-code';
import { parseSearch } from '@/domain/assets/parse-search';
import type { SqlValue } from '@/services/services';

export type ResolvedQuery = AssetQuery & {
  /** Until it is, filters read the slower view and a search finds only code prefixes. */
  isIndexReady: boolean;
  /** The subtree of `filters.locationId`. Null without that filter. */
  locationRowids: readonly number[] | null;
  /** `locationRowids` hold so few assets that every statement starts from them. */
  isLocationSmall: boolean;
};

export type Fragment = { sql: string; parameters: SqlValue[] };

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

function buildFilterCondition({ filters, locationRowids }: ResolvedQuery): Fragment {
  const { categoryIds, conditions, statuses, notVerifiedSince } = filters;
  return joinFragments(
    [
      notVerifiedSince !== null && buildFragment('verified_time < unixepoch(?)', notVerifiedSince),
      buildListCondition('condition', conditions),
      categoryIds.length > 0 &&
        buildFragment(
          `category_rowid IN (SELECT rowid FROM categories WHERE id IN ${JSON_ARRAY})`,
          JSON.stringify(categoryIds),
        ),
      locationRowids !== null &&
        buildFragment(`location_rowid IN ${JSON_ARRAY}`, JSON.stringify(locationRowids)),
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

function buildSelect(source: string, conditions: readonly (Fragment | false)[], suffix = ''): Fragment {
  const { sql, parameters } = joinFragments(conditions, ' AND ');
  return { sql: `SELECT * FROM (SELECT asset_rowid FROM ${source} WHERE ${sql} ${suffix})`, parameters };
}

function getSource(
  { isIndexReady, isLocationSmall }: ResolvedQuery,
  indexKey: AssetSort | 'location',
): string {
  if (!isIndexReady) return 'asset_list_source';
  return `asset_list INDEXED BY asset_list_by_${isLocationSmall ? 'location' : indexKey}`;
}

/** Selects the first `rowCount` assets that pass the filters. It ignores the search text. */
export function buildFilteredList(query: ResolvedQuery, rowCount: number): Fragment {
  return buildSelect(
    getSource(query, query.sort),
    [buildFilterCondition(query)],
    `ORDER BY ${LIST_ORDERS[query.sort]} LIMIT ${rowCount}`,
  );
}

/** Counts the assets that pass the filters. It ignores the search text. */
export function buildFilteredCount(query: ResolvedQuery): Fragment {
  const { locationId, notVerifiedSince } = query.filters;
  const { sql, parameters } = buildFilterCondition(query);
  if (query.isIndexReady && locationId === null && notVerifiedSince === null)
    return { sql: `SELECT sum(asset_count) AS count FROM asset_counts WHERE ${sql}`, parameters };
  const source = getSource(query, locationId === null ? 'verified' : 'location');
  return { sql: `SELECT count(*) AS count FROM ${source} WHERE ${sql}`, parameters };
}

/**
 * Selects the first `rowCount` codes that start with the text, then the first `rowCount` other matches. `candidates`
 * restricts those other matches: testing a match against it is several times faster than reading its row.
 */
function buildSearch(
  query: ResolvedQuery,
  rowCount: number,
  orderClause: string,
  candidates?: Fragment,
): Fragment {
  const filter = buildFilterCondition(query);
  const codeKey = getCodeKey(query.searchText);
  const codeRange = [codeKey, `${codeKey}\u{10FFFF}`];
  const codeMatches = buildSelect(
    getSource(query, 'code'),
    [buildFragment('code_key BETWEEN ? AND ?', ...codeRange), filter],
    `ORDER BY ${LIST_ORDERS.code} LIMIT ${rowCount}`,
  );
  const { matchExpression, substrings } = parseSearch(query.searchText);
  if (!query.isIndexReady || (matchExpression === null && substrings.length === 0)) return codeMatches;

  // The unary plus stops SQLite from running the full-text query again for each candidate.
  const [source, rowid] =
    matchExpression === null
      ? ['asset_list', 'asset_rowid']
      : ['asset_search CROSS JOIN asset_list ON asset_rowid = asset_search.rowid', '+asset_search.rowid'];
  const subset = candidates ?? (query.isLocationSmall && buildSelect(getSource(query, 'location'), [filter]));
  const textMatches = buildSelect(
    source,
    [
      matchExpression !== null && buildFragment('asset_search MATCH ?', matchExpression),
      subset ? buildFragment(`${rowid} IN (${subset.sql})`, ...subset.parameters) : filter,
      ...substrings.map(buildSubstringCondition),
      buildFragment('code_key NOT BETWEEN ? AND ?', ...codeRange),
    ],
    `${orderClause} LIMIT ${rowCount}`,
  );
  return joinFragments([codeMatches, textMatches], ' UNION ALL ');
}

/** Selects at least the first `rowCount` matches. `candidates` is a `buildFilteredList` of the same query. */
export function buildSearchList(query: ResolvedQuery, rowCount: number, candidates?: Fragment): Fragment {
  return buildSearch(query, rowCount, `ORDER BY ${LIST_ORDERS[query.sort]}`, candidates);
}

/** Stops counting at `maxCount`. */
export function buildSearchCount(query: ResolvedQuery, maxCount: number): Fragment {
  const { sql, parameters } = buildSearch(query, maxCount, '');
  return { sql: `SELECT count(*) AS count FROM (${sql} LIMIT ${maxCount})`, parameters };
}
