import type { Transaction } from '@/db/database';
import { deleteRows, findRows, upsertRows } from '@/db/rows';
import type { RowStore } from '@/domain/changes/change-handler';
import { TABLE_STREAMS, type Row, type TableName } from '@/domain/rows';

/** Rows by id. Null stands for a row that does not exist. */
export type RowsById = Map<string, object | null>;

export type LocalRowStore = RowStore & {
  /** Reads rows in one statement, ahead of the `findRow` and `putRows` calls that need them. */
  loadRows(table: TableName, ids: readonly string[]): Promise<void>;
};

type TableCache = {
  currentRows: RowsById;
  /** For each row with an unflushed write, the row that SQLite still holds. */
  storedRows: RowsById;
};

/** Deletes the rows that are null and upserts the others. */
export async function writeRowsById(
  transaction: Transaction,
  table: TableName,
  rowsById: RowsById,
): Promise<void> {
  const entries = [...rowsById];
  await deleteRows(
    transaction,
    table,
    entries.flatMap(([id, row]) => (row === null ? id : [])),
  );
  await upsertRows(
    transaction,
    table,
    entries.flatMap(([, row]) => row ?? []),
  );
}

/** Only the first copy of a row is kept: later ones already include a local effect. */
function saveServerRows(transaction: Transaction, table: TableName, rowsById: RowsById): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO server_rows (table_name, row_id, server_row)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [table, JSON.stringify([...rowsById])],
  );
}

/** `row` as SQLite would return it: with every column, and no other property. */
function pickColumns(row: Record<string, unknown>, columnNames: readonly string[]): object {
  const storedRow: Record<string, unknown> = {};
  for (const name of columnNames) storedRow[name] = row[name] ?? null;
  return storedRow;
}

/**
 * Runs `action` with a row store that saves the server's copy of each row before a local effect overwrites it.
 *
 * Each statement is a native call on a phone, so the store caches rows and writes each table once, when `action` ends
 * or `findRows` needs that table. `action` must reach synced tables only through the store.
 */
export async function withLocalRowStore(
  transaction: Transaction,
  action: (rows: LocalRowStore) => Promise<void>,
): Promise<void> {
  const caches = new Map<TableName, TableCache>();

  function getCache(table: TableName): TableCache {
    const cache = caches.get(table) ?? { currentRows: new Map(), storedRows: new Map() };
    caches.set(table, cache);
    return cache;
  }

  async function loadRows(table: TableName, ids: readonly string[]): Promise<void> {
    const { currentRows } = getCache(table);
    const missingIds = ids.filter((id) => !currentRows.has(id));
    if (missingIds.length === 0) return;
    const rows = await findRows(transaction, table, { id: missingIds });
    for (const id of missingIds) currentRows.set(id, null);
    for (const row of rows) currentRows.set(row.id, row);
  }

  function setRow({ currentRows, storedRows }: TableCache, id: string, row: object | null): void {
    if (!storedRows.has(id)) storedRows.set(id, currentRows.get(id) ?? null);
    currentRows.set(id, row);
  }

  async function flushTable(table: TableName): Promise<void> {
    const { currentRows, storedRows } = getCache(table);
    if (storedRows.size === 0) return;
    await saveServerRows(transaction, table, storedRows);
    const writtenRows = new Map([...storedRows.keys()].map((id) => [id, currentRows.get(id) ?? null]));
    await writeRowsById(transaction, table, writtenRows);
    storedRows.clear();
  }

  await action({
    loadRows,
    async findRow<Table extends TableName>(table: Table, id: string) {
      await loadRows(table, [id]);
      return getCache(table).currentRows.get(id) as Row<Table> | null;
    },
    async findRows(table, filter) {
      await flushTable(table);
      return findRows(transaction, table, filter);
    },
    async putRows(table, rows) {
      const ids = rows.map(({ id }) => id);
      await loadRows(table, ids);
      const cache = getCache(table);
      const columnNames = transaction.schema.getColumnNames(table);
      for (const row of rows) {
        const isImmutable = TABLE_STREAMS[table] === 'history' && cache.currentRows.get(row.id) !== null;
        if (!isImmutable) setRow(cache, row.id, pickColumns(row, columnNames));
      }
    },
    async deleteRows(table, ids) {
      await loadRows(table, ids);
      for (const id of ids) setRow(getCache(table), id, null);
    },
  });
  for (const table of caches.keys()) await flushTable(table);
}
