import type { Reader, Transaction } from '@/db/database';

/** Tables of JSON values by key that never leave the device. */
export type LocalTable = 'drafts' | 'preferences';

export async function findLocalValue<Value>(
  reader: Reader,
  table: LocalTable,
  key: string,
): Promise<Value | null> {
  const row = await reader.selectRow<{ json_value: Value }>(`SELECT json_value FROM ${table} WHERE key = ?`, [
    key,
  ]);
  return row?.json_value ?? null;
}

export function saveLocalValue(
  transaction: Transaction,
  table: LocalTable,
  key: string,
  value: unknown,
): Promise<void> {
  return transaction.execute(`REPLACE INTO ${table} (key, json_value) VALUES (?, ?)`, [
    key,
    JSON.stringify(value),
  ]);
}

export function deleteLocalValue(transaction: Transaction, table: LocalTable, key: string): Promise<void> {
  return transaction.execute(`DELETE FROM ${table} WHERE key = ?`, [key]);
}
