import { listManagedLocations } from '@/db/admin/managed-records';
import { resetAssetIndex } from '@/db/assets/asset-index';
import { upsertRows } from '@/db/rows';
import { resetServerState } from '@/db/sync/store-page';
import type { Asset } from '@/domain/rows';
import type { Account } from '@/services/account/open-account';
import { buildAssetRow } from '@/tests/support/build-asset-row';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { completeAssetIndex } from '@/tests/support/complete-asset-index';
import { openOfflineAccount } from '@/tests/support/offline-account';

const depot = buildLocationInsert('Depot');
const library = buildLocationInsert('Library');
const asset = buildAssetRow({ location_id: depot.record_id });
let account: Account;

function storeAsset(values: Partial<Asset>): Promise<void> {
  return account.database.write((transaction) =>
    upsertRows(transaction, 'assets', [{ ...asset, ...values }]),
  );
}

async function getCountsByName(): Promise<Record<string, number>> {
  const locations = await account.database.read(listManagedLocations);
  return Object.fromEntries(locations.map(({ name, asset_count }) => [name, asset_count]));
}

describe.each([
  ['with the index', true],
  ['before the index is built', false],
])('the asset counts of locations %s', (_, isIndexReady) => {
  beforeEach(async () => {
    account = await openOfflineAccount();
    if (!isIndexReady) await account.database.write(resetAssetIndex);
    await account.queueChanges({ changes: [depot, library] });
    await storeAsset({});
  });
  afterEach(() => account.close());

  it('follow a moved asset', async () => {
    await storeAsset({ location_id: library.record_id });
    expect(await getCountsByName()).toEqual({ Depot: 0, Library: 1 });
  });

  it.each<Partial<Asset>>([{ status: 'disposed' }, { deleted_at: '2027-01-01T00:00:00.000Z' }])(
    'omit an asset with %j',
    async (values) => {
      await storeAsset(values);
      expect(await getCountsByName()).toEqual({ Depot: 0, Library: 0 });
    },
  );

  it('include an asset that arrived before its location', async () => {
    const yard = buildLocationInsert('Yard');
    await storeAsset({ location_id: yard.record_id });
    await account.queueChanges({ changes: [yard] });
    expect(await getCountsByName()).toEqual({ Depot: 0, Library: 0, Yard: 1 });
  });

  it('omit the assets that a new download has not delivered again', async () => {
    await account.database.write((transaction) =>
      resetServerState(transaction, account.api.getSession().profile),
    );
    await account.database.write(completeAssetIndex);
    expect(await getCountsByName()).toEqual({ Depot: 0, Library: 0 });
  });

  it('are the same after the index is rebuilt', async () => {
    await account.database.write(resetAssetIndex);
    await account.database.write(completeAssetIndex);
    expect(await getCountsByName()).toEqual({ Depot: 1, Library: 0 });
  });
});
