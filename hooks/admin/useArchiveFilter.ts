import { useMemo, useState } from 'react';

export type ArchiveFilterState<Item> = {
  /** The archived records or the others. */
  records: readonly Item[];
  /** Null while nothing is archived, which leaves no choice to offer. */
  filterProps: { isArchived: boolean; onChange(isArchived: boolean): void } | null;
};

export function useArchiveFilter<Item extends { archived_at: string | null }>(
  allRecords: readonly Item[] | undefined,
): ArchiveFilterState<Item> {
  const [isArchivedChosen, setIsArchivedChosen] = useState(false);
  const hasArchived = allRecords?.some(({ archived_at }) => archived_at !== null) ?? false;
  if (isArchivedChosen && !hasArchived) setIsArchivedChosen(false);
  const records = useMemo(
    () => allRecords?.filter(({ archived_at }) => (archived_at !== null) === isArchivedChosen) ?? [],
    [allRecords, isArchivedChosen],
  );
  return {
    records,
    filterProps: hasArchived ? { isArchived: isArchivedChosen, onChange: setIsArchivedChosen } : null,
  };
}
