import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAssetIndexReady } from '@/db/assets/asset-index';
import { resetServerState } from '@/db/sync/store-page';
import { describeFailure, hasStatus, type FailureCode } from '@/services/api/errors';
import type { Unsubscribe } from '@/services/services';
import { openLiveConnection } from '@/services/sync/live-connection';
import { pullChanges } from '@/services/sync/pull-changes';
import { createChangePusher } from '@/services/sync/push-changes';
import { createRetryLoop } from '@/services/sync/retry-loop';
import type { SyncContext } from '@/services/sync/sync-context';
import { uploadNextPhoto } from '@/services/sync/upload-photos';

/** Covers a socket that died without closing, and retries failing changes. */
const IDLE_SYNC_INTERVAL_MS = 2 * 60_000;

export type SyncActivity = {
  isConnected: boolean;
  isSyncing: boolean;
  /** Of the state stream, from 0 to 1. */
  downloadRatio: number;
  /** Why the last sync failed; null when it succeeded. */
  failureCode: FailureCode | null;
  uploadingPhotoId: string | null;
};

export type SyncEngine = {
  activity: StoreApi<SyncActivity>;
  /** Syncs from now on: on reconnecting, on returning to the foreground, when the server says so, and on a timer. */
  start(): void;
  /** Starts a sync in the background, if the engine is started and the device is connected. */
  requestSync(): void;
  /** Pushes, pulls and uploads now, started or not. It never rejects: see `activity` for the outcome. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
};

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { database, services } = context;
  const activity = createStore<SyncActivity>(() => ({
    isConnected: true,
    isSyncing: false,
    downloadRatio: 0,
    failureCode: null,
    uploadingPhotoId: null,
  }));
  const pushChanges = createChangePusher(context);
  let subscriptions: Unsubscribe[] = [];
  let closeLiveConnection: Unsubscribe | null = null;
  let isStarted = false;
  let isInForeground = true;

  const canSyncAlone = (): boolean => isStarted && activity.getState().isConnected;

  /** Resolves to whether another round is needed at once. A failed push does not prevent the pull. */
  async function runRound(): Promise<boolean> {
    const [pushResult] = await Promise.allSettled([pushChanges()]);
    if (canSyncAlone()) void uploadLoop.requestRun();
    try {
      const hasMore = await pullChanges(context, (downloadRatio) => activity.setState({ downloadRatio }));
      if (pushResult.status === 'rejected') throw pushResult.reason;
      // In the background, the rest of the history waits for the search index, which it would slow down.
      return hasMore && (!isStarted || (await database.read(isAssetIndexReady)));
    } catch (error) {
      if (!hasStatus(error, 410)) throw error;
      activity.setState({ downloadRatio: 0 });
      await database.write((transaction) => resetServerState(transaction, context.getActor()));
      return true;
    }
  }

  const changeLoop = createRetryLoop(async () => {
    activity.setState({ isSyncing: true });
    try {
      const hasMore = await runRound();
      activity.setState({ isSyncing: hasMore, failureCode: null });
      if (hasMore) return 0;
      return canSyncAlone() ? IDLE_SYNC_INTERVAL_MS : null;
    } catch (error) {
      activity.setState({ isSyncing: false, failureCode: describeFailure(error).error_code });
      if (canSyncAlone()) throw error;
      return null;
    }
  });

  const uploadLoop = createRetryLoop(async () => {
    try {
      const delayMs = await uploadNextPhoto(context, (uploadingPhotoId) =>
        activity.setState({ uploadingPhotoId }),
      );
      return delayMs === 0 || canSyncAlone() ? delayMs : null;
    } catch (error) {
      if (canSyncAlone()) throw error;
      return null;
    } finally {
      activity.setState({ uploadingPhotoId: null });
    }
  });

  function requestSync(): void {
    if (canSyncAlone()) void changeLoop.requestRun();
  }

  function updateLiveConnection(): void {
    const isLive = canSyncAlone() && isInForeground;
    if (isLive === (closeLiveConnection !== null)) return;
    closeLiveConnection?.();
    closeLiveConnection = isLive ? openLiveConnection(context, requestSync) : null;
    if (isLive) requestSync();
  }

  return {
    activity,
    requestSync,
    start() {
      isStarted = true;
      subscriptions = [
        database.subscribe((tableNames) => {
          if (tableNames.has('asset_index_state')) requestSync();
        }),
        services.network.subscribeToConnectivity((isConnected) => {
          activity.setState({ isConnected });
          updateLiveConnection();
        }),
        services.appState.subscribeToForeground((isNowInForeground) => {
          isInForeground = isNowInForeground;
          updateLiveConnection();
        }),
      ];
    },
    async syncNow() {
      await changeLoop.requestRun();
      await uploadLoop.requestRun();
    },
    async stop() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      updateLiveConnection();
      await Promise.all([changeLoop.stop(), uploadLoop.stop()]);
    },
  };
}
