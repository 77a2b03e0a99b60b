import Sqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteService } from '@/services/services';

/** Like expo-sqlite, it prepares each statement anew, and has no busy timeout and no foreign keys. */
export function wrapSqlite(
  database: Sqlite.Database,
  closeDatabase = (): unknown => database.close(),
): SqliteConnection {
  database.pragma('foreign_keys = OFF');
  database.pragma('busy_timeout = 0');
  // better-sqlite3 binds every number as REAL, whereas expo-sqlite binds a whole number as INTEGER.
  const bindValues = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));
  return {
    executeScript: async (sql) => void database.exec(sql),
    execute: async (sql, parameters) => void database.prepare(sql).run(bindValues(parameters)),
    selectRows: async <Row>(sql: string, parameters: readonly unknown[]) =>
      database.prepare(sql).all(bindValues(parameters)) as Row[],
    close: async () => void closeDatabase(),
  };
}

/** Databases in memory that outlive their connections, as files do. */
export function createMemorySqlite(): SqliteService & { databases: Map<string, Sqlite.Database> } {
  const databases = new Map<string, Sqlite.Database>();
  return {
    databases,
    async openDatabase(name) {
      const database = databases.get(name) ?? new Sqlite(':memory:');
      databases.set(name, database);
      if (database.inTransaction) database.exec('ROLLBACK');
      return wrapSqlite(database, () => undefined);
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
