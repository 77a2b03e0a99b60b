import { selectAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import type { Reader } from '@/db/database';
import { formatLocationPath, listLocationAncestry } from '@/db/locations/location-tree';
import type { Page } from '@/db/rows';
import type { Location } from '@/domain/rows';
import { sortByName } from '@/utils/search-index';

/** `asset_count` includes the descendants. */
export type ChildLocation = Location & { asset_count: number };

export type LocationContents = {
  location: Location;
  parentPath: string;
  /** Without the descendants. */
  assetCount: number;
  children: ChildLocation[];
};

/** The index `assets_by_location` covers this condition. */
export const IS_PRESENT = "deleted_at IS NULL AND status != 'disposed'";

function listChildLocations(reader: Reader, locationId: string): Promise<ChildLocation[]> {
  return reader.selectRows(
    `WITH RECURSIVE branches (child_id, id) AS (
       SELECT id, id FROM locations WHERE parent_id = ? AND archived_at IS NULL AND merged_into_id IS NULL
       UNION
       SELECT child_id, locations.id FROM locations JOIN branches ON parent_id = branches.id
     )
     SELECT locations.*,
            sum((SELECT count(*) FROM assets WHERE location_id = branches.id AND ${IS_PRESENT})) AS asset_count
     FROM branches JOIN locations ON locations.id = child_id GROUP BY child_id`,
    [locationId],
  );
}

export async function findLocationContents(
  reader: Reader,
  locationId: string,
): Promise<LocationContents | null> {
  const [location, ...ancestors] = await listLocationAncestry(reader, locationId);
  if (location === undefined) return null;
  const counts = await reader.selectRow<{ asset_count: number }>(
    `SELECT count(*) AS asset_count FROM assets WHERE location_id = ? AND ${IS_PRESENT}`,
    [locationId],
  );
  return {
    location,
    parentPath: formatLocationPath(ancestors),
    assetCount: counts?.asset_count ?? 0,
    children: sortByName(await listChildLocations(reader, locationId)),
  };
}

/** By code, without the assets of descendants. */
export function listLocationAssets(reader: Reader, locationId: string, page: Page): Promise<AssetSummary[]> {
  const sql = `SELECT rowid AS asset_rowid FROM assets WHERE location_id = ? AND ${IS_PRESENT} ORDER BY code_key`;
  return selectAssetSummaries(reader, sql, [locationId], page);
}
