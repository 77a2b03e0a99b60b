import type { SqliteConnection } from '@/services/services';

/** Runs the migrations that the database lacks. The caller owns the transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`);
  }
  if (version === migrations.length) return;
  for (const script of migrations.slice(version)) await connection.executeScript(script);
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}
