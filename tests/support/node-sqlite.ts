import Sqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteService } from '@/services/services';

/** Like expo-sqlite, it has no busy timeout and no foreign keys, and by default prepares each statement anew. */
export function wrapSqlite(
  database: Sqlite.Database,
  closeDatabase = (): unknown => database.close(),
  prepareStatement = (sql: string): Sqlite.Statement => database.prepare(sql),
): SqliteConnection {
  database.pragma('foreign_keys = OFF');
  database.pragma('busy_timeout = 0');
  // better-sqlite3 binds every number as REAL, whereas expo-sqlite binds a whole number as INTEGER.
  const bindValues = (values: readonly unknown[]): unknown[] =>
    values.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));
  return {
    executeScript: async (sql) => void database.exec(sql),
    execute: async (sql, parameters) => void prepareStatement(sql).run(bindValues(parameters)),
    selectRows: async <Row>(sql: string, parameters: readonly unknown[]) =>
      prepareStatement(sql).all(bindValues(parameters)) as Row[],
    close: async () => void closeDatabase(),
  };
}

/** Preparing statements takes a third of a simulation's CPU time. */
function createStatementCache(database: Sqlite.Database): (sql: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return (sql) => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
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
      return wrapSqlite(database, () => undefined, createStatementCache(database));
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
