import type { AssetStatus, Condition } from '@/domain/rows';

export const ASSET_SORTS = ['code', 'description', 'updated', 'verified'] as const;
export type AssetSort = (typeof ASSET_SORTS)[number];

/** A deleted asset is listed only under `deleted`, whatever its status was. */
export type ListedStatus = AssetStatus | 'deleted';

/** An empty list or null does not filter. */
export type AssetFilters = {
  categoryIds: readonly string[];
  conditions: readonly Condition[];
  statuses: readonly ListedStatus[];
  /** Includes every location inside it. */
  locationId: string | null;
  /** An ISO 8601 timestamp. Assets that were never verified match too. */
  notVerifiedSince: string | null;
};

export type AssetQuery = { searchText: string; filters: AssetFilters; sort: AssetSort };

export const NO_FILTERS: AssetFilters = {
  categoryIds: [],
  conditions: [],
  statuses: [],
  locationId: null,
  notVerifiedSince: null,
};

export function hasFilters(filters: AssetFilters): boolean {
  return Object.values(filters).some((value) => value !== null && value.length > 0);
}
