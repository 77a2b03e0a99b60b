import { randomUUID } from 'node:crypto';

import type { RowStore } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateName, validateReference } from '@/domain/changes/validation';
import type { Permission } from '@/domain/has-permission';
import { LIMITS } from '@/domain/limits';
import type { Schemas, StockTake } from '@/domain/rows';
import { validateQuantity } from '@/domain/stock/quantity';

import type { RouteContext, Routes } from '../route';
import {
  appendAdjustments,
  appendEntry,
  appendReversal,
  getBalance,
  getCounterpartId,
} from '../stock-ledger';

/** A route whose `apply` runs once per id, and appends a transaction with that id. */
function createLedgerRoute<Body extends { id?: string; qty?: number }>(
  permission: Permission | undefined,
  apply: (rows: RowStore, body: Body, author: { id: string; by_user_id: string }) => Promise<void>,
): Routes[string] {
  return async ({ readJson, requireCaller }) => {
    const { actor, store } = await requireCaller(permission);
    const body = await readJson<Body>();
    const id = body.id ?? randomUUID();
    if (body.qty !== undefined) validateQuantity('qty', body.qty);
    return store.write(actor, new Date().toISOString(), async (rows) => {
      if ((await rows.findRow('stock_transactions', id)) === null)
        await apply(rows, body, { id, by_user_id: actor.id });
      return Response.json({
        quantity: await getBalance(rows, await requireRow(rows, 'stock_transactions', id)),
      });
    });
  };
}

/** `decide` resolves to the take as it should be stored. */
async function decideTake(
  { id, requireCaller }: RouteContext,
  decide: (rows: RowStore, take: StockTake, userId: string) => Promise<StockTake>,
): Promise<Response> {
  const { actor, store } = await requireCaller('approveTakes');
  return store.write(actor, new Date().toISOString(), async (rows) => {
    await rows.putRows('stock_takes', [
      await decide(rows, await requireRow(rows, 'stock_takes', id), actor.id),
    ]);
    return Response.json(await rows.findRow('stock_takes', id));
  });
}

export const STOCK_ROUTES: Routes = {
  'POST /stock/disburse': createLedgerRoute<Schemas['DisburseRequest']>(
    undefined,
    async (rows, { qty, ...body }, author) => {
      validateName('recipient', body.recipient);
      await validateReference(rows, 'tasks', body.task_id);
      await appendEntry(rows, { ...body, ...author, kind: 'disburse', qty_change: -qty });
    },
  ),

  'POST /stock/receive': createLedgerRoute<Schemas['ReceiveRequest']>(
    'manageStock',
    (rows, { qty, ...body }, author) =>
      appendEntry(rows, { ...body, ...author, kind: 'receipt', qty_change: qty }),
  ),

  'POST /stock/transfer': createLedgerRoute<Schemas['TransferRequest']>(
    'manageStock',
    async (rows, body, author) => {
      const { from_location_id, to_location_id, item_id, qty, reason = '' } = body;
      if (from_location_id === to_location_id)
        throw new RuleError('invalid_value', { field: 'to_location_id' });
      const entry = { ...author, kind: 'transfer', item_id, reason } as const;
      await appendEntry(rows, {
        ...entry,
        location_id: from_location_id,
        other_location_id: to_location_id,
        qty_change: -qty,
      });
      await appendEntry(rows, {
        ...entry,
        id: getCounterpartId(author.id),
        location_id: to_location_id,
        other_location_id: from_location_id,
        qty_change: qty,
      });
    },
  ),

  'POST /stock/reverse': createLedgerRoute<Schemas['ReverseRequest']>(
    'manageStock',
    (rows, { transaction_id, reason = '' }, author) =>
      appendReversal(rows, transaction_id, { ...author, reason }),
  ),

  'POST /stock-takes/{id}/approve': (context) =>
    decideTake(context, async (rows, take, userId) => {
      if (take.status === 'approved') return take;
      if (take.status !== 'submitted') throw new RuleError('take_not_submitted');
      await appendAdjustments(rows, take, userId);
      return { ...take, status: 'approved', approved_at: new Date().toISOString() };
    }),

  'POST /stock-takes/{id}/reject': async (context) => {
    const { reason } = await context.readJson<Schemas['RejectTakeRequest']>();
    validateName('reason', reason, LIMITS.noteLength);
    return decideTake(context, async (_rows, take) => {
      if (take.status === 'open' && take.rejection_reason === reason) return take;
      if (take.status !== 'submitted') throw new RuleError('take_not_submitted');
      return { ...take, status: 'open', rejection_reason: reason, submitted_at: null };
    });
  },
};
