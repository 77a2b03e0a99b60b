import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { listAttentionItems, type AttentionFilter, type AttentionItem } from '@/db/home/attention-items';
import { getDayInTimeZone, getDueAt } from '@/domain/checkout/due-dates';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTimeZone } from '@/hooks/useOrganisation';
import { usePermission, useProfile } from '@/hooks/useProfile';

export function useAttentionItems(limitPerKind: number | null): UseInfiniteQueryResult<AttentionItem[]> {
  const timeZone = useTimeZone();
  const today = getDayInTimeZone(useCurrentTime(), timeZone);
  const filter: AttentionFilter = {
    userId: useProfile().id,
    isReviewer: usePermission('manageRuns'),
    yesterdayEnd: getDueAt(today, timeZone, -1),
    todayEnd: getDueAt(today, timeZone),
    limitPerKind,
  };
  return usePagedDatabaseQuery(
    ['attentionItems', filter],
    (reader, page) => listAttentionItems(reader, filter, page),
    {
      keepsPreviousData: true,
    },
  );
}
