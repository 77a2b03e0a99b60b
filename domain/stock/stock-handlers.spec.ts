import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '@/domain/changes/change';
import type { Role } from '@/domain/rows';
import { buildLocationInsert } from '@/tests/support/build-changes';
import { openOfflineAccount } from '@/tests/support/offline-account';

async function queueChanges(role: Role, ...changes: ChangeInput[]): Promise<void> {
  const account = await openOfflineAccount(role);
  await account.queueChanges({ changes }).finally(account.close);
}

function buildItemInsert(code: string, reorder_level = 0): ChangeInput {
  return {
    type: 'stock_items.insert',
    record_id: randomUUID(),
    payload: { code, name: 'Shaft seal', unit: 'each', reorder_level },
  };
}

function buildTakeInsert(location_id: string): ChangeInput {
  return { type: 'stock_takes.insert', record_id: randomUUID(), payload: { location_id } };
}

const store = buildLocationInsert('Depot store', { kind: 'store' });

it('refuses an item from an officer', async () => {
  await expect(queueChanges('officer', buildItemInsert('S-1'))).rejects.toMatchObject({
    errorCode: 'forbidden',
  });
});

it('refuses the code of another item in another case', async () => {
  await expect(
    queueChanges('controller', buildItemInsert('S-1'), buildItemInsert(' s-1')),
  ).rejects.toMatchObject({ errorCode: 'duplicate_code' });
});

it('refuses a negative reorder level', async () => {
  await expect(queueChanges('controller', buildItemInsert('S-1', -1))).rejects.toMatchObject({
    errorCode: 'invalid_quantity',
  });
});

it('refuses a second take of a store', async () => {
  const takes = [buildTakeInsert(store.record_id), buildTakeInsert(store.record_id)];

  await expect(queueChanges('controller', store, ...takes)).rejects.toMatchObject({
    errorCode: 'take_already_open',
  });
});

it('accepts a new take after a cancelled one', async () => {
  const take = buildTakeInsert(store.record_id);
  const cancellation: ChangeInput = {
    type: 'stock_takes.update',
    record_id: take.record_id,
    payload: { status: 'rejected' },
  };

  await expect(
    queueChanges('controller', store, take, cancellation, buildTakeInsert(store.record_id)),
  ).resolves.toBeUndefined();
});

it('refuses approval by a change', async () => {
  const take = buildTakeInsert(store.record_id);
  const approval: ChangeInput = {
    type: 'stock_takes.update',
    record_id: take.record_id,
    payload: { status: 'approved' },
  };

  await expect(queueChanges('supervisor', store, take, approval)).rejects.toMatchObject({
    errorCode: 'invalid_status_transition',
  });
});
