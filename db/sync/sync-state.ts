import type { Reader } from '@/db/database';

export type SyncState = {
  state_cursor: string | null;
  history_cursor: string | null;
  /** The first download is over, so the app can be used. */
  is_state_complete: boolean;
  /** The last history page had no successor. */
  is_history_complete: boolean;
  /** The server's clock minus the device's, measured at the last pull. */
  clock_offset_ms: number;
  last_synced_at: string | null;
};

export async function getSyncState(reader: Reader): Promise<SyncState> {
  const state = await reader.selectRow<SyncState>('SELECT * FROM sync_state');
  if (state === null) throw new Error('The sync_state table has no row');
  return state;
}
