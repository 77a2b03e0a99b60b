import { resetServerState, storePage, type SyncPage } from '@/db/sync/store-page';
import type { Account } from '@/services/account/open-account';
import { openOfflineAccount } from '@/tests/support/offline-account';

let account: Account;

const getActor = () => account.api.getSession().profile;

function storeStatePage(hasMore: boolean): Promise<void> {
  const page: SyncPage = {
    tables: {},
    removed_ids: {},
    cursor: 'cursor',
    has_more: hasMore,
    progress_ratio: 1,
    server_time: '2026-01-01T00:00:00.000Z',
  };
  return account.database.write((transaction) => storePage(transaction, getActor(), 'state', page));
}

function listIndexes(): Promise<object[]> {
  return account.database.read((reader) =>
    reader.selectRows(
      "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'assets' ORDER BY name",
    ),
  );
}

const restartDownload = () =>
  account.database.write((transaction) => resetServerState(transaction, getActor()));

beforeEach(async () => {
  account = await openOfflineAccount();
});

afterEach(() => account.close());

it('defers indexes during a first download', async () => {
  await restartDownload();
  await storeStatePage(true);

  expect(await listIndexes()).not.toContainEqual(expect.objectContaining({ name: 'assets_by_code_key' }));
});

it('has every index after a first download that was restarted halfway', async () => {
  const expectedIndexes = await listIndexes();
  await restartDownload();
  await storeStatePage(true);
  await restartDownload();
  await storeStatePage(true);
  await storeStatePage(false);

  expect(await listIndexes()).toEqual(expectedIndexes);
});

it('keeps every index during a later pull of several pages', async () => {
  const expectedIndexes = await listIndexes();
  await storeStatePage(true);

  expect(await listIndexes()).toEqual(expectedIndexes);
});
