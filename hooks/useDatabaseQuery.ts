import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import type { Reader } from '@/db/database';
import { readTracked } from '@/services/account/query-client';

type DatabaseQueryOptions = {
  isEnabled?: boolean;
  /** Shows the previous result while a new key loads, as a search field needs. */
  keepsPreviousData?: boolean;
};

/**
 * Reads SQLite, and reads again after any write to a table that `query` selects from. `queryKey` holds a name and
 * every value that `query` depends on. `query` resolves to null, never undefined, when it finds nothing.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  query: (reader: Reader) => Promise<Result>,
  { isEnabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Result> {
  const { database } = useAccount();
  return useQuery({
    queryKey,
    queryFn: (context) => readTracked(database, context, query),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export const PAGE_SIZE = 50;

/** `lastItem` ends the previous page and is null for the first; use it for keyset paging where `offset` is slow. */
export type PageRequest<Item> = { limit: number; offset: number; lastItem: Item | null };

/** Like `useDatabaseQuery` for a long list. `data` is the items of the loaded pages; call `fetchNextPage` for more. */
export function usePagedDatabaseQuery<Item>(
  queryKey: QueryKey,
  query: (reader: Reader, page: PageRequest<Item>) => Promise<Item[]>,
  { isEnabled = true, keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseInfiniteQueryResult<Item[]> {
  const { database } = useAccount();
  const firstPage: PageRequest<Item> = { limit: PAGE_SIZE, offset: 0, lastItem: null };
  return useInfiniteQuery({
    queryKey,
    queryFn: (context) =>
      readTracked(database, context, (reader) => query(reader, context.pageParam as PageRequest<Item>)),
    initialPageParam: firstPage,
    getNextPageParam: (items, _pages, { limit, offset }) =>
      items.length < limit ? null : { limit, offset: offset + items.length, lastItem: items.at(-1) ?? null },
    select: flattenPages,
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}
