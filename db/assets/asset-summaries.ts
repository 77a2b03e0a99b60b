import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';
import type { Asset } from '@/domain/rows';
import type { SqlValue } from '@/services/services';

/** An asset with what its row shows. A name is null while the row that it comes from has not arrived. */
export type AssetSummary = Asset & {
  category_name: string | null;
  category_icon: string | null;
  location_name: string | null;
  holder_name: string | null;
  /** The chosen cover, or else the oldest photo. */
  thumbnail_photo_id: string | null;
};

/** Selects an `AssetSummary` from `assets` followed by `ASSET_SUMMARY_JOINS`. */
export const ASSET_SUMMARY_COLUMNS = `
  assets.*,
  categories.name AS category_name,
  categories.icon AS category_icon,
  locations.name AS location_name,
  holders.display_name AS holder_name,
  coalesce(
    assets.cover_photo_id,
    (SELECT id FROM photos WHERE parent_id = assets.id ORDER BY taken_at, id LIMIT 1),
    (SELECT id FROM photo_uploads WHERE parent_id = assets.id AND +state != 'confirmed' ORDER BY taken_at, id LIMIT 1)
  ) AS thumbnail_photo_id`;

export const ASSET_SUMMARY_JOINS = `
  LEFT JOIN categories ON categories.id = assets.category_id
  LEFT JOIN locations ON locations.id = assets.location_id
  LEFT JOIN user_profiles AS holders ON holders.id = assets.holder_user_id`;

function listByKeys(
  reader: Reader,
  column: 'id' | 'rowid',
  keys: readonly (string | number)[],
): Promise<AssetSummary[]> {
  return reader.selectRows(
    `SELECT ${ASSET_SUMMARY_COLUMNS}
     FROM json_each(?) AS keys CROSS JOIN assets ON assets.${column} = keys.value ${ASSET_SUMMARY_JOINS}
     ORDER BY keys.key`,
    [JSON.stringify(keys)],
  );
}

/** In the order of `ids`, without those that are not on the device. Deleted assets are included. */
export function listAssetSummaries(reader: Reader, ids: readonly string[]): Promise<AssetSummary[]> {
  return listByKeys(reader, 'id', ids);
}

/** `sql` selects only `asset_rowid`, so that it can sort and skip rows in an index without reading the assets. */
export async function selectAssetSummaries(
  reader: Reader,
  sql: string,
  parameters: readonly SqlValue[],
  { limit, offset }: Page,
): Promise<AssetSummary[]> {
  const rows = await reader.selectRows<{ asset_rowid: number }>(`${sql} LIMIT ? OFFSET ?`, [
    ...parameters,
    limit,
    offset,
  ]);
  const rowids = rows.map(({ asset_rowid }) => asset_rowid);
  return listByKeys(reader, 'rowid', rowids);
}

export async function findAssetSummary(reader: Reader, id: string): Promise<AssetSummary | null> {
  return (await listAssetSummaries(reader, [id]))[0] ?? null;
}

/** A deleted asset counts, because a supervisor can still list it. */
export async function hasAnyAsset(reader: Reader): Promise<boolean> {
  return (await reader.selectRow('SELECT 1 FROM assets LIMIT 1')) !== null;
}
