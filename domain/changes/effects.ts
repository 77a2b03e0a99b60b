import type { RowStore } from '@/domain/changes/change-handler';
import type { Row, TableName } from '@/domain/rows';

/** Leaves an existing row alone: it is the server's, and may be newer than the insert. */
export async function insertRow<Table extends TableName>(
  rows: RowStore,
  table: Table,
  row: Row<Table>,
): Promise<void> {
  if ((await rows.findRow(table, row.id)) === null) await rows.putRows(table, [row]);
}

/** Does nothing when the row is not on the device. */
export async function updateRow<Table extends TableName>(
  rows: RowStore,
  table: Table,
  id: string,
  values: Partial<Row<Table>>,
): Promise<void> {
  const row = await rows.findRow(table, id);
  if (row !== null) await rows.putRows(table, [{ ...row, ...values }]);
}

export function getLaterTimestamp(first: string | null, second: string): string {
  return first !== null && first > second ? first : second;
}
