import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '@/db/local-values';

export type Draft<Value> = {
  /** Mount the form only when this is true, with `initialValue` as its state. */
  isLoaded: boolean;
  /** The draft as it was stored when the screen opened. */
  initialValue: Value | null;
  /** Call it on each edit. Null deletes the draft, as it should when the form is empty again. */
  saveDraft(value: Value | null): void;
};

/**
 * Unfinished input that survives a restart. Pass `key` as the action's `draftKey`, so that saving deletes the draft in
 * the same transaction. A photo's file is kept for as long as a draft holds its id.
 */
export function useDraft<Value>(key: string): Draft<Value> {
  const { database } = useAccount();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['draft', key],
    queryFn: () => database.read((reader) => findLocalValue<Value>(reader, 'drafts', key)),
    refetchOnMount: 'always',
    gcTime: 0,
  });
  const saveDraft = useCallback(
    (value: Value | null) => {
      database
        .write((transaction) =>
          value === null
            ? deleteLocalValue(transaction, 'drafts', key)
            : saveLocalValue(transaction, 'drafts', key, value),
        )
        // The input is still in the form, and saving it reports the same failure to the user.
        .catch((error: unknown) => console.warn(`Could not store draft ${key}`, error));
    },
    [database, key],
  );
  return { isLoaded: isFetchedAfterMount, initialValue: data ?? null, saveDraft };
}
