import type { Reader } from '@/db/database';
import type { Asset } from '@/domain/rows';

export type HeldAsset = Pick<Asset, 'id' | 'code' | 'description' | 'due_at'> & { icon: string | null };

/** The assets checked out to `userId`, the earliest due first. */
export function listHeldAssets(reader: Reader, userId: string, limit: number): Promise<HeldAsset[]> {
  return reader.selectRows(
    `SELECT assets.id, assets.code, assets.description, assets.due_at, categories.icon
     FROM assets LEFT JOIN categories ON categories.id = assets.category_id
     WHERE assets.holder_user_id = ? AND assets.deleted_at IS NULL AND assets.status <> 'disposed'
     ORDER BY assets.due_at NULLS LAST, assets.code_key
     LIMIT ?`,
    [userId, limit],
  );
}
