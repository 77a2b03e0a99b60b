import {
  countOpenCheckOuts,
  listOpenCheckOuts,
  type CheckOutGrouping,
  type DueFilter,
} from '@/db/checkout/open-check-outs';
import { listRecentLocationIds, listRecentRecipients } from '@/db/checkout/recent-recipients';
import { findLocationContents } from '@/db/locations/location-contents';
import { listLocationOptions } from '@/db/locations/location-options';
import { listPersonHistory } from '@/db/people/person-custody';
import { upsertRows } from '@/db/rows';
import type { Account } from '@/services/account/open-account';
import {
  buildHeldRadio,
  buildRadio,
  DEPOT,
  LEA,
  LIBRARY,
  PRIYA,
  storeCustodyRows,
} from '@/tests/support/arrange-custody';
import { buildBatchAction } from '@/tests/support/build-draft';
import { openOfflineAccount } from '@/tests/support/offline-account';

const PAGE = { limit: 50, offset: 0 };
const bounds = { overdueLimit: '2027-03-09T23:59:59.999Z', dueSoonLimit: '2027-03-13T23:59:59.999Z' };
const availableRadios = [buildRadio('R-1'), buildRadio('R-2')] as const;
let account: Account;

beforeEach(async () => {
  account = await openOfflineAccount();
  await storeCustodyRows(account, [
    ...availableRadios,
    buildHeldRadio('overdue', PRIYA, { due_at: bounds.overdueLimit }),
    buildHeldRadio('undated', LEA),
    buildHeldRadio('soon', LEA, { due_at: bounds.dueSoonLimit }),
    buildHeldRadio('lent', LEA, {
      holder_user_id: null,
      location_id: LIBRARY.id,
      due_at: '2027-04-01T23:59:59.999Z',
    }),
    buildHeldRadio('deleted', PRIYA, { deleted_at: bounds.overdueLimit }),
  ]);
});

afterEach(() => account.close());

it('counts the open check-outs by due state', async () => {
  const counts = await account.database.read((reader) => countOpenCheckOuts(reader, bounds));
  expect(counts).toEqual({ overdue: 1, dueSoon: 1, all: 4 });
});

it.each<[DueFilter, CheckOutGrouping, string[]]>([
  ['overdue', 'dueDate', ['overdue']],
  ['dueSoon', 'dueDate', ['soon']],
  ['all', 'dueDate', ['overdue', 'soon', 'lent', 'undated']],
  ['all', 'person', ['soon', 'undated', 'overdue', 'lent']],
  ['all', 'location', ['lent', 'overdue', 'soon', 'undated']],
])('lists %s check-outs by %s', async (filter, grouping, expectedCodes) => {
  const assets = await account.database.read((reader) =>
    listOpenCheckOuts(reader, { filter, grouping, bounds }, PAGE),
  );
  expect(assets.map(({ code }) => code)).toEqual(expectedCodes);
});

it('shows a batch as one entry of a person’s history', async () => {
  await account.queueChanges(buildBatchAction('check_out', availableRadios, { to_user_id: PRIYA.id }));

  const history = await account.database.read((reader) => listPersonHistory(reader, PRIYA.id, PAGE));

  expect(history).toMatchObject([{ movement: { kind: 'check_out' }, assetIds: ['R-1', 'R-2'] }]);
});

describe('recent recipients', () => {
  const listIds = async (): Promise<string[]> =>
    (await account.database.read((reader) => listRecentRecipients(reader, account.userId, 3))).map(
      ({ id }) => id,
    );

  beforeEach(async () => {
    await account.queueChanges(buildBatchAction('check_out', [availableRadios[0]], { to_user_id: PRIYA.id }));
    await account.queueChanges(buildBatchAction('check_out', [availableRadios[1]], { to_user_id: LEA.id }));
  });

  it('start with the latest', async () => {
    expect(await listIds()).toEqual([LEA.id, PRIYA.id]);
  });

  it('omit a deactivated person', async () => {
    await account.database.write((transaction) =>
      upsertRows(transaction, 'user_profiles', [{ ...LEA, active: false }]),
    );
    expect(await listIds()).toEqual([PRIYA.id]);
  });
});

it('lists as recent locations only those that were the recipient of a check-out', async () => {
  const toLibrary = { recipient_type: 'location', to_location_id: LIBRARY.id } as const;
  await account.queueChanges(buildBatchAction('check_out', [availableRadios[0]], toLibrary));
  await account.queueChanges(buildBatchAction('check_out', [availableRadios[1]], { to_user_id: LEA.id }));

  const locationIds = await account.database.read((reader) =>
    listRecentLocationIds(reader, account.userId, 3),
  );

  expect(locationIds).toEqual([LIBRARY.id]);
});

it('counts the assets below each child of a location, without deleted ones', async () => {
  const contents = await account.database.read((reader) => findLocationContents(reader, DEPOT.id));
  expect(contents).toMatchObject({ assetCount: 0, children: [{ name: 'Store', asset_count: 5 }] });
});

it('offers locations in tree order with their paths, without archived ones', async () => {
  await account.database.write((transaction) =>
    upsertRows(transaction, 'locations', [{ ...LIBRARY, archived_at: bounds.overdueLimit }]),
  );

  expect(await account.database.read(listLocationOptions)).toMatchObject([
    { title: 'Depot', subtitle: '' },
    { title: 'Store', subtitle: 'Depot' },
  ]);
});
