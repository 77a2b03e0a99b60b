import { selectAssetSummaries, type AssetSummary } from '@/db/assets/asset-summaries';
import type { Reader } from '@/db/database';
import type { Page } from '@/db/rows';

export type DueFilter = 'overdue' | 'dueSoon' | 'all';
export type CheckOutGrouping = 'dueDate' | 'person' | 'location';

/** ISO timestamps. The latest `due_at` that is overdue, and the latest that is due soon. */
export type DueBounds = { overdueLimit: string; dueSoonLimit: string };

const IS_OPEN = 'checked_out_at IS NOT NULL AND deleted_at IS NULL';

/** They refer to the columns of `BOUNDS`. */
const DUE_CONDITIONS: Record<DueFilter, string> = {
  overdue: 'due_at <= overdue_limit',
  dueSoon: 'due_at > overdue_limit AND due_at <= due_soon_limit',
  all: 'true',
};
const BOUNDS = '(SELECT ? AS overdue_limit, ? AS due_soon_limit)';

const GROUP_ORDERS: Record<CheckOutGrouping, string> = {
  dueDate: '',
  // Check-outs to a location have no holder, and follow the people.
  person: `(SELECT display_name FROM user_profiles WHERE id = holder_user_id) COLLATE NOCASE NULLS LAST,
           holder_user_id, iif(holder_user_id IS NULL, location_id, ''),`,
  location: '(SELECT name FROM locations WHERE id = location_id) COLLATE NOCASE, location_id,',
};

export async function countOpenCheckOuts(
  reader: Reader,
  bounds: DueBounds,
): Promise<Record<DueFilter, number>> {
  const counts = await reader.selectRow<Record<DueFilter, number>>(
    `SELECT count(*) FILTER (WHERE ${DUE_CONDITIONS.overdue}) AS overdue,
            count(*) FILTER (WHERE ${DUE_CONDITIONS.dueSoon}) AS dueSoon,
            count(*) AS "all"
     FROM assets INDEXED BY assets_by_due_at, ${BOUNDS} WHERE ${IS_OPEN}`,
    [bounds.overdueLimit, bounds.dueSoonLimit],
  );
  return counts as Record<DueFilter, number>;
}

/** In the order of their groups, and within a group the earliest due first. */
export function listOpenCheckOuts(
  reader: Reader,
  { filter, grouping, bounds }: { filter: DueFilter; grouping: CheckOutGrouping; bounds: DueBounds },
  page: Page,
): Promise<AssetSummary[]> {
  return selectAssetSummaries(
    reader,
    `SELECT assets.rowid AS asset_rowid FROM assets INDEXED BY assets_by_due_at, ${BOUNDS}
     WHERE ${IS_OPEN} AND ${DUE_CONDITIONS[filter]}
     ORDER BY ${GROUP_ORDERS[grouping]} due_at NULLS LAST, code_key`,
    [bounds.overdueLimit, bounds.dueSoonLimit],
    page,
  );
}
