import { dequal } from 'dequal/lite';
import { validate as isUuid } from 'uuid';

import { isOwnPreferenceChange } from '@/domain/admin/organisation-handlers';
import { splitChangeType, type Change } from '@/domain/changes/change';
import { getChangeHandler, validatePermission } from '@/domain/changes/change-handlers';
import { pickEditableValues } from '@/domain/changes/editable-values';
import { RuleError } from '@/domain/changes/rule-error';
import { LIMITS } from '@/domain/limits';
import type { Asset, Problem, Schemas } from '@/domain/rows';
import { isRunSubmission } from '@/domain/verification/apply-run-changes';

import type { Caller } from '../accounts';
import { redirectChange } from '../redirect-change';
import { createProblemResponse, type Routes } from '../route';
import { refreshCount } from '../stock-ledger';
import { getAccess } from '../visibility';

function decodeChange({ table, op, ...change }: Schemas['Change']): Change {
  if (!isUuid(change.id) || !isUuid(change.record_id)) throw new RuleError('invalid_value', { field: 'id' });
  const occurredAt = Math.min(Date.now(), change.occurred_at ? Date.parse(change.occurred_at) : Infinity);
  return {
    base_version: null,
    base_values: null,
    payload: {},
    ...change,
    type: `${table}.${op}`,
    occurred_at: new Date(occurredAt).toISOString(),
  } as Change;
}

function validateBaseVersion(caller: Caller, change: Change): void {
  const { actor, store } = caller;
  const { table, op } = splitChangeType(change.type);
  const entry = store.findEntry(table, change.record_id);
  if (op === 'insert' || !entry || !('version' in entry.row) || isOwnPreferenceChange(change, actor)) return;
  if (isRunSubmission(change)) return;
  // A conflict would show the row to someone who may not see it.
  if (getAccess(caller, entry) !== 'current') return;
  if (entry.row.version <= (change.base_version ?? Infinity)) return;
  if (dequal(change.base_values, pickEditableValues(table, entry.row))) return;
  // Two counters who both submit a take agree.
  if (table === 'stock_takes' && dequal(change.payload, pickEditableValues(table, entry.row))) return;
  throw new RuleError('edit_conflict', { current_row: entry.row, ...entry.editedBy });
}

function applyChange(caller: Caller, pushedChange: Change): Promise<void> {
  const { actor, store } = caller;
  return store.write(actor, pushedChange.occurred_at, async (rows) => {
    if (store.appliedChangeIds.has(pushedChange.id)) return;
    const change = redirectChange(store, pushedChange);
    validatePermission(change, actor);
    const handler = getChangeHandler(change.type);
    // A cancelled task is a conflict for the assignee who finished it offline, before it is a broken rule.
    if (change.type === 'tasks.update') validateBaseVersion(caller, change);
    await handler.validate(rows, change, actor);
    if (change.type === 'task_notes.insert' && !store.findEntry('tasks', change.payload.task_id)) {
      throw new RuleError('unknown_reference', { field: 'task_id' });
    }
    validateBaseVersion(caller, change);
    await handler.apply(rows, change, actor);
    if (change.type === 'stock_counts.insert') await refreshCount(rows, change.record_id);
    store.appliedChangeIds.add(change.id);
  });
}

function getRefusalOverrides({ store }: Caller, { errorCode, details }: RuleError): Partial<Problem> {
  if (errorCode === 'not_found') return { status: 422 };
  if (errorCode !== 'custody_conflict') return {};
  return store.findEntry('movements', (details.current_row as Asset).custody_movement_id)?.editedBy ?? {};
}

export const PUSH_ROUTES: Routes = {
  'POST /changes': async ({ readJson, requireCaller }) => {
    const caller = await requireCaller();
    const { changes } = await readJson<Schemas['PushRequest']>();
    if (changes.length > LIMITS.changesPerRequest) {
      throw new RuleError('request_too_large', { limit: LIMITS.changesPerRequest });
    }
    const applied_ids: string[] = [];
    for (const change of changes) {
      try {
        await applyChange(caller, decodeChange(change));
        applied_ids.push(change.id);
      } catch (error) {
        // The handlers trust their payload types, so any other error comes from a malformed payload.
        const refusal =
          error instanceof RuleError ? error : new RuleError('invalid_value', { detail: String(error) });
        return createProblemResponse(refusal, {
          applied_ids,
          change_id: change.id,
          ...getRefusalOverrides(caller, refusal),
        });
      }
    }
    return Response.json({ applied_ids });
  },
};
