import type { Reader, Transaction } from '@/db/database';
import { createRowReader, deleteRows, findRow, findRows, upsertRows } from '@/db/rows';
import { listPendingChanges, UNSYNCED_STATES } from '@/db/sync/pending-changes';
import type { Actor, RowStore } from '@/domain/changes/change-handler';
import { getChangeHandler } from '@/domain/changes/change-handlers';
import { TABLE_STREAMS, type TableName } from '@/domain/rows';

async function findRowsById(
  transaction: Transaction,
  table: TableName,
  ids: readonly string[],
): Promise<Map<string, object>> {
  const rows = await findRows(transaction, table, { id: ids });
  return new Map(rows.map((row) => [row.id, row]));
}

/** Only the first copy of a row is kept: later ones already include a local effect. */
function saveServerRows(
  transaction: Transaction,
  table: TableName,
  ids: readonly string[],
  rowsById: ReadonlyMap<string, object>,
): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO server_rows (table_name, row_id, server_row)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [table, JSON.stringify(ids.map((id) => [id, rowsById.get(id) ?? null]))],
  );
}

/** A row store that saves the server's copy of each row before a local effect overwrites it. */
export function createLocalRowStore(transaction: Transaction): RowStore {
  return {
    ...createRowReader(transaction),
    async putRows(table, rows) {
      if (rows.length === 0) return;
      const existingRows = await findRowsById(
        transaction,
        table,
        rows.map(({ id }) => id),
      );
      const writtenRows =
        TABLE_STREAMS[table] === 'history' ? rows.filter(({ id }) => !existingRows.has(id)) : rows;
      await saveServerRows(
        transaction,
        table,
        writtenRows.map(({ id }) => id),
        existingRows,
      );
      await upsertRows(transaction, table, writtenRows);
    },
    async deleteRows(table, ids) {
      await saveServerRows(transaction, table, ids, await findRowsById(transaction, table, ids));
      await deleteRows(transaction, table, ids);
    },
  };
}

async function restoreServerRows(transaction: Transaction): Promise<void> {
  const savedRows = await transaction.selectRows<{
    table_name: TableName;
    row_id: string;
    server_row: object | null;
  }>('SELECT * FROM server_rows');
  if (savedRows.length === 0) return;
  for (const table of new Set(savedRows.map(({ table_name }) => table_name))) {
    const tableRows = savedRows.filter(({ table_name }) => table_name === table);
    await deleteRows(
      transaction,
      table,
      tableRows.flatMap(({ row_id, server_row }) => (server_row ? [] : row_id)),
    );
    await upsertRows(
      transaction,
      table,
      tableRows.flatMap(({ server_row }) => server_row ?? []),
    );
  }
  await transaction.execute('DELETE FROM server_rows');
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
  await restoreServerRows(transaction);
  await action();
  const actor = await getCurrentActor(transaction, sessionActor);
  const rows = createLocalRowStore(transaction);
  for (const change of await listPendingChanges(transaction, [...UNSYNCED_STATES, 'sent'])) {
    await getChangeHandler(change.type).apply(rows, change, actor);
  }
}
