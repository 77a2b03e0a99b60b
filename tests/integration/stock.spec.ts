import { randomUUID } from 'node:crypto';

import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { getCountDraftKey } from '@/db/stock/count-drafts';
import { getTakeRefusals, mergeDuplicateTake, requeueLateCounts } from '@/db/stock/refused-counts';
import { listUnconfirmedCalls } from '@/db/stock/unconfirmed-calls';
import type { StockCall } from '@/domain/stock/stock-call';
import { buildCountInsert } from '@/domain/stock/stock-count';
import { sendStockCall } from '@/services/stock/send-stock-call';
import { signInDevice } from '@/tests/integration/support/devices';
import { createOrganisation, type TestOrganisation } from '@/tests/support/go-server';
import { createNodeServices } from '@/tests/support/node-services';
import type { TestDevice } from '@/tests/support/test-device';
import { createProblemResponse, loseNextResponse } from '@/tests/support/test-network';
import { TestStock } from '@/tests/support/test-stock';

let organisation: TestOrganisation;
let device: TestDevice;
let stock: TestStock;
let clockOffsetMs: number;

beforeAll(async () => {
  organisation = await createOrganisation();
});

async function arrangeStock(onHand: number): Promise<void> {
  stock = await TestStock.create(organisation.api.supervisor, onHand);
  clockOffsetMs = 0;
  const services = createNodeServices({ getCurrentTime: () => Date.now() + clockOffsetMs });
  device = await signInDevice(organisation, 'controller', services);
}

function saveCountDraft(takeId: string): Promise<void> {
  return device.account.database.write((transaction) =>
    saveLocalValue(transaction, 'drafts', getCountDraftKey(takeId), { quantityText: '4' }),
  );
}

function findCountDraft(takeId: string): Promise<unknown> {
  return device.account.database.read((reader) => findLocalValue(reader, 'drafts', getCountDraftKey(takeId)));
}

describe('a disbursement without a response', () => {
  let call: StockCall;
  const listOutcomes = async () =>
    (await device.account.database.read(listUnconfirmedCalls)).map(({ outcome }) => outcome);

  beforeEach(async () => {
    await arrangeStock(5);
    call = { kind: 'disburse', body: stock.buildDisbursement(2) };
  });

  async function sendWhileServerIsUnavailable(): Promise<void> {
    device.services.network.setInterceptor(async () => createProblemResponse(503, 'service_unavailable'));
    await sendStockCall(device.account, call);
    device.services.network.setInterceptor(null);
  }

  it('is still unknown after a restart', async () => {
    loseNextResponse(device.services.network, '/stock/disburse');
    await sendStockCall(device.account, call);

    await device.restart();

    expect(await listOutcomes()).toEqual(['unknown']);
  });

  it('is unknown before the next pull when the device clock lags', async () => {
    clockOffsetMs = -60_000;
    loseNextResponse(device.services.network, '/stock/disburse');

    await sendStockCall(device.account, call);

    expect(await listOutcomes()).toEqual(['unknown']);
  });

  it('is found by the next pull when it was applied', async () => {
    loseNextResponse(device.services.network, '/stock/disburse');
    await sendStockCall(device.account, call);
    await device.restart();

    await device.sync();

    expect(await listOutcomes()).toEqual(['applied']);
  });

  it('is applied once when the user tries again', async () => {
    loseNextResponse(device.services.network, '/stock/disburse');
    await sendStockCall(device.account, call);

    expect(await sendStockCall(device.account, call)).toBe(3);
    expect(await stock.pullChanges('disburse')).toEqual([-2]);
    expect(await listOutcomes()).toEqual([]);
  });

  it('is reported, and not resent, when it was not applied', async () => {
    await sendWhileServerIsUnavailable();
    await device.restart();

    await device.sync();

    expect(await listOutcomes()).toEqual(['not_applied']);
    expect(await stock.pullBalance()).toBe(5);
  });

  it('is forgotten once the server refuses it', async () => {
    await sendWhileServerIsUnavailable();
    await stock.disburse(4);

    await expect(sendStockCall(device.account, call)).rejects.toMatchObject({ problem: { available: 1 } });
    expect(await listOutcomes()).toEqual([]);
  });
});

