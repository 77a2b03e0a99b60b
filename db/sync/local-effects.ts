import type { Reader, Transaction } from '@/db/database';
import { findRow } from '@/db/rows';
import { withLocalRowStore, writeRowsById, type RowsById } from '@/db/sync/local-row-store';
import { listPendingChanges, UNSYNCED_STATES } from '@/db/sync/pending-changes';
import type { Actor } from '@/domain/changes/change-handler';
import { getChangeHandler } from '@/domain/changes/change-handlers';
import type { TableName } from '@/domain/rows';

/** Resolves to the rows that it restored, by table. */
async function restoreServerRows(transaction: Transaction): Promise<Map<TableName, RowsById>> {
  const savedRows = await transaction.selectRows<{
    table_name: TableName;
    row_id: string;
    server_row: object | null;
  }>('SELECT * FROM server_rows');
  const rowsByTable = new Map<TableName, RowsById>();
  for (const { table_name, row_id, server_row } of savedRows) {
    rowsByTable.set(table_name, (rowsByTable.get(table_name) ?? new Map()).set(row_id, server_row));
  }
  for (const [table, rowsById] of rowsByTable) await writeRowsById(transaction, table, rowsById);
  if (savedRows.length > 0) await transaction.execute('DELETE FROM server_rows');
  return rowsByTable;
}

/** The pulled profile has a changed role before the session does, which learns it only with its next token. */
export async function getCurrentActor(reader: Reader, sessionActor: Actor): Promise<Actor> {
  return (await findRow(reader, 'user_profiles', sessionActor.id)) ?? sessionActor;
}

/**
 * Runs `action` on the last pulled server state, then replays the pending changes on top. Every write to the server
 * state, and every edit of the queue other than an append, goes through here.
 */
export async function withoutLocalEffects(
  transaction: Transaction,
  sessionActor: Actor,
  action: () => Promise<void>,
): Promise<void> {
  const restoredRows = await restoreServerRows(transaction);
  await action();
  const changes = await listPendingChanges(transaction, [...UNSYNCED_STATES, 'sent']);
  if (changes.length === 0) return;
  const actor = await getCurrentActor(transaction, sessionActor);
  await withLocalRowStore(transaction, async (rows) => {
    // A replay mostly writes the rows that the previous one wrote.
    for (const [table, rowsById] of restoredRows) await rows.loadRows(table, [...rowsById.keys()]);
    for (const change of changes) await getChangeHandler(change.type).apply(rows, change, actor);
  });
}
