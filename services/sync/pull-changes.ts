import { listPhotoUploads } from '@/db/photos/photo-uploads';
import { listUnconfirmedCalls, markCallsChecked } from '@/db/stock/unconfirmed-calls';
import { confirmSentWork, storePage, type SyncPage } from '@/db/sync/store-page';
import { getSyncState } from '@/db/sync/sync-state';
import type { SyncStream } from '@/domain/rows';
import { isCallInFlight } from '@/services/stock/send-stock-call';
import type { SyncContext } from '@/services/sync/sync-context';

/** A full page on a slow mobile connection takes longer than the default timeout. */
const PAGE_TIMEOUT_MS = 120_000;

function fetchPage({ api }: SyncContext, stream: SyncStream, cursor: string | null): Promise<SyncPage> {
  const since = cursor === null ? '' : `&since=${encodeURIComponent(cursor)}`;
  return api.sendRequest(`/sync?stream=${stream}${since}`, {
    timeoutMs: PAGE_TIMEOUT_MS,
    readBody: (response) => response.json() as Promise<SyncPage>,
  });
}

async function pullState(
  context: SyncContext,
  cursor: string | null,
  onProgress: (ratio: number) => void,
): Promise<void> {
  let page: SyncPage | null = await fetchPage(context, 'state', cursor);
  while (page !== null) {
    const currentPage: SyncPage = page;
    const clockOffsetMs = Date.parse(page.server_time) - context.services.getCurrentTime();
    context.onClockOffset(clockOffsetMs);
    // The next page downloads while this one is stored.
    [page] = await Promise.all([
      currentPage.has_more ? fetchPage(context, 'state', currentPage.cursor) : null,
      context.database.write(async (transaction) => {
        await storePage(transaction, context.getActor(), 'state', currentPage);
        await transaction.execute('UPDATE sync_state SET clock_offset_ms = ?', [clockOffsetMs]);
        onProgress(currentPage.progress_ratio);
      }),
    ]);
  }
}

/**
 * Pulls the whole state stream and one page of history, so that a long history download never delays new work.
 * Resolves to whether more history is waiting.
 */
export async function pullChanges(
  context: SyncContext,
  onProgress: (ratio: number) => void,
): Promise<boolean> {
  const { database } = context;
  const { state_cursor, history_cursor } = await database.read(getSyncState);
  const sentPhotoIds = (await database.read((reader) => listPhotoUploads(reader, ['sent']))).map(
    ({ id }) => id,
  );
  // Timestamps cannot order a pull and a call, because the clock offset lags by the duration of a response.
  const endedCalls = (await database.read(listUnconfirmedCalls)).filter(
    (storedCall) => !storedCall.isChecked && !isCallInFlight(storedCall),
  );

  await pullState(context, state_cursor, onProgress);
  const historyPage = await fetchPage(context, 'history', history_cursor);
  await database.write(async (transaction) => {
    await storePage(transaction, context.getActor(), 'history', historyPage);
    await confirmSentWork(transaction, context.getActor(), sentPhotoIds, historyPage.server_time);
    if (!historyPage.has_more) await markCallsChecked(transaction, endedCalls);
  });
  return historyPage.has_more;
}
