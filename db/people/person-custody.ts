import { selectAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';
import type { Movement } from '@/domain/rows';

export type HoldingCounts = { held_count: number; overdue_count: number };

const IS_HELD = 'holder_user_id = ? AND deleted_at IS NULL';

export async function countHoldings(
  reader: Reader,
  personId: string,
  overdueLimit: string,
): Promise<HoldingCounts> {
  const counts = await reader.selectRow<HoldingCounts>(
    `SELECT count(*) AS held_count, count(*) FILTER (WHERE due_at <= ?) AS overdue_count FROM assets WHERE ${IS_HELD}`,
    [overdueLimit, personId],
  );
  return counts as HoldingCounts;
}

/** The earliest due first. */
export function listHoldings(reader: Reader, personId: string, page: Page): Promise<AssetSummary[]> {
  const sql = `SELECT rowid AS asset_rowid FROM assets WHERE ${IS_HELD} ORDER BY due_at NULLS LAST, code_key`;
  return selectAssetSummaries(reader, sql, [personId], page);
}

/** One movement that stands for its batch. */
export type BatchRecord = { movement: Movement; assetIds: string[] };

/** The batches in which the person received, returned or kept assets longer, the latest first. */
export async function listPersonHistory(
  reader: Reader,
  personId: string,
  { limit, offset }: Page,
): Promise<BatchRecord[]> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await reader.selectRows<Movement & { latest_at: string; joined_asset_ids: string }>(
    `SELECT *, max(at) AS latest_at, group_concat(asset_id) AS joined_asset_ids FROM movements
     WHERE (to_user_id = ? OR from_user_id = ?) AND kind IN ('check_out', 'check_in', 'extend')
     GROUP BY batch_id, is_transfer, from_user_id, condition, iif(kind = 'check_in', to_location_id, NULL)
     ORDER BY latest_at DESC, id LIMIT ? OFFSET ?`,
    [personId, personId, limit, offset],
  );
  return rows.map(({ latest_at, joined_asset_ids, ...movement }) => ({
    movement,
    assetIds: joined_asset_ids.split(','),
  }));
}
