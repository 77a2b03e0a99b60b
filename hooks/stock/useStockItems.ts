import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import {
  countStockItems,
  listItemBalances,
  listStockItems,
  type StockItemFilter,
  type StockItemSummary,
  type StoreBalance,
} from '@/db/stock/stock-items';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useStockItems(
  filter: StockItemFilter,
  isEnabled = true,
): UseInfiniteQueryResult<StockItemSummary[]> {
  return usePagedDatabaseQuery(
    ['stockItems', filter],
    (reader, page) => listStockItems(reader, filter, page),
    {
      isEnabled,
      keepsPreviousData: true,
    },
  );
}

/** Undefined until it is read. */
export function useStockItemCount(filter: StockItemFilter): number | undefined {
  return useDatabaseQuery(['stockItemCount', filter], (reader) => countStockItems(reader, filter), {
    keepsPreviousData: true,
  }).data;
}

export function useItemBalances(itemId: string | null): UseQueryResult<StoreBalance[]> {
  return useDatabaseQuery(['itemBalances', itemId], async (reader) =>
    itemId === null ? [] : listItemBalances(reader, itemId),
  );
}
