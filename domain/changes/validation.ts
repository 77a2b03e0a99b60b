import type { RowReader } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import { LIMITS } from '@/domain/limits';
import type { Row, TableName } from '@/domain/rows';

/** Limits count code points, as the server does. An absent `text` passes. */
export function validateLength(field: string, text: string | null | undefined, limit: number): void {
  if (text && text.length > limit && [...text].length > limit) {
    throw new RuleError('limit_exceeded', { field, limit });
  }
}

/** An absent `text` passes, because an update omits the fields that it does not change. */
export function validateName(
  field: string,
  text: string | undefined,
  limit: number = LIMITS.nameLength,
): void {
  if (text?.trim() === '') throw new RuleError('invalid_value', { field });
  validateLength(field, text, limit);
}

/** An absent `id` passes. */
export async function validateReference(
  rows: RowReader,
  table: TableName,
  id: string | null | undefined,
): Promise<void> {
  if (id && (await rows.findRow(table, id)) === null) throw new RuleError('unknown_reference');
}

export async function validateNewRecord(rows: RowReader, table: TableName, id: string): Promise<void> {
  if ((await rows.findRow(table, id)) !== null) throw new RuleError('duplicate_record');
}

export async function requireRow<Table extends TableName>(
  rows: RowReader,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await rows.findRow(table, id);
  if (row === null) throw new RuleError('not_found');
  return row;
}
