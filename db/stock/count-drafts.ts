import type { Transaction } from '@/db/database';
import { deleteLocalValue } from '@/db/local-values';
import type { StockTake } from '@/domain/rows';

/** Names the draft of the count that is being typed in a take. */
export function getCountDraftKey(takeId: string): string {
  return `count:${takeId}`;
}

/** An approved or cancelled take never reopens, so its draft could not be saved. */
export async function deleteEndedTakeDrafts(
  transaction: Transaction,
  takes: readonly StockTake[],
): Promise<void> {
  for (const { id } of takes.filter(({ status }) => status === 'approved' || status === 'rejected')) {
    await deleteLocalValue(transaction, 'drafts', getCountDraftKey(id));
  }
}

export function moveCountDraft(
  transaction: Transaction,
  fromTakeId: string,
  toTakeId: string,
): Promise<void> {
  return transaction.execute('UPDATE OR REPLACE drafts SET key = ? WHERE key = ?', [
    getCountDraftKey(toTakeId),
    getCountDraftKey(fromTakeId),
  ]);
}
