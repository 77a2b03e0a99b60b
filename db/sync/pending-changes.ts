import type { Reader, Transaction } from '@/db/database';
import { JSON_ARRAY } from '@/db/rows';
import type { Change, ChangeState, PendingChange } from '@/domain/changes/change';
import type { Problem } from '@/domain/rows';

/** The server has not accepted a change in these states. */
export const UNSYNCED_STATES: readonly ChangeState[] = ['queued', 'conflict', 'rejected'];

/** In queue order. A negative `limit` means no limit. */
export function listPendingChanges(
  reader: Reader,
  states: readonly ChangeState[] = UNSYNCED_STATES,
  limit = -1,
): Promise<PendingChange[]> {
  return reader.selectRows(
    `SELECT * FROM pending_changes WHERE state IN ${JSON_ARRAY} ORDER BY sequence LIMIT ?`,
    [JSON.stringify(states), limit],
  );
}

export type UnsyncedCounts = {
  /** Changes and photos that the server has not accepted, including those that need attention. */
  unsynced_count: number;
  /** Conflicts, rejected changes and failed photos. */
  attention_count: number;
};

export async function countUnsynced(reader: Reader): Promise<UnsyncedCounts> {
  const counts = await reader.selectRow<UnsyncedCounts>(
    `SELECT count(*) AS unsynced_count, count(*) FILTER (WHERE state NOT IN ('queued', 'pending')) AS attention_count
     FROM (
       SELECT state FROM pending_changes WHERE state IN ('queued', 'conflict', 'rejected')
       UNION ALL
       SELECT state FROM photo_uploads WHERE state IN ('pending', 'failed')
     )`,
  );
  return counts as UnsyncedCounts;
}

export type NewPendingChange = Change & Pick<PendingChange, 'subject_id'>;

/** Appends `changes` to the queue in their order. */
export async function insertPendingChanges(
  transaction: Transaction,
  changes: readonly NewPendingChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.execute(
    `INSERT INTO pending_changes (id, type, record_id, subject_id, occurred_at, base_version, base_values, payload)
     SELECT value ->> 'id', value ->> 'type', value ->> 'record_id', value ->> 'subject_id', value ->> 'occurred_at',
            value ->> 'base_version', value ->> 'base_values', value ->> 'payload'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(changes)],
  );
}

/** Stores a rewritten change under its old id and position, ready to be sent. */
export function requeueChange(transaction: Transaction, change: PendingChange): Promise<void> {
  return transaction.execute(
    `UPDATE pending_changes
     SET record_id = ?, subject_id = ?, occurred_at = ?, base_version = ?, base_values = ?, payload = ?,
         state = 'queued', problem = NULL, failure_count = 0
     WHERE id = ?`,
    [
      change.record_id,
      change.subject_id,
      change.occurred_at,
      change.base_version,
      change.base_values && JSON.stringify(change.base_values),
      JSON.stringify(change.payload),
      change.id,
    ],
  );
}

export async function markChangesSent(transaction: Transaction, ids: readonly string[]): Promise<void> {
  await transaction.execute(`UPDATE pending_changes SET state = 'sent' WHERE id IN ${JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}

export function markChangeRefused(transaction: Transaction, id: string, problem: Problem): Promise<void> {
  const state: ChangeState = problem.status === 409 && problem.current_row ? 'conflict' : 'rejected';
  return transaction.execute('UPDATE pending_changes SET state = ?, problem = ? WHERE id = ?', [
    state,
    JSON.stringify(problem),
    id,
  ]);
}

export function incrementChangeFailureCount(transaction: Transaction, id: string): Promise<void> {
  return transaction.execute('UPDATE pending_changes SET failure_count = failure_count + 1 WHERE id = ?', [
    id,
  ]);
}
