import type { Reader, Transaction } from '@/db/database';
import type { RowFilter, RowReader } from '@/domain/changes/change-handler';
import type { Row, TableName } from '@/domain/rows';
import type { SqlValue } from '@/services/services';

export type Page = { limit: number; offset: number };

/** For `column IN ${JSON_ARRAY}` with one JSON-encoded array as the parameter, which has no length limit. */
export const JSON_ARRAY = '(SELECT value FROM json_each(?))';

export function findRow<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<Row<Table> | null> {
  return reader.selectRow(`SELECT * FROM ${table} WHERE id = ?`, [id]);
}

export function findRows<Table extends TableName>(
  reader: Reader,
  table: Table,
  filter: RowFilter<Table>,
): Promise<Row<Table>[]> {
  const conditions = ['true'];
  const parameters: SqlValue[] = [];
  for (const [column, value] of Object.entries(filter)) {
    if (value === null) {
      conditions.push(`${column} IS NULL`);
    } else if (Array.isArray(value)) {
      conditions.push(`${column} IN ${JSON_ARRAY}`);
      parameters.push(JSON.stringify(value));
    } else {
      conditions.push(`${column} = ?`);
      parameters.push(typeof value === 'boolean' ? Number(value) : (value as SqlValue));
    }
  }
  return reader.selectRows(`SELECT * FROM ${table} WHERE ${conditions.join(' AND ')}`, parameters);
}

export function createRowReader(reader: Reader): RowReader {
  return {
    findRow: (table, id) => findRow(reader, table, id),
    findRows: (table, filter) => findRows(reader, table, filter),
  };
}

/** Writes any number of rows in one statement. Properties without a column are ignored. */
export async function upsertRows(
  transaction: Transaction,
  table: TableName,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = transaction.schema.getColumnNames(table);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Unless the rows are materialised, json_each encodes a row again for each column that is read from it.
  await transaction.execute(
    `WITH json_rows (value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
     INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '$.${column}'`).join(', ')} FROM json_rows WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRows(
  transaction: Transaction,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.execute(`DELETE FROM ${table} WHERE id IN ${JSON_ARRAY}`, [JSON.stringify(ids)]);
}