describe('an offline count', () => {
  let takeId: string;

  beforeEach(async () => {
    await arrangeStock(20);
    takeId = await stock.openTake();
    await device.sync();
  });

  const queueCount = (countedQuantity: number) =>
    device.queueChanges(buildCountInsert(stock.buildCount(takeId, 20, countedQuantity)));

  it('gets the system quantity of the server when a colleague disbursed a minute before it', async () => {
    await stock.disburse(5);
    clockOffsetMs = 60_000;
    await queueCount(15);

    await device.sync();

    expect(await device.findRows('stock_counts', { take_id: takeId })).toMatchObject([
      { system_qty: 15, seen_qty: 20 },
    ]);
  });

  it('is not affected by stock that is issued before it syncs', async () => {
    await queueCount(17);
    await stock.disburse(5);
    await device.sync();

    await stock.submitTake(takeId);
    await stock.approveTake(takeId);

    expect(await stock.pullBalance()).toBe(12);
  });

  it('is refused with the reason, and kept, when the take is already submitted', async () => {
    await queueCount(17);
    await stock.submitTake(takeId);

    await device.sync();

    const { lateCounts } = await device.account.database.read((reader) => getTakeRefusals(reader, takeId));
    expect(lateCounts).toMatchObject([
      { payload: { counted_qty: 17 }, problem: { error_code: 'take_not_open' } },
    ]);
    expect(await device.findRows('stock_counts', { take_id: takeId })).toEqual([]);
  });

  it('can be sent after the take reopens', async () => {
    await queueCount(17);
    await stock.submitTake(takeId);
    await device.sync();
    await stock.rejectTake(takeId, 'A count is missing');

    await device.account.database.write((transaction) => requeueLateCounts(transaction, takeId));
    await device.sync();

    expect(await stock.pullCounts()).toMatchObject([{ counted_qty: 17 }]);
    expect(await device.listPendingChanges()).toEqual([]);
  });
});

it('deletes the count draft of a take that was approved', async () => {
  await arrangeStock(20);
  const takeId = await stock.openTake();
  await saveCountDraft(takeId);
  await stock.submitTake(takeId);
  await stock.approveTake(takeId);

  await device.sync();

  expect(await findCountDraft(takeId)).toBeNull();
});

describe('a take that a colleague started first', () => {
  let duplicate: { id: string; location_id: string };
  let takeId: string;

  beforeEach(async () => {
    await arrangeStock(20);
    duplicate = { id: randomUUID(), location_id: stock.storeId };
    await device.queueChanges(
      { type: 'stock_takes.insert', record_id: duplicate.id, payload: { location_id: stock.storeId } },
      buildCountInsert(stock.buildCount(duplicate.id, 20, 17)),
    );
    takeId = await stock.openTake();
    await device.sync();
  });

  async function mergeAndSync(): Promise<void> {
    const actor = organisation.api.controller.profile;
    await device.account.database.write((transaction) => mergeDuplicateTake(transaction, actor, duplicate));
    await device.sync();
  }

  it('receives the counts of the duplicate', async () => {
    await mergeAndSync();

    expect(await stock.pullCounts()).toMatchObject([{ take_id: takeId, counted_qty: 17 }]);
    expect(await device.findRows('stock_takes', { location_id: stock.storeId })).toMatchObject([
      { id: takeId },
    ]);
    expect(await device.listPendingChanges()).toEqual([]);
  });

  it('receives the count draft of the duplicate', async () => {
    await saveCountDraft(duplicate.id);

    await mergeAndSync();

    expect(await findCountDraft(takeId)).toEqual({ quantityText: '4' });
  });

  it('no longer blocks the duplicate once it has ended', async () => {
    await stock.submitTake(takeId);
    await stock.approveTake(takeId);
    await device.sync();

    await mergeAndSync();

    expect(await stock.pullCounts()).toMatchObject([{ take_id: duplicate.id, counted_qty: 17 }]);
  });
});
