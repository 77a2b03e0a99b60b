import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountContext';
import { countUnsynced, type UnsyncedCounts } from '@/db/sync/pending-changes';
import { getSyncState, type SyncState } from '@/db/sync/sync-state';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { SyncActivity } from '@/services/sync/sync-engine';

export function useSyncActivity<Value>(selector: (activity: SyncActivity) => Value): Value {
  return useStore(useAccount().sync.activity, selector);
}

/** False without a network, and also while the last sync could not reach the server. */
export function useIsOnline(): boolean {
  return useSyncActivity(
    ({ isConnected, failureCode }) => isConnected && failureCode !== 'network_unreachable',
  );
}

/** Undefined until it is read. */
export function useSyncState(): SyncState | undefined {
  return useDatabaseQuery(['syncState'], getSyncState).data;
}

export function useUnsyncedCounts(): UnsyncedCounts {
  return (
    useDatabaseQuery(['unsyncedCounts'], countUnsynced).data ?? { unsynced_count: 0, attention_count: 0 }
  );
}
