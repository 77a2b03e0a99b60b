import { resetAssetIndex } from '@/db/assets/asset-index';
import type { Transaction } from '@/db/database';
import { deleteRows, JSON_ARRAY, upsertRows } from '@/db/rows';
import { deleteEndedTakeDrafts } from '@/db/stock/count-drafts';
import { createDeferredIndexes, deferAssetIndexes } from '@/db/sync/deferred-indexes';
import { withoutLocalEffects } from '@/db/sync/local-effects';
import { listPendingChanges } from '@/db/sync/pending-changes';
import { getSyncState } from '@/db/sync/sync-state';
import { markTasksUnread } from '@/db/tasks/unread-tasks';
import type { Actor } from '@/domain/changes/change-handler';
import { TABLE_NAMES, type Schemas, type SyncStream } from '@/domain/rows';

export type SyncPage = Schemas['SyncPage'];

/** Accepted changes and photos are kept this long, to be sent again after the server is restored from a backup. */
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

function isEmptyPage(page: SyncPage): boolean {
  return TABLE_NAMES.every((table) => !page.tables[table]?.length && !page.removed_ids[table]?.length);
}

async function writePageRows(transaction: Transaction, actor: Actor, page: SyncPage): Promise<void> {
  for (const table of TABLE_NAMES) {
    await deleteRows(transaction, table, page.removed_ids[table] ?? []);
    if (table === 'task_notes') await markTasksUnread(transaction, actor.id, page.tables.task_notes ?? []);
    if (table === 'stock_takes') await deleteEndedTakeDrafts(transaction, page.tables.stock_takes ?? []);
    await upsertRows(transaction, table, page.tables[table] ?? []);
  }
}

/** Stores the rows of a page together with its cursor. */
export async function storePage(
  transaction: Transaction,
  actor: Actor,
  stream: SyncStream,
  page: SyncPage,
): Promise<void> {
  if (stream === 'state' && !(await getSyncState(transaction)).is_state_complete) {
    await (page.has_more ? deferAssetIndexes(transaction) : createDeferredIndexes(transaction));
  }
  if (!isEmptyPage(page))
    await withoutLocalEffects(transaction, actor, () => writePageRows(transaction, actor, page));
  await transaction.execute(
    stream === 'state'
      ? 'UPDATE sync_state SET state_cursor = ?, is_state_complete = is_state_complete OR ?'
      : 'UPDATE sync_state SET history_cursor = ?, is_history_complete = ?',
    [page.cursor, Number(!page.has_more)],
  );
}

/**
 * Ends a pull that began after every `sent` change, and each of `sentPhotoIds`, was accepted. Their results are now
 * part of the server state, so their local effects stop.
 */
export async function confirmSentWork(
  transaction: Transaction,
  actor: Actor,
  sentPhotoIds: readonly string[],
  serverTime: string,
): Promise<void> {
  if ((await listPendingChanges(transaction, ['sent'], 1)).length > 0) {
    await withoutLocalEffects(transaction, actor, () =>
      transaction.execute(
        "UPDATE pending_changes SET state = 'confirmed', confirmed_at = ? WHERE state = 'sent'",
        [serverTime],
      ),
    );
    await deleteExpiredWork(transaction, serverTime);
  }
  if (sentPhotoIds.length > 0) {
    await transaction.execute(
      `UPDATE photo_uploads SET state = 'confirmed', confirmed_at = ? WHERE state = 'sent' AND id IN ${JSON_ARRAY}`,
      [serverTime, JSON.stringify(sentPhotoIds)],
    );
  }
  await transaction.execute('UPDATE sync_state SET last_synced_at = ?', [serverTime]);
}

async function deleteExpiredWork(transaction: Transaction, serverTime: string): Promise<void> {
  const expiry = new Date(Date.parse(serverTime) - RETENTION_MS).toISOString();
  await transaction.execute("DELETE FROM pending_changes WHERE state = 'confirmed' AND confirmed_at < ?", [
    expiry,
  ]);
  await transaction.execute("DELETE FROM photo_uploads WHERE state = 'confirmed' AND confirmed_at < ?", [
    expiry,
  ]);
}

/**
 * Prepares a new download after the server expired the cursor. Retained work is sent again in case the server lost it,
 * and so are refused changes, which may have been refused only because of that loss.
 */
export function resetServerState(transaction: Transaction, actor: Actor): Promise<void> {
  return withoutLocalEffects(transaction, actor, async () => {
    await resetAssetIndex(transaction);
    for (const table of TABLE_NAMES) await transaction.execute(`DELETE FROM ${table}`);
    await transaction.execute(
      "UPDATE pending_changes SET state = 'queued', problem = NULL, confirmed_at = NULL",
    );
    await transaction.execute(
      "UPDATE photo_uploads SET state = 'pending', failure_count = 0, next_attempt_at = NULL, confirmed_at = NULL",
    );
    await transaction.execute(
      'UPDATE sync_state SET state_cursor = NULL, history_cursor = NULL, is_state_complete = 0, is_history_complete = 0',
    );
  });
}
