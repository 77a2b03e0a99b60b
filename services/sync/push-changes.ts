import {
  incrementChangeFailureCount,
  listPendingChanges,
  markChangeRefused,
  markChangesSent,
} from '@/db/sync/pending-changes';
import { getSyncState } from '@/db/sync/sync-state';
import {
  isFailingChange,
  isRefusedChange,
  splitChangeType,
  type PendingChange,
} from '@/domain/changes/change';
import { findBlockedChanges } from '@/domain/changes/find-dependants';
import { LIMITS } from '@/domain/limits';
import type { Schemas } from '@/domain/rows';
import { getData } from '@/services/api/api-client';
import { ApiError, hasStatus, NetworkError } from '@/services/api/errors';
import type { SyncContext } from '@/services/sync/sync-context';

function encodeChange(change: PendingChange): Schemas['Change'] {
  return {
    id: change.id,
    ...splitChangeType(change.type),
    record_id: change.record_id,
    occurred_at: change.occurred_at,
    base_version: change.base_version ?? undefined,
    base_values: change.base_values ?? undefined,
    payload: change.payload,
  };
}

/** A failing change is sent alone, after the others, so that its 500 holds back nothing but its dependants. */
function selectBatch(
  changes: readonly PendingChange[],
  batchSize: number,
  skippedIds: ReadonlySet<string>,
): PendingChange[] {
  const selectUnblocked = (isBlocker: (change: PendingChange) => boolean): PendingChange[] => {
    const blockedChanges = findBlockedChanges(changes, isBlocker);
    return changes.filter((change) => !blockedChanges.has(change));
  };
  const batch = selectUnblocked((change) => isRefusedChange(change) || isFailingChange(change)).slice(
    0,
    batchSize,
  );
  if (batch.length > 0) return batch;
  return selectUnblocked((change) => isRefusedChange(change) || skippedIds.has(change.id)).slice(0, 1);
}

/** Stores what the server said of each change. Throws when it said nothing, which leaves the batch queued. */
async function sendBatch({ api, database }: SyncContext, batch: readonly PendingChange[]): Promise<void> {
  const { state_cursor } = await database.read(getSyncState);
  const body = { changes: batch.map(encodeChange), state_cursor: state_cursor ?? undefined };
  try {
    const { applied_ids } = await getData(api.POST('/changes', { body }));
    await database.write((transaction) => markChangesSent(transaction, applied_ids));
  } catch (error) {
    if (!(error instanceof ApiError) || error.problem.status >= 500) throw error;
    const { applied_ids = [], ...problem } = error.problem;
    const refusedId = problem.status === 413 && batch.length === 1 ? batch[0]?.id : problem.change_id;
    if (refusedId === undefined) throw error;
    await database.write(async (transaction) => {
      await markChangesSent(transaction, applied_ids);
      await markChangeRefused(transaction, refusedId, problem);
    });
  }
}

/** Returns a function that sends every change that is not blocked. It remembers its batch size between calls. */
export function createChangePusher(context: SyncContext): () => Promise<void> {
  const { database } = context;
  let batchSize: number = LIMITS.changesPerRequest;

  return async function pushChanges() {
    const skippedIds = new Set<string>();
    for (;;) {
      const batch = selectBatch(await database.read(listPendingChanges), batchSize, skippedIds);
      const [firstChange] = batch;
      if (firstChange === undefined) return;
      try {
        await sendBatch(context, batch);
        batchSize = Math.min(LIMITS.changesPerRequest, batchSize * 2);
      } catch (error) {
        const isUnreachable = error instanceof NetworkError && !error.isTimeout;
        if (!isUnreachable) batchSize = Math.ceil(batch.length / 2);
        if (hasStatus(error, 413)) continue;
        if (!hasStatus(error, 500) || batch.length > 1) throw error;
        await database.write((transaction) => incrementChangeFailureCount(transaction, firstChange.id));
        if (!isFailingChange(firstChange)) throw error;
        skippedIds.add(firstChange.id);
      }
    }
  };
}
