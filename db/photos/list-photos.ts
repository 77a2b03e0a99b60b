import type { Reader } from '@/db/database';
import type { NewPhoto, UploadState } from '@/db/photos/photo-uploads';
import { JSON_ARRAY } from '@/db/rows';

/** A photo that the server has, or that this device has yet to deliver. */
export type ListedPhoto = NewPhoto & { upload_state: UploadState };

/** The photos of the given parents, oldest first. */
export function listPhotos(reader: Reader, parentIds: readonly string[]): Promise<ListedPhoto[]> {
  const ids = JSON.stringify(parentIds);
  return reader.selectRows(
    `SELECT id, parent_type, parent_id, taken_at, is_signature, 'confirmed' AS upload_state
     FROM photos WHERE parent_id IN ${JSON_ARRAY}
     UNION ALL
     SELECT id, parent_type, parent_id, taken_at, is_signature, state
     FROM photo_uploads
     WHERE parent_id IN ${JSON_ARRAY} AND state != 'confirmed' AND id NOT IN (SELECT id FROM photos)
     ORDER BY taken_at, id`,
    [ids, ids],
  );
}
