import { randomUUID } from 'node:crypto';

import { getCountId } from '@/domain/stock/stock-count';
import { buildLocationInsert } from '@/tests/support/build-changes';

import type { SimulatedDevice } from '../simulated-device';
import { createName, defineChangeAction, type SimulatedAction } from './action';

const STORE = "kind = 'store'";

function pickQuantity({ random }: SimulatedDevice): number {
  return (1 + random.nextInteger(200)) / 10;
}

/** The user taps "Try again" once after any failure, which repeats the id. */
function sendWithRetry(send: () => Promise<unknown>): Promise<unknown> {
  return send().catch(send);
}

async function postTransaction(device: SimulatedDevice): Promise<unknown> {
  const { api } = device.app.account;
  const item = await device.pickRow('stock_items');
  const store = await device.pickRow('locations', STORE);
  if (item === undefined || store === undefined) return undefined;
  const balance = await device.pickRow('stock_balances');
  const transaction = await device.pickRow('stock_transactions');
  const common = { id: randomUUID(), qty: pickQuantity(device), reason: 'Simulation' };
  const item_id = balance?.item_id ?? item.id;
  const location_id = balance?.location_id ?? store.id;
  return sendWithRetry(
    device.random.pickItem<() => Promise<unknown>>([
      () => api.POST('/stock/receive', { body: { ...common, item_id: item.id, location_id: store.id } }),
      () => api.POST('/stock/disburse', { body: { ...common, item_id, location_id, recipient: 'Roads' } }),
      () =>
        api.POST('/stock/transfer', {
          body: { ...common, item_id, from_location_id: location_id, to_location_id: store.id },
        }),
      () =>
        api.POST('/stock/reverse', { body: { id: common.id, transaction_id: transaction?.id ?? common.id } }),
    ]),
  );
}

async function reviewTake(device: SimulatedDevice): Promise<unknown> {
  const { api } = device.app.account;
  const take = await device.pickRow('stock_takes', "status = 'submitted'");
  if (take === undefined) return undefined;
  const params = { path: { id: take.id } };
  return device.random.nextBoolean(0.7)
    ? sendWithRetry(() => api.POST('/stock-takes/{id}/approve', { params }))
    : api.POST('/stock-takes/{id}/reject', { params, body: { reason: 'Recount' } });
}

export const STOCK_ACTIONS: readonly SimulatedAction[] = [
  { weight: 8, perform: postTransaction },
  { weight: 2, perform: reviewTake },
  defineChangeAction(2, async (device) => {
    const item = await device.pickRow('stock_items');
    if (item && device.random.nextBoolean(0.5))
      return { type: 'stock_items.update', record_id: item.id, payload: { name: createName() } };
    return {
      type: 'stock_items.insert',
      record_id: randomUUID(),
      payload: { code: createName(), name: createName(), unit: 'each' },
    };
  }),
  defineChangeAction(2, async (device) => {
    const store = await device.pickRow('locations', STORE);
    if (store === undefined || device.random.nextBoolean(0.2))
      return buildLocationInsert(createName(), { kind: 'store' });
    return { type: 'stock_takes.insert', record_id: randomUUID(), payload: { location_id: store.id } };
  }),
  defineChangeAction(6, async (device) => {
    const take = await device.pickRow('stock_takes', "status = 'open'");
    const item = await device.pickRow('stock_items');
    if (take === undefined || item === undefined) return undefined;
    if (device.random.nextBoolean(0.25))
      return { type: 'stock_takes.update', record_id: take.id, payload: { status: 'submitted' } };
    return {
      type: 'stock_counts.insert',
      record_id: getCountId(take.id, item.id),
      payload: { take_id: take.id, item_id: item.id, system_qty: 0, counted_qty: pickQuantity(device) },
    };
  }),
];
