import { ASSET_SUMMARY_COLUMNS, ASSET_SUMMARY_JOINS, type AssetSummary } from '@/db/assets/asset-summaries';
import type { Reader } from '@/db/database';

/** The assets checked out to `userId`, the earliest due first. */
export function listHeldAssets(reader: Reader, userId: string, limit: number): Promise<AssetSummary[]> {
  return reader.selectRows(
    `SELECT ${ASSET_SUMMARY_COLUMNS} FROM assets ${ASSET_SUMMARY_JOINS}
     WHERE assets.holder_user_id = ? AND assets.deleted_at IS NULL AND assets.status <> 'disposed'
     ORDER BY assets.due_at NULLS LAST, assets.code_key
     LIMIT ?`,
    [userId, limit],
  );
}
