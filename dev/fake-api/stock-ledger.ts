import { randomUUID } from 'node:crypto';

import { v5 as createUuidV5 } from 'uuid';

import type { RowReader, RowStore } from '@/domain/changes/change-handler';
import { getLaterTimestamp } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateReference } from '@/domain/changes/validation';
import type { StockCount, StockTake, StockTransaction } from '@/domain/rows';
import { sumQuantities } from '@/domain/stock/quantity';
import { getCountId, getVariance } from '@/domain/stock/stock-count';
import { findActiveTakes } from '@/domain/stock/stock-handlers';

type BalanceKey = Pick<StockTransaction, 'item_id' | 'location_id'>;
type NewEntry = BalanceKey &
  Pick<StockTransaction, 'id' | 'kind' | 'qty_change' | 'by_user_id'> &
  Partial<StockTransaction>;

const ENTRY_DEFAULTS = {
  recipient: '',
  reason: '',
  task_id: null,
  take_id: null,
  other_location_id: null,
  reversed_transaction_id: null,
};

const getBalanceId = ({ item_id, location_id }: BalanceKey): string => createUuidV5(item_id, location_id);

/** The id of the incoming row of a transfer. */
export const getCounterpartId = (outgoingId: string): string => createUuidV5('incoming', outgoingId);

export async function getBalance(rows: RowReader, key: BalanceKey): Promise<number> {
  return (await rows.findRow('stock_balances', getBalanceId(key)))?.quantity ?? 0;
}

/** A reversal takes effect at its original's time, and an adjustment at its count's. */
async function getEffectiveTime(rows: RowReader, entry: StockTransaction): Promise<string> {
  if (entry.reversed_transaction_id)
    return (await requireRow(rows, 'stock_transactions', entry.reversed_transaction_id)).at;
  if (entry.take_id)
    return (await requireRow(rows, 'stock_counts', getCountId(entry.take_id, entry.item_id))).at;
  return entry.at;
}

async function hasApprovedCountSince(
  rows: RowReader,
  { item_id, location_id }: BalanceKey,
  since: string,
): Promise<boolean> {
  const takes = await rows.findRows('stock_takes', { location_id, status: 'approved' });
  const counts = await rows.findRows('stock_counts', { item_id, take_id: takes.map(({ id }) => id) });
  return counts.some(({ at }) => at >= since);
}

/** Sets the `system_qty` of the count with `countId`, if there is one, to the ledger's balance at its time. */
export async function refreshCount(rows: RowStore, countId: string): Promise<void> {
  const count = await rows.findRow('stock_counts', countId);
  if (count === null) return;
  const { location_id } = await requireRow(rows, 'stock_takes', count.take_id);
  const earlierChanges: number[] = [];
  for (const entry of await rows.findRows('stock_transactions', { item_id: count.item_id, location_id })) {
    if ((await getEffectiveTime(rows, entry)) <= count.at) earlierChanges.push(entry.qty_change);
  }
  await rows.putRows('stock_counts', [{ ...count, system_qty: sumQuantities(earlierChanges) }]);
}

export async function appendEntry(rows: RowStore, entry: NewEntry): Promise<void> {
  const { item_id, location_id } = entry;
  await validateReference(rows, 'stock_items', item_id);
  await validateReference(rows, 'locations', location_id);
  const available = await getBalance(rows, entry);
  const quantity = sumQuantities([available, entry.qty_change]);
  if (quantity < 0) throw new RuleError('insufficient_stock', { available });

  // A new row follows every stored count, even one of the same millisecond.
  const at = (await rows.findRows('stock_counts', { item_id }))
    .map((count) => new Date(Date.parse(count.at) + 1).toISOString())
    .reduce(getLaterTimestamp, new Date().toISOString());
  await rows.putRows('stock_transactions', [{ ...ENTRY_DEFAULTS, ...entry, at }]);
  await rows.putRows('stock_balances', [{ id: getBalanceId(entry), item_id, location_id, quantity }]);
}

async function reverseRow(
  rows: RowStore,
  original: StockTransaction,
  values: Pick<StockTransaction, 'id' | 'reason' | 'by_user_id'>,
): Promise<void> {
  const reversals = await rows.findRows('stock_transactions', { reversed_transaction_id: original.id });
  const isSettled = await hasApprovedCountSince(rows, original, await getEffectiveTime(rows, original));
  if (original.kind === 'reversal' || reversals.length > 0 || isSettled)
    throw new RuleError('not_reversible');
  await appendEntry(rows, {
    ...original,
    ...values,
    kind: 'reversal',
    qty_change: -original.qty_change,
    reversed_transaction_id: original.id,
  });
  for (const take of await findActiveTakes(rows, original.location_id)) {
    await refreshCount(rows, getCountId(take.id, original.item_id));
  }
}

/** Reverses both rows of a transfer. */
export async function appendReversal(
  rows: RowStore,
  transactionId: string,
  values: Pick<StockTransaction, 'id' | 'reason' | 'by_user_id'>,
): Promise<void> {
  const original = await rows.findRow('stock_transactions', transactionId);
  if (original === null) throw new RuleError('unknown_reference');
  await reverseRow(rows, original, values);
  const counterpart = (await rows.findRows('stock_transactions', { kind: 'transfer' })).find(
    ({ id }) => id === getCounterpartId(original.id) || getCounterpartId(id) === original.id,
  );
  if (counterpart) await reverseRow(rows, counterpart, { ...values, id: randomUUID() });
}

export async function appendAdjustments(rows: RowStore, take: StockTake, userId: string): Promise<void> {
  const shortCounts: StockCount[] = [];
  for (const count of await rows.findRows('stock_counts', { take_id: take.id })) {
    const key = { item_id: count.item_id, location_id: take.location_id };
    const qty_change = getVariance(count);
    if (qty_change === 0 || (await hasApprovedCountSince(rows, key, count.at))) continue;
    if ((await getBalance(rows, key)) < -qty_change) shortCounts.push(count);
    else
      await appendEntry(rows, {
        ...key,
        id: randomUUID(),
        kind: 'adjustment',
        take_id: take.id,
        qty_change,
        by_user_id: userId,
      });
  }
  if (shortCounts.length > 0)
    throw new RuleError('recount_required', { item_ids: shortCounts.map(({ item_id }) => item_id) });
}
