import type { Reader } from '@/db/database';
import { IS_PRESENT } from '@/db/locations/location-contents';
import type { Schemas } from '@/domain/rows';

export type MergeableTable = Schemas['MergeableTable'];

const ASSET_COLUMNS = {
  user_profiles: 'holder_user_id',
  locations: 'location_id',
  categories: 'category_id',
} as const satisfies Record<MergeableTable, string>;

/** The assets that a person holds, a location contains or a category classifies. */
export async function countRecordAssets(reader: Reader, table: MergeableTable, id: string): Promise<number> {
  const row = await reader.selectRow<{ asset_count: number }>(
    `SELECT count(*) AS asset_count FROM assets WHERE ${ASSET_COLUMNS[table]} = ? AND ${IS_PRESENT}`,
    [id],
  );
  return row?.asset_count ?? 0;
}

/** True when archiving the location would strand assets, sub-locations, stock or work in progress. */
export async function isLocationInUse(reader: Reader, id: string): Promise<boolean> {
  const reference = await reader.selectRow(
    `WITH source (id) AS (SELECT ?)
     SELECT 1 FROM source
     WHERE EXISTS (SELECT 1 FROM assets WHERE location_id = source.id AND ${IS_PRESENT})
        OR EXISTS (SELECT 1 FROM assets WHERE checked_out_at IS NOT NULL AND return_location_id = source.id)
        OR EXISTS (SELECT 1 FROM locations WHERE parent_id = source.id AND archived_at IS NULL AND merged_into_id IS NULL)
        OR EXISTS (SELECT 1 FROM stock_balances WHERE location_id = source.id AND quantity > 0)
        OR EXISTS (SELECT 1 FROM stock_takes WHERE location_id = source.id AND status IN ('open', 'submitted'))
        OR EXISTS (SELECT 1 FROM verification_runs WHERE location_id = source.id AND status != 'closed')`,
    [id],
  );
  return reference !== null;
}
