import { findRow, findRows } from '@/db/rows';
import { listPendingChanges } from '@/db/sync/pending-changes';
import type { ChangeInput } from '@/domain/changes/change';
import type { Account } from '@/services/account/open-account';
import {
  buildAssetInsert,
  buildAssetUpdate,
  buildCategoryInsert,
  buildLocationInsert,
} from '@/tests/support/build-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

let account: Account;
let registration: ChangeInput<'assets.insert'>;

beforeEach(async () => {
  account = await openOfflineAccount('officer');
  const category = buildCategoryInsert();
  const location = buildLocationInsert();
  await account.queueChanges({ changes: [category, location] });
  registration = buildAssetInsert({
    code: ' A-0001 ',
    category_id: category.record_id,
    location_id: location.record_id,
  });
});

it('shows the effect of a change at once', async () => {
  await account.queueChanges({ changes: [registration] });

  const asset = await account.database.read((reader) => findRow(reader, 'assets', registration.record_id));
  expect(asset).toMatchObject({ code: 'A-0001', code_key: 'a-0001', status: 'available', custom: {} });
});

it('saves nothing of an action when one of its changes is refused', async () => {
  const duplicate = buildAssetInsert({ ...registration.payload, code: 'a-0001' });

  await expect(account.queueChanges({ changes: [registration, duplicate] })).rejects.toMatchObject({
    errorCode: 'duplicate_code',
  });
  expect(await account.database.read((reader) => findRows(reader, 'assets', {}))).toEqual([]);
});

it('refuses a change that the role may not make', async () => {
  await account.queueChanges({ changes: [registration] });

  await expect(
    account.queueChanges({
      changes: [{ type: 'assets.delete', record_id: registration.record_id, payload: {} }],
    }),
  ).rejects.toMatchObject({ errorCode: 'forbidden' });
});

it('bases a second edit on the values after the first and on the pulled version', async () => {
  await account.queueChanges({
    changes: [registration, buildAssetUpdate(registration.record_id, { condition: 'fair' })],
  });
  await account.queueChanges({ changes: [buildAssetUpdate(registration.record_id, { condition: 'poor' })] });

  const changes = await account.database.read(listPendingChanges);
  expect(changes.at(-1)).toMatchObject({ base_version: 1, base_values: { condition: 'fair' } });
});

it('gives queued changes strictly increasing times', async () => {
  await account.queueChanges({ changes: [registration] });

  const times = (await account.database.read(listPendingChanges)).map(({ occurred_at }) => occurred_at);
  expect(times).toEqual([...new Set(times)].sort());
});
