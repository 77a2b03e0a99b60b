import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { findLocalValue, saveLocalValue, type LocalTable } from '@/db/local-values';
import { createQueryClient, invalidateOnWrite, readTracked } from '@/services/account/query-client';
import type { Unsubscribe } from '@/services/services';
import { openOfflineAccount } from '@/tests/support/offline-account';

let database: Database;
let queryClient: QueryClient;
let stopInvalidating: Unsubscribe;

beforeEach(async () => {
  ({ database } = await openOfflineAccount());
  queryClient = createQueryClient();
  stopInvalidating = invalidateOnWrite(queryClient, database);
});

afterEach(() => stopInvalidating());

const QUERY_OPTIONS = {
  queryKey: ['draft'],
  queryFn: (context: Parameters<typeof readTracked>[1]) =>
    readTracked(database, context, (reader) => findLocalValue<string>(reader, 'drafts', 'key')),
};
const saveValue = (table: LocalTable) =>
  database.write((transaction) => saveLocalValue(transaction, table, 'key', 'new'));

it('refetches an observed query after a write to its table', async () => {
  const observer = new QueryObserver(queryClient, QUERY_OPTIONS);
  const nextValue = new Promise((resolve) => observer.subscribe(({ data }) => data && resolve(data)));
  await saveValue('drafts');

  expect(await nextValue).toBe('new');
  observer.destroy();
});

it('drops an unobserved query after a write to its table', async () => {
  await queryClient.fetchQuery(QUERY_OPTIONS);
  await saveValue('drafts');

  expect(queryClient.getQueryState(QUERY_OPTIONS.queryKey)).toBeUndefined();
});

it('keeps a query after a write to another table', async () => {
  await queryClient.fetchQuery(QUERY_OPTIONS);
  await saveValue('preferences');

  expect(queryClient.getQueryState(QUERY_OPTIONS.queryKey)?.isInvalidated).toBe(false);
});
