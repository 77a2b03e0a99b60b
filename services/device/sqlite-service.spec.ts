import { openDatabaseAsync } from 'expo-sqlite';

import { sqliteService } from './sqlite-service';

const mockDatabase = { runAsync: jest.fn(), getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

it('leaves FTS5 to finalise its own statements on close', async () => {
  await sqliteService.openDatabase('account.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('account.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

it('binds the parameters of a statement', async () => {
  const connection = await sqliteService.openDatabase('account.db');

  await connection.execute('INSERT INTO assets VALUES (?, ?)', ['A-1', null]);

  expect(mockDatabase.runAsync).toHaveBeenCalledWith('INSERT INTO assets VALUES (?, ?)', ['A-1', null]);
});

it('returns the rows of a query', async () => {
  mockDatabase.getAllAsync.mockResolvedValue([{ code: 'A-1' }]);
  const connection = await sqliteService.openDatabase('account.db');

  expect(await connection.selectRows('SELECT code FROM assets', [])).toEqual([{ code: 'A-1' }]);
});
