import type { Transaction } from '@/db/database';
import { withLocalRowStore } from '@/db/sync/local-row-store';
import { insertPendingChanges, type NewPendingChange } from '@/db/sync/pending-changes';
import { splitChangeType, type Change, type ChangeInput } from '@/domain/changes/change';
import type { Actor, RowReader } from '@/domain/changes/change-handler';
import { getChangeHandler, validatePermission } from '@/domain/changes/change-handlers';
import { pickEditableValues } from '@/domain/changes/editable-values';

export type QueueContext = {
  actor: Actor;
  /** Milliseconds since the epoch, by the server's clock. */
  currentTime: number;
  createUuid(): string;
};

async function getBase(
  rows: RowReader,
  input: ChangeInput,
): Promise<Pick<Change, 'base_version' | 'base_values'>> {
  const { table, op } = splitChangeType(input.type);
  const row = op === 'insert' ? null : (input.base_row ?? (await rows.findRow(table, input.record_id)));
  if (row === null || !('version' in row)) return { base_version: null, base_values: null };
  return { base_version: row.version, base_values: pickEditableValues(table, row) };
}

/** Queued changes have strictly increasing times, so the history keeps their order when the clock steps back. */
async function getFirstTime(transaction: Transaction, currentTime: number): Promise<number> {
  const last = await transaction.selectRow<{ occurred_at: string; state: string }>(
    'SELECT occurred_at, state FROM pending_changes ORDER BY sequence DESC LIMIT 1',
  );
  return last?.state === 'queued' ? Math.max(currentTime, Date.parse(last.occurred_at) + 1) : currentTime;
}

/** Validates each change, queues it and applies its local effect. Throws a `RuleError` for the first refusal. */
export async function queueChanges(
  transaction: Transaction,
  inputs: readonly ChangeInput[],
  { actor, currentTime, createUuid }: QueueContext,
): Promise<void> {
  const firstTime = await getFirstTime(transaction, currentTime);
  const changes: NewPendingChange[] = [];
  await withLocalRowStore(transaction, async (rows) => {
    for (const [index, input] of inputs.entries()) {
      const change = {
        id: createUuid(),
        type: input.type,
        record_id: input.record_id,
        occurred_at: new Date(firstTime + index).toISOString(),
        ...(await getBase(rows, input)),
        // The effect must see the payload that is stored and sent, which has no undefined properties.
        payload: JSON.parse(JSON.stringify(input.payload)) as unknown,
      } as Change;
      const handler = getChangeHandler(change.type);
      validatePermission(change, actor);
      await handler.validate(rows, change, actor);
      await handler.apply(rows, change, actor);
      changes.push({ ...change, subject_id: handler.getSubjectId?.(change) ?? change.record_id });
    }
  });
  await insertPendingChanges(transaction, changes);
}
