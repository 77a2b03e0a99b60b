import { TZDate } from '@date-fns/tz';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { listAttentionItems, type AttentionFilter, type AttentionItem } from '@/db/home/attention-items';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTimeZone } from '@/hooks/useOrganisation';
import { usePermission, useProfile } from '@/hooks/useProfile';

export function useAttentionItems(limitPerKind: number | null): UseInfiniteQueryResult<AttentionItem[]> {
  const today = startOfDay(new TZDate(useCurrentTime(), useTimeZone()));
  const filter: AttentionFilter = {
    userId: useProfile().id,
    isReviewer: usePermission('manageRuns'),
    todayStart: new Date(today.getTime()).toISOString(),
    tomorrowStart: new Date(addDays(today, 1).getTime()).toISOString(),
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
