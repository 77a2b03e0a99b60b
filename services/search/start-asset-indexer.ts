import { runAssetIndexStep, isAssetIndexReady } from '@/db/assets/asset-index';
import type { Database, Reader } from '@/db/database';
import { getSyncState } from '@/db/sync/sync-state';
import { createRetryLoop } from '@/services/sync/retry-loop';

/** Any delay above 0 yields to rendering and input between two batches. */
const BATCH_DELAY_MS = 1;

async function isIndexingDue(reader: Reader): Promise<boolean> {
  return (await getSyncState(reader)).is_state_complete && !(await isAssetIndexReady(reader));
}

/** Builds the asset index after each full download, resuming where it stopped. Returns a function that stops it. */
export function startAssetIndexer(database: Database): () => Promise<void> {
  const loop = createRetryLoop(async () => {
    const isIdle = await database.write(
      async (transaction) => !(await isIndexingDue(transaction)) || runAssetIndexStep(transaction),
    );
    return isIdle ? null : BATCH_DELAY_MS;
  });
  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has('sync_state')) void loop.requestRun();
  });
  void loop.requestRun();

  return () => {
    unsubscribe();
    return loop.stop();
  };
}
