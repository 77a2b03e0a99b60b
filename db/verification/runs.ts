import type { Reader } from '@/db/database';
import { LOCATION_SUBTREE } from '@/db/locations/location-tree';
import { JSON_ARRAY, type Page } from '@/db/rows';
import type { VerificationItem, VerificationRun } from '@/domain/rows';
import { listExpectedStatuses } from '@/domain/verification/apply-run-changes';

export type RunStatus = VerificationRun['status'];

export type RunWithProgress = VerificationRun & {
  location_name: string | null;
  assignee_names: string | null;
  expected_count: number;
  found_count: number;
  /** Not scanned yet, or marked missing. */
  missing_count: number;
  accounted_count: number;
  unexpected_count: number;
};

function buildCountSql(runIdSql: string, results: readonly VerificationItem['result'][]): string {
  // Triggers write the counts. Naming verification_items makes a screen read them again after a scan.
  return `(
    SELECT coalesce(sum(item_count), 0) FROM verification_counts
    WHERE run_id = ${runIdSql} AND result IN ('${results.join("', '")}') AND EXISTS (SELECT 1 FROM verification_items)
  )`;
}

/** The result columns `found_count` and `expected_count`, at a cost that does not depend on the size of the run. */
export function buildProgressColumns(runIdSql: string): string {
  return `${buildCountSql(runIdSql, ['found'])} AS found_count,
    ${buildCountSql(runIdSql, ['pending', 'found', 'missing', 'accounted_elsewhere'])} AS expected_count`;
}

const SELECT_RUNS = `
  SELECT runs.*,
    (SELECT name FROM locations WHERE id = runs.location_id) AS location_name,
    (
      SELECT group_concat(display_name, ', ' ORDER BY display_name) FROM user_profiles
      WHERE id IN (SELECT value FROM json_each(runs.assignee_ids))
    ) AS assignee_names,
    ${buildProgressColumns('runs.id')},
    ${buildCountSql('runs.id', ['pending', 'missing'])} AS missing_count,
    ${buildCountSql('runs.id', ['accounted_elsewhere'])} AS accounted_count,
    ${buildCountSql('runs.id', ['unexpected'])} AS unexpected_count
  FROM verification_runs AS runs`;

const RUN_ORDERS: Record<RunStatus, string> = {
  open: 'due_at NULLS LAST, created_at DESC',
  submitted: 'submitted_at',
  closed: 'closed_at DESC',
};

export function findRun(reader: Reader, runId: string): Promise<RunWithProgress | null> {
  return reader.selectRow(`${SELECT_RUNS} WHERE id = ?`, [runId]);
}

/** Open runs that are assigned to `userId` come first. */
export function listRuns(
  reader: Reader,
  status: RunStatus,
  userId: string,
  { limit, offset }: Page,
): Promise<RunWithProgress[]> {
  return reader.selectRows(
    `${SELECT_RUNS} WHERE status = ?
     ORDER BY (status = 'open' AND instr(assignee_ids, ?) > 0) DESC, ${RUN_ORDERS[status]}, id
     LIMIT ? OFFSET ?`,
    [status, userId, limit, offset],
  );
}

export async function countRunsByStatus(reader: Reader): Promise<Partial<Record<RunStatus, number>>> {
  const rows = await reader.selectRows<{ status: RunStatus; run_count: number }>(
    'SELECT status, count(*) AS run_count FROM verification_runs GROUP BY status',
  );
  return Object.fromEntries(rows.map(({ status, run_count }) => [status, run_count]));
}

/** How many assets a new run of `locationId` would expect. */
export async function countExpectedAssets(
  reader: Reader,
  locationId: string,
  includesCheckedOut: boolean,
): Promise<number> {
  const row = await reader.selectRow<{ asset_count: number }>(
    `SELECT count(*) AS asset_count FROM assets
     WHERE location_id IN ${LOCATION_SUBTREE} AND deleted_at IS NULL AND status IN ${JSON_ARRAY}`,
    [locationId, JSON.stringify(listExpectedStatuses(includesCheckedOut))],
  );
  return row?.asset_count ?? 0;
}
