import type { Reader } from '@/db/database';
import type { UserProfile } from '@/domain/rows';

export type Recipient = Pick<UserProfile, 'id' | 'display_name'>;

const SCANNED_CHECK_OUT_COUNT = 2000;

/** The people to whom `userId` last checked assets out, then those to whom colleagues did. It omits `userId`. */
export function listRecentRecipients(reader: Reader, userId: string, limit: number): Promise<Recipient[]> {
  return reader.selectRows(
    `SELECT user_profiles.id, display_name
     FROM (
       SELECT to_user_id, by_user_id, at FROM movements
       WHERE kind = 'check_out' ORDER BY at DESC LIMIT ${SCANNED_CHECK_OUT_COUNT}
     ) AS check_outs
     JOIN user_profiles ON user_profiles.id = to_user_id
     WHERE active AND merged_into_id IS NULL AND to_user_id != ?
     GROUP BY to_user_id
     ORDER BY max(iif(by_user_id = ?, at, '')) DESC, max(at) DESC
     LIMIT ?`,
    [userId, userId, limit],
  );
}
