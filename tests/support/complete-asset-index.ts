import { runAssetIndexStep } from '@/db/assets/asset-index';
import type { Transaction } from '@/db/database';

/** Does at once what the background indexer does in steps. */
export async function completeAssetIndex(transaction: Transaction): Promise<void> {
  let isComplete = false;
  while (!isComplete) isComplete = await runAssetIndexStep(transaction);
}
