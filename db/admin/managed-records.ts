import { isAssetIndexReady } from '@/db/assets/asset-index';
import type { Reader } from '@/db/database';
import { IS_PRESENT } from '@/db/locations/location-contents';
import type { Category, Location, Row } from '@/domain/rows';
import { sortByName, type SearchKeys } from '@/utils/search-index';

/** `asset_count` excludes the descendants. */
type LocationRow = Pick<Location, 'id' | 'name' | 'kind' | 'parent_id' | 'archived_at'> & {
  asset_count: number;
};
type CategoryRow = Category & { asset_count: number };

export type ManagedLocation = LocationRow & SearchKeys;
export type ManagedCategory = CategoryRow & SearchKeys;
export type ManagedCostCentre = Row<'cost_centres'> & SearchKeys;

export async function listManagedLocations(reader: Reader): Promise<ManagedLocation[]> {
  const countSql = (await isAssetIndexReady(reader))
    ? 'SELECT asset_count FROM location_asset_counts WHERE location_rowid = locations.rowid'
    : `SELECT count(*) FROM assets WHERE location_id = locations.id AND ${IS_PRESENT}`;
  return sortByName(
    await reader.selectRows<LocationRow>(
      `SELECT id, name, kind, parent_id, archived_at, coalesce((${countSql}), 0) AS asset_count
       FROM locations WHERE merged_into_id IS NULL`,
    ),
  );
}

export async function listManagedCategories(reader: Reader): Promise<ManagedCategory[]> {
  const countsSql = (await isAssetIndexReady(reader))
    ? `SELECT categories.id AS category_id, sum(asset_count) AS asset_count
       FROM asset_counts JOIN categories ON categories.rowid = category_rowid
       WHERE status NOT IN ('deleted', 'disposed') GROUP BY category_rowid`
    : `SELECT category_id, count(*) AS asset_count FROM assets WHERE ${IS_PRESENT} GROUP BY category_id`;
  return sortByName(
    await reader.selectRows<CategoryRow>(
      `SELECT categories.*, coalesce(usage.asset_count, 0) AS asset_count
       FROM categories LEFT JOIN (${countsSql}) AS usage ON usage.category_id = categories.id
       WHERE merged_into_id IS NULL`,
    ),
  );
}

export async function listManagedCostCentres(reader: Reader): Promise<ManagedCostCentre[]> {
  return sortByName(await reader.selectRows<Row<'cost_centres'>>('SELECT * FROM cost_centres'));
}
