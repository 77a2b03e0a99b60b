import { isAssetIndexReady, resetAssetIndex, runAssetIndexStep } from '@/db/assets/asset-index';
import { upsertRows } from '@/db/rows';
import type { Account } from '@/services/account/open-account';
import { startAssetIndexer } from '@/services/search/start-asset-indexer';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { openOfflineAccount } from '@/tests/support/offline-account';

let account: Account;

beforeEach(async () => {
  jest.useFakeTimers();
  account = await openOfflineAccount();
  await account.database.write(async (transaction) => {
    await resetAssetIndex(transaction);
    await upsertRows(transaction, 'assets', [buildAssetRow({ code: 'A' }), buildAssetRow({ code: 'B' })]);
  });
});
afterEach(() => jest.useRealTimers());

function setStateComplete(isComplete: boolean): Promise<void> {
  return account.database.write((transaction) =>
    transaction.execute('UPDATE sync_state SET is_state_complete = ?', [Number(isComplete)]),
  );
}

async function countIndexedAssets(): Promise<number> {
  const sql = "SELECT rowid FROM asset_search WHERE asset_search MATCH 'chair'";
  return (await account.database.read((reader) => reader.selectRows(sql))).length;
}

it('waits for the end of the first download', async () => {
  await setStateComplete(false);
  startAssetIndexer(account.database);
  await jest.runAllTimersAsync();
  expect(await countIndexedAssets()).toBe(0);

  await setStateComplete(true);
  await jest.runAllTimersAsync();
  expect(await countIndexedAssets()).toBe(2);
});

it('resumes a build that stopped half-way', async () => {
  await account.database.write((transaction) => runAssetIndexStep(transaction, 1));
  startAssetIndexer(account.database);
  await jest.runAllTimersAsync();
  expect(await countIndexedAssets()).toBe(2);
  expect(await account.database.read(isAssetIndexReady)).toBe(true);
});

it('leaves no timer when the account closes', async () => {
  account.addCloseListener(startAssetIndexer(account.database));
  await account.close();
  expect(jest.getTimerCount()).toBe(0);
});
