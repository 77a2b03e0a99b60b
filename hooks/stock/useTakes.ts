import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { getTakeRefusals, type TakeRefusals } from '@/db/stock/refused-counts';
import {
  findTakeSummary,
  listTakeLines,
  listTakeSummaries,
  type TakeLine,
  type TakeLineGroup,
  type TakeSummary,
} from '@/db/stock/stock-takes';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useTakes(isActive: boolean): UseInfiniteQueryResult<TakeSummary[]> {
  return usePagedDatabaseQuery(['takes', isActive], (reader, page) =>
    listTakeSummaries(reader, isActive, page),
  );
}

export function useTake(takeId: string): UseQueryResult<TakeSummary | null> {
  return useDatabaseQuery(['take', takeId], (reader) => findTakeSummary(reader, takeId));
}

export function useTakeLines(takeId: string, group: TakeLineGroup): UseInfiniteQueryResult<TakeLine[]> {
  return usePagedDatabaseQuery(
    ['takeLines', takeId, group],
    (reader, page) => listTakeLines(reader, takeId, group, page),
    { keepsPreviousData: true },
  );
}

export function useTakeRefusals(takeId: string): TakeRefusals {
  const query = useDatabaseQuery(['takeRefusals', takeId], (reader) => getTakeRefusals(reader, takeId));
  return query.data ?? { lateCounts: [], isDuplicate: false };
}
