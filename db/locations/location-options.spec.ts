import { listLocationOptions } from '@/db/locations/location-options';
import type { Account } from '@/services/account/open-account';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';
import { searchItems } from '@/utils/search-index';

const depot = buildLocationInsert('Dépôt');
const floor = buildLocationInsert('Floor 1', { parent_id: depot.record_id });
const room = buildLocationInsert('Room 12', { parent_id: floor.record_id });
let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount();
  await account.queueChanges({ changes: [depot, floor, room, buildLocationInsert('Dépôt 2')] });
});
afterEach(() => account.close());

it("lists a location's descendants before a sibling whose name starts with its name", async () => {
  const options = await account.database.read(listLocationOptions);
  expect(options.map(({ title }) => title)).toEqual(['Dépôt', 'Floor 1', 'Room 12', 'Dépôt 2']);
});

it('finds a location by the name of any ancestor', async () => {
  const options = await account.database.read(listLocationOptions);
  expect(searchItems(options, 'room depot')).toMatchObject([
    { title: 'Room 12', subtitle: 'Dépôt › Floor 1' },
  ]);
});
