import type { Reader } from '@/db/database';
import type { UserProfile } from '@/domain/rows';

export type Recipient = Pick<UserProfile, 'id' | 'display_name'>;

const SCANNED_CHECK_OUT_COUNT = 2000;

const LATEST_CHECK_OUTS = `(
  SELECT to_user_id, to_location_id, by_user_id, at FROM movements
  WHERE kind = 'check_out' ORDER BY at DESC LIMIT ${SCANNED_CHECK_OUT_COUNT}
) AS check_outs`;

/** Its parameter is the user whose own check-outs come first. */
const RECENCY_ORDER = "max(iif(by_user_id = ?, at, '')) DESC, max(at) DESC";

/** The people to whom `userId` last checked assets out, then those to whom colleagues did. It omits `userId`. */
export function listRecentRecipients(reader: Reader, userId: string, limit: number): Promise<Recipient[]> {
  return reader.selectRows(
    `SELECT user_profiles.id, display_name
     FROM ${LATEST_CHECK_OUTS} JOIN user_profiles ON user_profiles.id = to_user_id
     WHERE active AND merged_into_id IS NULL AND to_user_id != ?
     GROUP BY to_user_id ORDER BY ${RECENCY_ORDER} LIMIT ?`,
    [userId, userId, limit],
  );
}

/** The locations to which `userId` last checked assets out, then those to which colleagues did. */
export async function listRecentLocationIds(
  reader: Reader,
  userId: string,
  limit: number,
): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT to_location_id AS id FROM ${LATEST_CHECK_OUTS}
     WHERE to_user_id IS NULL
     GROUP BY to_location_id ORDER BY ${RECENCY_ORDER} LIMIT ?`,
    [userId, limit],
  );
  return rows.map(({ id }) => id);
}
