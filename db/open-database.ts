import { Mutex } from 'async-mutex';

import { refreshStaleAssets } from '@/db/assets/asset-index';
import type { Database, Reader, Transaction, WriteListener } from '@/db/database';
import { loadSchema, type Schema } from '@/db/load-schema';
import { migrateDatabase } from '@/db/migrate-database';
import { MIGRATIONS } from '@/db/migrations/migrations';
import type { SqliteConnection, SqlValue } from '@/services/services';

const READ_TABLE_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;
const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/g;

function listTableNames(sql: string, pattern: RegExp): string[] {
  return Array.from(sql.matchAll(pattern), (match) => match[1] as string);
}

/** Adds the tables that `sql` writes, directly or through triggers. */
function addWrittenTables(tableNames: Set<string>, sql: string, schema: Schema): void {
  for (const name of listTableNames(sql, WRITTEN_TABLE_PATTERN)) {
    if (tableNames.has(name)) continue;
    tableNames.add(name);
    addWrittenTables(tableNames, schema.getTriggerSql(name), schema);
  }
}

function createReader(
  connection: SqliteConnection,
  schema: Schema,
  onTableRead?: (name: string) => void,
): Reader {
  async function selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (onTableRead) listTableNames(sql, READ_TABLE_PATTERN).forEach((name) => onTableRead(name));
    return schema.decodeRows<Row>(await connection.selectRows(sql, parameters));
  }
  return {
    selectRows,
    selectRow: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      (await selectRows<Row>(sql, parameters))[0] ?? null,
  };
}

async function runInTransaction<Result>(
  connection: SqliteConnection,
  action: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. The first error is the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export async function openDatabase(connection: SqliteConnection, migrations = MIGRATIONS): Promise<Database> {
  // synchronous = FULL keeps a saved action through a power loss.
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -32000',
  );
  await runInTransaction(connection, () => migrateDatabase(connection, migrations));
  const schema = await loadSchema(connection);
  const mutex = new Mutex();
  const listeners = new Set<WriteListener>();

  async function write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const tableNames = new Set<string>();
    const transaction: Transaction = {
      ...createReader(connection, schema),
      schema,
      execute(sql, parameters = []) {
        addWrittenTables(tableNames, sql, schema);
        return connection.execute(sql, parameters);
      },
    };
    const result = await mutex.runExclusive(() =>
      runInTransaction(connection, async () => {
        const actionResult = await action(transaction);
        if (tableNames.has('stale_assets')) await refreshStaleAssets(transaction);
        return actionResult;
      }),
    );
    if (tableNames.size > 0) listeners.forEach((listener) => listener(tableNames));
    return result;
  }

  return {
    read: (query, onTableRead) =>
      mutex.runExclusive(() => query(createReader(connection, schema, onTableRead))),
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
