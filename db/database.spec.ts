import Sqlite from 'better-sqlite3';

import type { Database } from '@/db/database';
import { openDatabase } from '@/db/open-database';
import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { describeFailure } from '@/services/api/errors';
import { wrapSqlite } from '@/tests/support/node-sqlite';

let sqlite: Sqlite.Database;
let database: Database;

beforeEach(async () => {
  sqlite = new Sqlite(':memory:');
  database = await openDatabase(wrapSqlite(sqlite));
});

const findDraft = (key: string) => database.read((reader) => findLocalValue(reader, 'drafts', key));

it('keeps a concurrent transaction when another one fails', async () => {
  await Promise.allSettled([
    database.write(async (transaction) => {
      await saveLocalValue(transaction, 'drafts', 'failed', 1);
      throw new Error('Failed');
    }),
    database.write((transaction) => saveLocalValue(transaction, 'drafts', 'saved', 2)),
  ]);

  expect([await findDraft('failed'), await findDraft('saved')]).toEqual([null, 2]);
});

it('reports the tables of a commit', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write((transaction) => saveLocalValue(transaction, 'drafts', 'key', 1));

  expect(listener).toHaveBeenCalledWith(new Set(['drafts']));
});

describe('on a full disk', () => {
  let error: unknown;

  beforeEach(async () => {
    sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
    error = await database
      .write(async (transaction) => {
        await saveLocalValue(transaction, 'drafts', 'small', 1);
        await saveLocalValue(transaction, 'drafts', 'large', 'x'.repeat(1_000_000));
      })
      .catch((reason: unknown) => reason);
  });

  it('names the cause', () => {
    expect(describeFailure(error).error_code).toBe('storage_full');
  });

  it('saves no part of the transaction', async () => {
    expect(await findDraft('small')).toBeNull();
  });
});

it('refuses a database that a newer app wrote', async () => {
  sqlite.pragma('user_version = 9999');

  await expect(openDatabase(wrapSqlite(sqlite))).rejects.toThrow('newer than the supported version');
});
