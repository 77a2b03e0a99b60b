import { randomUUID } from 'node:crypto';

import type { ApiSession } from '@/dev/demo/api-session';
import { describeContract } from '@/tests/contract/support/describe-contract';
import { pushRefused } from '@/tests/contract/support/register';
import { TestStock } from '@/tests/support/test-stock';

describeContract('stock', (createOrganisation) => {
  let officer: ApiSession;
  let supervisor: ApiSession;
  let stock: TestStock;

  beforeAll(async () => {
    ({ officer, supervisor } = (await createOrganisation()).api);
  });

  beforeEach(async () => {
    stock = await TestStock.create(supervisor, 20);
  });

  const postReversal = (transaction_id: string) =>
    supervisor.client.POST('/stock/reverse', { body: { id: randomUUID(), transaction_id } });

  async function submitAndApprove(takeId: string): ReturnType<TestStock['approveTake']> {
    await stock.submitTake(takeId);
    return stock.approveTake(takeId);
  }

  it('applies a repeated disbursement once', async () => {
    const body = stock.buildDisbursement(2);
    await officer.client.POST('/stock/disburse', { body });

    expect((await officer.client.POST('/stock/disburse', { body })).data).toEqual({ quantity: 18 });
  });

  it('answers a shortage with 409 and the available quantity', async () => {
    const { error } = await officer.client.POST('/stock/disburse', { body: stock.buildDisbursement(21) });

    expect(error).toMatchObject({ status: 409, error_code: 'insufficient_stock', available: 20 });
  });

  it.each([0, -1, 0.0001, 1e12])('refuses the quantity %d', async (qty) => {
    const { error } = await officer.client.POST('/stock/disburse', { body: stock.buildDisbursement(qty) });

    expect(error).toMatchObject({ status: 422, error_code: 'invalid_quantity' });
  });

  it('refuses a receipt by an officer', async () => {
    const { error } = await officer.client.POST('/stock/receive', { body: stock.buildDisbursement(1) });

    expect(error?.status).toBe(403);
  });

  it('reverses a transfer in both stores', async () => {
    const to_location_id = await supervisor.insertRow('locations', { name: 'Annex', kind: 'store' });
    const body = {
      id: randomUUID(),
      item_id: stock.itemId,
      from_location_id: stock.storeId,
      to_location_id,
      qty: 5,
    };
    await supervisor.client.POST('/stock/transfer', { body });

    await postReversal(body.id);

    expect([await stock.pullBalance(), await stock.pullBalance(to_location_id)]).toEqual([20, 0]);
  });

  it('refuses a reversal after a later count was approved', async () => {
    const transactionId = await stock.disburse(5);
    await submitAndApprove(await stock.countInNewTake(15, 20));

    expect((await postReversal(transactionId)).error?.error_code).toBe('not_reversible');
  });

  it('balance 20, count 17, disburse 5, approve: variance −3, balance 12', async () => {
    const takeId = await stock.countInNewTake(20, 17);
    await stock.disburse(5);
    await submitAndApprove(takeId);

    expect(await stock.pullChanges('adjustment')).toEqual([-3]);
    expect(await stock.pullBalance()).toBe(12);
  });

  it('device saw 20, a colleague disburses 5, count 15, approve: variance 0, balance 15', async () => {
    await stock.disburse(5);
    await submitAndApprove(await stock.countInNewTake(20, 15));

    expect(await stock.pullCounts()).toMatchObject([{ system_qty: 15, seen_qty: 20, counted_qty: 15 }]);
    expect(await stock.pullBalance()).toBe(15);
  });

  it('balance 20, count 17, disburse 19, approve: refused, recount requested', async () => {
    const takeId = await stock.countInNewTake(20, 17);
    await stock.disburse(19);

    expect(await submitAndApprove(takeId)).toMatchObject({
      status: 409,
      error_code: 'recount_required',
      item_ids: [stock.itemId],
    });
  });

  it('balance 20, disburse 5 by mistake, count 20, reverse, approve: variance 0, balance 20', async () => {
    const transactionId = await stock.disburse(5);
    const takeId = await stock.countInNewTake(15, 20);
    await postReversal(transactionId);
    await submitAndApprove(takeId);

    expect(await stock.pullCounts()).toMatchObject([{ system_qty: 20, counted_qty: 20 }]);
    expect(await stock.pullBalance()).toBe(20);
  });

  it('writes one set of adjustments for two approvals at once', async () => {
    const takeId = await stock.countInNewTake(20, 17);
    await stock.submitTake(takeId);

    expect(await Promise.all([stock.approveTake(takeId), stock.approveTake(takeId)])).toEqual([
      undefined,
      undefined,
    ]);
    expect(await stock.pullChanges('adjustment')).toEqual([-3]);
  });

  it('accepts a second submission of a take', async () => {
    const takeId = await stock.openTake();
    await stock.submitTake(takeId);

    await expect(stock.submitTake(takeId)).resolves.toBeUndefined();
  });

  it('reopens a rejected take with the reason', async () => {
    const takeId = await stock.openTake();
    await stock.submitTake(takeId);
    await stock.rejectTake(takeId, 'Shelf B');

    expect(await officer.pullRows('stock_takes')).toContainEqual(
      expect.objectContaining({ id: takeId, status: 'open', rejection_reason: 'Shelf B' }),
    );
  });

  it('refuses a second take of a store', async () => {
    await stock.openTake();
    const payload = { location_id: stock.storeId };

    const problem = await pushRefused(supervisor, {
      table: 'stock_takes',
      op: 'insert',
      record_id: randomUUID(),
      payload,
    });

    expect(problem).toMatchObject({ status: 422, error_code: 'take_already_open' });
  });
});
