import { QueryClient, type QueryFunctionContext } from '@tanstack/react-query';

import type { Database, Reader } from '@/db/database';
import type { Unsubscribe } from '@/services/services';

/** The tables that each cached query has selected from. */
const tableNamesByQuery = new WeakMap<object, Set<string>>();

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite: they need no network, and only a write makes them stale.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Runs a query function's SQL and records its tables for `invalidateOnWrite`. */
export function readTracked<Result>(
  database: Database,
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  query: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const cachedQuery = client.getQueryCache().find({ queryKey }) ?? {};
  const tableNames = tableNamesByQuery.get(cachedQuery) ?? new Set<string>();
  tableNamesByQuery.set(cachedQuery, tableNames);
  return database.read(query, (name) => tableNames.add(name));
}

/** After each commit, refetches the queries on screen that read a written table, and drops the others that do. */
export function invalidateOnWrite(queryClient: QueryClient, database: Database): Unsubscribe {
  const unsubscribe = database.subscribe((writtenNames) => {
    const predicate = (query: object): boolean =>
      [...(tableNamesByQuery.get(query) ?? [])].some((name) => writtenNames.has(name));
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 && predicate(query) });
    // Invalidation alone would let a first fetch that read before the commit finish with its old rows.
    void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
