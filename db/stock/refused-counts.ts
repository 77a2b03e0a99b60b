import type { Reader, Transaction } from '@/db/database';
import { createRowReader } from '@/db/rows';
import { moveCountDraft } from '@/db/stock/count-drafts';
import { withoutLocalEffects } from '@/db/sync/local-effects';
import { listPendingChanges, requeueChange } from '@/db/sync/pending-changes';
import type { PendingChange } from '@/domain/changes/change';
import type { Actor } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import { buildCountInsert } from '@/domain/stock/stock-count';
import { findActiveTakes } from '@/domain/stock/stock-handlers';

type PendingCount = PendingChange & { type: 'stock_counts.insert' };

/** The refused changes of one take that are still in the queue. */
export type TakeRefusals = {
  /** Counts that arrived after the take was submitted. */
  lateCounts: PendingCount[];
  /** Another device started a take of the same store first. */
  isDuplicate: boolean;
};

async function listTakeChanges(reader: Reader, takeId: string): Promise<PendingChange[]> {
  return (await listPendingChanges(reader)).filter(({ subject_id }) => subject_id === takeId);
}

function isCount(change: PendingChange): change is PendingCount {
  return change.type === 'stock_counts.insert';
}

function isDuplicateInsert({ problem }: PendingChange): boolean {
  return problem?.error_code === 'take_already_open';
}

export async function getTakeRefusals(reader: Reader, takeId: string): Promise<TakeRefusals> {
  const changes = (await listPendingChanges(reader, ['rejected'])).filter(
    ({ subject_id }) => subject_id === takeId,
  );
  return {
    lateCounts: changes.filter(isCount).filter(({ problem }) => problem?.error_code === 'take_not_open'),
    isDuplicate: changes.some(isDuplicateInsert),
  };
}

/** Queues the late counts of a reopened take again, with the times at which they were counted. */
export async function requeueLateCounts(transaction: Transaction, takeId: string): Promise<void> {
  const { lateCounts } = await getTakeRefusals(transaction, takeId);
  for (const change of lateCounts) await requeueChange(transaction, change);
}

/**
 * Moves the counts of a duplicate take to its store's take on the server, and resolves to the id of that take. When
 * that take has ended meanwhile, `duplicate` is queued again and the result is its own id.
 */
export async function mergeDuplicateTake(
  transaction: Transaction,
  actor: Actor,
  duplicate: { id: string; location_id: string },
): Promise<string> {
  const activeTakes = await findActiveTakes(createRowReader(transaction), duplicate.location_id);
  const takeId = activeTakes.find(({ id }) => id !== duplicate.id)?.id;
  const changes = await listTakeChanges(transaction, duplicate.id);
  const refusedInsert = changes.find(isDuplicateInsert);
  if (refusedInsert === undefined) throw new RuleError('take_not_open');
  if (takeId === undefined) {
    await requeueChange(transaction, refusedInsert);
    return duplicate.id;
  }

  await withoutLocalEffects(transaction, actor, async () => {
    for (const change of changes.filter(isCount)) {
      const count = buildCountInsert({ ...change.payload, take_id: takeId });
      await requeueChange(transaction, { ...change, ...count, subject_id: takeId });
    }
    // The rest never reached the server: the refused insert blocked it.
    await transaction.execute('DELETE FROM pending_changes WHERE record_id = ?', [duplicate.id]);
  });
  await moveCountDraft(transaction, duplicate.id, takeId);
  return takeId;
}
