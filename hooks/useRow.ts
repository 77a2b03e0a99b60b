import type { UseQueryResult } from '@tanstack/react-query';

import { findRow } from '@/db/rows';
import type { Row, TableName } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** One synced row. `data` is null when `id` is null or the row is not on the device. */
export function useRow<Table extends TableName>(
  table: Table,
  id: string | null,
): UseQueryResult<Row<Table> | null> {
  return useDatabaseQuery(['row', table, id], async (reader) =>
    id === null ? null : findRow(reader, table, id),
  );
}
