import { getRecordSyncStates, type RecordSyncState } from '@/db/sync/record-sync-states';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Null when the record is synced. All callers share one query, so every row of a list can call it. */
export function useRecordSyncState(recordId: string): RecordSyncState | null {
  return useDatabaseQuery(['recordSyncStates'], getRecordSyncStates).data?.[recordId] ?? null;
}
