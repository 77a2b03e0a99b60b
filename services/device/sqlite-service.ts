import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from '@/services/services';

export const sqliteService: SqliteService = {
  async openDatabase(name) {
    // FTS5 finalises its own statements on close. Letting expo-sqlite finalise them first frees them twice.
    const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
    return {
      executeScript: (sql) => database.execAsync(sql),
      async execute(sql, parameters) {
        await database.runAsync(sql, [...parameters]);
      },
      selectRows: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
