import { getCodeKey, normaliseCode } from '@/domain/assets/normalise-code';
import type { ChangeHandlers, RowReader } from '@/domain/changes/change-handler';
import { insertRow, updateRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateName, validateNewRecord, validateReference } from '@/domain/changes/validation';
import { LIMITS } from '@/domain/limits';
import type { Schemas, StockTake } from '@/domain/rows';
import { validateQuantity } from '@/domain/stock/quantity';
import { getCountId } from '@/domain/stock/stock-count';

async function validateItemFields(
  rows: RowReader,
  itemId: string,
  { code, name, unit, reorder_level = 0 }: Schemas['StockItemUpdate'],
): Promise<void> {
  validateName('code', code && normaliseCode(code), LIMITS.codeLength);
  validateName('name', name);
  validateName('unit', unit);
  validateQuantity('reorder_level', reorder_level, { isZeroAllowed: true });
  if (code === undefined) return;
  const matches = await rows.findRows('stock_items', { code_key: getCodeKey(code) });
  if (matches.some(({ id }) => id !== itemId)) throw new RuleError('duplicate_code', { field: 'code' });
}

function getCodeColumns(code: string): { code: string; code_key: string } {
  return { code: normaliseCode(code), code_key: getCodeKey(code) };
}

/** A store has at most one take that is open or submitted. */
export async function findActiveTakes(rows: RowReader, locationId: string): Promise<StockTake[]> {
  return rows.findRows('stock_takes', { location_id: locationId, status: ['open', 'submitted'] });
}

export const STOCK_HANDLERS = {
  'stock_items.insert': {
    getPermission: () => 'manageStock',
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'stock_items', record_id);
      await validateItemFields(rows, record_id, payload);
    },
    apply: (rows, { record_id, payload }) =>
      insertRow(rows, 'stock_items', {
        id: record_id,
        ...getCodeColumns(payload.code),
        name: payload.name,
        unit: payload.unit,
        reorder_level: payload.reorder_level ?? 0,
        version: 1,
      }),
  },

  'stock_items.update': {
    getPermission: () => 'manageStock',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'stock_items', record_id);
      await validateItemFields(rows, record_id, payload);
    },
    apply: (rows, { record_id, payload }) =>
      updateRow(rows, 'stock_items', record_id, {
        ...payload,
        ...(payload.code === undefined ? {} : getCodeColumns(payload.code)),
      }),
  },

  'stock_takes.insert': {
    getPermission: () => 'manageStock',
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'stock_takes', record_id);
      await validateReference(rows, 'locations', payload.location_id);
      const activeTakes = await findActiveTakes(rows, payload.location_id);
      if (activeTakes.length > 0) throw new RuleError('take_already_open');
    },
    apply: (rows, { record_id, payload, occurred_at }, actor) =>
      insertRow(rows, 'stock_takes', {
        id: record_id,
        location_id: payload.location_id,
        status: 'open',
        rejection_reason: null,
        created_by: actor.id,
        created_at: occurred_at,
        submitted_at: null,
        approved_at: null,
        version: 1,
      }),
  },

  // A change submits an open take, or cancels it with the status `rejected`. A supervisor's decision is an online call.
  'stock_takes.update': {
    getPermission: () => 'manageStock',
    async validate(rows, { record_id, payload: { status } }) {
      const take = await requireRow(rows, 'stock_takes', record_id);
      if (status === undefined || status === take.status) return;
      if (status !== 'submitted' && status !== 'rejected') throw new RuleError('invalid_status_transition');
      if (take.status !== 'open') throw new RuleError('take_not_open');
    },
    async apply(rows, { record_id, payload: { status }, occurred_at }) {
      const take = await rows.findRow('stock_takes', record_id);
      if (take?.status !== 'open' || status === undefined || status === 'open') return;
      const submitted_at = status === 'submitted' ? occurred_at : null;
      await rows.putRows('stock_takes', [{ ...take, status, submitted_at, rejection_reason: null }]);
    },
  },

  'stock_counts.insert': {
    getPermission: () => 'manageStock',
    getSubjectId: ({ payload }) => payload.take_id,
    async validate(rows, { payload }) {
      validateQuantity('counted_qty', payload.counted_qty, { isZeroAllowed: true });
      validateQuantity('system_qty', payload.system_qty, { isZeroAllowed: true });
      await validateReference(rows, 'stock_items', payload.item_id);
      const take = await rows.findRow('stock_takes', payload.take_id);
      if (take === null) throw new RuleError('unknown_reference');
      if (take.status !== 'open') throw new RuleError('take_not_open');
    },
    async apply(rows, { payload, occurred_at }, actor) {
      const id = getCountId(payload.take_id, payload.item_id);
      const take = await rows.findRow('stock_takes', payload.take_id);
      const existingCount = await rows.findRow('stock_counts', id);
      // A stored count with the same time is the server's copy of this one, which has the true system_qty.
      if (take?.status !== 'open' || (existingCount !== null && existingCount.at >= occurred_at)) return;
      await rows.putRows('stock_counts', [
        { id, ...payload, seen_qty: payload.system_qty, counted_by: actor.id, at: occurred_at },
      ]);
    },
  },
} satisfies ChangeHandlers;
