import { v5 as createUuidV5 } from 'uuid';

import type { ChangeInput } from '@/domain/changes/change';
import type { Schemas, StockCount } from '@/domain/rows';
import { subtractQuantity } from '@/domain/stock/quantity';

/** Every device derives the same id, so a take has one count of an item. */
export function getCountId(takeId: string, itemId: string): string {
  return createUuidV5(itemId, takeId);
}

export function buildCountInsert(payload: Schemas['StockCountInsert']): ChangeInput<'stock_counts.insert'> {
  return { type: 'stock_counts.insert', record_id: getCountId(payload.take_id, payload.item_id), payload };
}

export function getVariance(count: Pick<StockCount, 'counted_qty' | 'system_qty'>): number {
  return subtractQuantity(count.counted_qty, count.system_qty);
}
