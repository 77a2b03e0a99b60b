import { useAccount } from '@/context/AccountContext';
import { findLocalValue, saveLocalValue } from '@/db/local-values';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export type RecentIds = { recentIds: readonly string[]; addRecentId(id: string): void };

const MAX_RECENT_COUNT = 5;

/** The latest choices in the pickers that share `listName`, newest first. */
export function useRecentIds(listName: string): RecentIds {
  const { database } = useAccount();
  const key = `recent:${listName}`;
  const recentIds =
    useDatabaseQuery([key], (reader) => findLocalValue<string[]>(reader, 'preferences', key)).data ?? [];

  function addRecentId(id: string): void {
    const ids = [id, ...recentIds.filter((recentId) => recentId !== id)].slice(0, MAX_RECENT_COUNT);
    database
      .write((transaction) => saveLocalValue(transaction, 'preferences', key, ids))
      .catch((error: unknown) => console.warn(`Could not store preference ${key}`, error));
  }

  return { recentIds, addRecentId };
}
