import Sqlite from 'better-sqlite3';

import { MIGRATIONS } from '@/db/migrations/migrations';
import { openDatabase } from '@/db/open-database';
import { wrapSqlite } from '@/tests/support/node-sqlite';

let sqlite: Sqlite.Database;

beforeEach(async () => {
  sqlite = new Sqlite(':memory:');
  await openDatabase(wrapSqlite(sqlite));
  sqlite.exec(`INSERT INTO drafts VALUES ('form', '"typed text"')`);
});

it('runs only the migrations that the database lacks', async () => {
  await openDatabase(wrapSqlite(sqlite), [...MIGRATIONS, 'ALTER TABLE drafts ADD saved_at TEXT']);

  expect(sqlite.prepare('SELECT * FROM drafts').all()).toEqual([
    { key: 'form', json_value: '"typed text"', saved_at: null },
  ]);
});

it('leaves the database as it was when a migration fails', async () => {
  const originalContent = sqlite.serialize();
  const migrations = [...MIGRATIONS, 'DELETE FROM drafts', 'DROP TABLE pending_changes; DROP TABLE missing'];

  await expect(openDatabase(wrapSqlite(sqlite), migrations)).rejects.toMatchObject({
    message: 'no such table: missing',
  });

  expect(sqlite.serialize().equals(originalContent)).toBe(true);
});

it('refuses a database of a newer release', async () => {
  await expect(openDatabase(wrapSqlite(sqlite), MIGRATIONS.slice(0, -1))).rejects.toThrow('is newer than');
});
