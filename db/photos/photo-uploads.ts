import type { Reader, Transaction } from '@/db/database';
import { JSON_ARRAY } from '@/db/rows';
import type { ErrorCode, Photo } from '@/domain/rows';

/** `sent` and `confirmed` mean the same as for a change. `failed` asks for the user's attention. */
export type UploadState = 'pending' | 'failed' | 'sent' | 'confirmed';

/** A photo whose file is already in the account's photo directory under its id. */
export type NewPhoto = Pick<Photo, 'id' | 'parent_type' | 'parent_id' | 'taken_at' | 'is_signature'>;

export type PhotoUpload = NewPhoto & {
  state: UploadState;
  failure_count: number;
  error_code: ErrorCode | null;
  /** By the device clock. Null for a failed upload that only the user can retry. */
  next_attempt_at: string | null;
};

export async function insertPhotoUploads(
  transaction: Transaction,
  photos: readonly NewPhoto[],
): Promise<void> {
  for (const { id, parent_type, parent_id, taken_at, is_signature } of photos) {
    await transaction.execute(
      'INSERT INTO photo_uploads (id, parent_type, parent_id, taken_at, is_signature) VALUES (?, ?, ?, ?, ?)',
      [id, parent_type, parent_id, taken_at, Number(is_signature)],
    );
  }
}

export function listPhotoUploads(
  reader: Reader,
  states: readonly UploadState[] = ['pending', 'failed'],
): Promise<PhotoUpload[]> {
  return reader.selectRows(`SELECT * FROM photo_uploads WHERE state IN ${JSON_ARRAY} ORDER BY rowid`, [
    JSON.stringify(states),
  ]);
}

/**
 * The pending upload that is due first among those whose parent the server has. A batch exists on the server as soon
 * as one of its movements is accepted. A photo waits for queued deletions, which may make room for it. A failed upload
 * counts once it is due at `currentTime`.
 */
export function findNextUpload(reader: Reader, currentTime: number): Promise<PhotoUpload | null> {
  return reader.selectRow(
    `SELECT * FROM photo_uploads
     WHERE (state = 'pending' OR (state = 'failed' AND next_attempt_at <= ?))
       AND (SELECT coalesce(max(state IN ('sent', 'confirmed')), true)
            FROM pending_changes WHERE photo_parent_id = photo_uploads.parent_id)
       AND NOT EXISTS (
         SELECT 1 FROM pending_changes WHERE state = 'queued' AND type = 'photos.delete' AND failure_count = 0
       )
     ORDER BY next_attempt_at, rowid
     LIMIT 1`,
    [new Date(currentTime).toISOString()],
  );
}

export function updatePhotoUpload(transaction: Transaction, upload: PhotoUpload): Promise<void> {
  return transaction.execute(
    'UPDATE photo_uploads SET state = ?, failure_count = ?, error_code = ?, next_attempt_at = ? WHERE id = ?',
    [upload.state, upload.failure_count, upload.error_code, upload.next_attempt_at, upload.id],
  );
}

/** Retries one failed upload, or, without `id`, every failed or waiting one. */
export function retryPhotoUploads(transaction: Transaction, id: string | null = null): Promise<void> {
  return transaction.execute(
    `UPDATE photo_uploads
     SET failure_count = iif(state = 'failed', 0, failure_count), state = 'pending', error_code = NULL,
         next_attempt_at = NULL
     WHERE state IN ('pending', 'failed') AND id = coalesce(?, id)`,
    [id],
  );
}

export function deletePhotoUpload(transaction: Transaction, id: string): Promise<void> {
  return transaction.execute('DELETE FROM photo_uploads WHERE id = ?', [id]);
}

/** Deletes the uploads whose parent is inserted only by `changeIds`, which are about to be discarded. */
export function deleteOrphanedUploads(transaction: Transaction, changeIds: readonly string[]): Promise<void> {
  const ids = JSON.stringify(changeIds);
  return transaction.execute(
    `DELETE FROM photo_uploads
     WHERE parent_id IN (SELECT photo_parent_id FROM pending_changes WHERE id IN ${JSON_ARRAY})
       AND NOT EXISTS (
         SELECT 1 FROM pending_changes WHERE photo_parent_id = photo_uploads.parent_id AND id NOT IN ${JSON_ARRAY}
       )`,
    [ids, ids],
  );
}

/** Which of `photoIds` neither an upload nor a draft refers to. */
export async function listUnusedPhotoIds(reader: Reader, photoIds: readonly string[]): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT files.value AS id FROM json_each(?) AS files
     WHERE files.value NOT IN (SELECT id FROM photo_uploads)
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(json_value, files.value))`,
    [JSON.stringify(photoIds)],
  );
  return rows.map(({ id }) => id);
}
