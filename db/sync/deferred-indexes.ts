import type { Transaction } from '@/db/database';

/**
 * Drops the indexes that hold every asset, and keeps their SQL for `createDeferredIndexes`. A download inserts at
 * random positions in them, so each of its pages would rewrite them whole.
 */
export async function deferAssetIndexes(transaction: Transaction): Promise<void> {
  const indexes = await transaction.selectRows<{ name: string; sql: string }>(
    `SELECT name, sql FROM pragma_index_list('assets') JOIN sqlite_schema USING (name)
     WHERE origin = 'c' AND NOT partial`,
  );
  for (const { name, sql } of indexes) {
    await transaction.execute('INSERT INTO deferred_indexes (sql) VALUES (?)', [sql]);
    await transaction.execute(`DROP INDEX ${name}`);
  }
}

export async function createDeferredIndexes(transaction: Transaction): Promise<void> {
  for (const { sql } of await transaction.selectRows<{ sql: string }>('SELECT sql FROM deferred_indexes')) {
    await transaction.execute(sql);
  }
  await transaction.execute('DELETE FROM deferred_indexes');
}
