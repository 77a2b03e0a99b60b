import { randomUUID } from 'node:crypto';

import { requireData, type ApiSession } from '@/dev/demo/api-session';
import type { Schemas } from '@/domain/rows';
import { getCountId } from '@/domain/stock/stock-count';

/** One item in one store, arranged and read through the public API. */
export class TestStock {
  private constructor(
    private readonly api: ApiSession,
    readonly itemId: string,
    readonly storeId: string,
  ) {}

  /** Creates "Depot store" with `onHand` of "Shaft seal". `api` is a controller's or a supervisor's. */
  static async create(api: ApiSession, onHand: number, code = `S-${randomUUID()}`): Promise<TestStock> {
    const item_id = await api.insertRow('stock_items', { code, name: 'Shaft seal', unit: 'each' });
    const location_id = await api.insertRow('locations', { name: 'Depot store', kind: 'store' });
    const body = { id: randomUUID(), item_id, location_id, qty: onHand, reason: 'DN-1' };
    await requireData(api.client.POST('/stock/receive', { body }));
    return new TestStock(api, item_id, location_id);
  }

  buildDisbursement(qty: number): Schemas['DisburseRequest'] & { id: string } {
    return {
      id: randomUUID(),
      item_id: this.itemId,
      location_id: this.storeId,
      qty,
      recipient: 'Priya Nair',
      reason: 'Repair',
    };
  }

  /** Resolves to the id of the transaction. */
  async disburse(qty: number): Promise<string> {
    const body = this.buildDisbursement(qty);
    await requireData(this.api.client.POST('/stock/disburse', { body }));
    return body.id;
  }

  openTake(): Promise<string> {
    return this.api.insertRow('stock_takes', { location_id: this.storeId });
  }

  buildCount(takeId: string, seenQuantity: number, countedQuantity: number): Schemas['StockCountInsert'] {
    return { take_id: takeId, item_id: this.itemId, system_qty: seenQuantity, counted_qty: countedQuantity };
  }

  /** Resolves to the id of the take. */
  async countInNewTake(seenQuantity: number, countedQuantity: number): Promise<string> {
    const takeId = await this.openTake();
    const payload = this.buildCount(takeId, seenQuantity, countedQuantity);
    await this.api.pushChanges([
      { table: 'stock_counts', op: 'insert', record_id: getCountId(takeId, this.itemId), payload },
    ]);
    return takeId;
  }

  submitTake(takeId: string): Promise<void> {
    const base = { base_version: 1, base_values: { status: 'open' } };
    return this.api.pushChanges([
      { table: 'stock_takes', op: 'update', record_id: takeId, ...base, payload: { status: 'submitted' } },
    ]);
  }

  /** Resolves to the problem when the server refuses. */
  async approveTake(takeId: string): Promise<Schemas['Problem'] | undefined> {
    return (await this.api.client.POST('/stock-takes/{id}/approve', { params: { path: { id: takeId } } }))
      .error;
  }

  async rejectTake(takeId: string, reason: string): Promise<void> {
    await requireData(
      this.api.client.POST('/stock-takes/{id}/reject', {
        params: { path: { id: takeId } },
        body: { reason },
      }),
    );
  }

  async pullBalance(storeId = this.storeId): Promise<number | undefined> {
    const balances = await this.api.pullRows('stock_balances');
    return balances.find(({ item_id, location_id }) => item_id === this.itemId && location_id === storeId)
      ?.quantity;
  }

  /** The `qty_change` of each of the item's transactions of `kind`. */
  async pullChanges(kind: Schemas['StockTransactionKind']): Promise<number[]> {
    const transactions = await this.api.pullRows('stock_transactions');
    return transactions
      .filter((row) => row.item_id === this.itemId && row.kind === kind)
      .map(({ qty_change }) => qty_change);
  }

  async pullCounts(): Promise<Schemas['StockCount'][]> {
    return (await this.api.pullRows('stock_counts')).filter(({ item_id }) => item_id === this.itemId);
  }
}
