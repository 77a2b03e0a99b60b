import type { Reader } from '@/db/database';
import { buildProgressColumns } from '@/db/verification/runs';

export type AttentionKind = 'overdue_asset' | 'due_task' | 'submitted_run' | 'submitted_take' | 'open_run';

export type AttentionItem = {
  kind: AttentionKind;
  id: string;
  title: string;
  /** The holder of an asset, or the asset of a task. */
  related_name: string | null;
  due_at: string | null;
  is_service: boolean;
  /** Both are 0 for anything but a run. */
  found_count: number;
  expected_count: number;
};

export type AttentionFilter = {
  userId: string;
  isReviewer: boolean;
  /** The last instants of yesterday and today in the organisation's time zone, as ISO timestamps. */
  yesterdayEnd: string;
  todayEnd: string;
  /** Keeps one kind from crowding out the others. Null means no limit. */
  limitPerKind: number | null;
};

const ATTENTION_SQL = `
  WITH candidates (priority, kind, id, title, related_id, due_at, is_service) AS (
    SELECT * FROM (
      SELECT 1, 'overdue_asset', id, description, coalesce(holder_user_id, location_id), due_at, false FROM assets
      WHERE checked_out_at IS NOT NULL AND due_at <= ? AND deleted_at IS NULL AND status <> 'disposed'
      ORDER BY due_at, id LIMIT ?
    )
    UNION ALL
    SELECT * FROM (
      SELECT 2, 'due_task', id, title, asset_id, due_at, type = 'service' FROM tasks
      WHERE status IN ('open', 'in_progress') AND due_at <= ?
      ORDER BY due_at, id LIMIT ?
    )
    UNION ALL
    SELECT 3, 'submitted_run', id, name, NULL, NULL, false FROM verification_runs
    WHERE status = 'submitted' AND ?
    UNION ALL
    SELECT 4, 'submitted_take', stock_takes.id, locations.name, NULL, NULL, false
    FROM stock_takes JOIN locations ON locations.id = stock_takes.location_id
    WHERE status = 'submitted' AND ?
    UNION ALL
    SELECT 5, 'open_run', id, name, NULL, due_at, false FROM verification_runs
    WHERE status = 'open'
      AND (? OR json_array_length(assignee_ids) = 0 OR ? IN (SELECT value FROM json_each(assignee_ids)))
  ),
  ranked AS (
    SELECT *, row_number() OVER (PARTITION BY priority ORDER BY due_at NULLS LAST, id) AS position
    FROM candidates
  ),
  page AS (
    SELECT * FROM ranked WHERE position <= coalesce(?, position) ORDER BY priority, position LIMIT ? OFFSET ?
  )
  SELECT kind, id, title, due_at, is_service,
    coalesce(
      (SELECT display_name FROM user_profiles WHERE id = page.related_id),
      (SELECT name FROM locations WHERE id = page.related_id),
      (SELECT description FROM assets WHERE id = page.related_id)
    ) AS related_name,
    ${buildProgressColumns('page.id')}
  FROM page
  ORDER BY priority, position`;

/** Overdue check-outs, tasks due by today, work that waits for a reviewer, and the user's open runs. */
export function listAttentionItems(
  reader: Reader,
  { userId, isReviewer, yesterdayEnd, todayEnd, limitPerKind }: AttentionFilter,
  { limit, offset }: { limit: number; offset: number },
): Promise<AttentionItem[]> {
  const reviewerFlag = Number(isReviewer);
  const candidateLimit = limitPerKind ?? offset + limit;
  return reader.selectRows(ATTENTION_SQL, [
    yesterdayEnd,
    candidateLimit,
    todayEnd,
    candidateLimit,
    reviewerFlag,
    reviewerFlag,
    reviewerFlag,
    userId,
    limitPerKind,
    limit,
    offset,
  ]);
}
