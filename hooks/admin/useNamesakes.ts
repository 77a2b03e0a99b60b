import type { MergeableTable } from '@/db/admin/record-usage';
import type { Reader } from '@/db/database';
import { findRows } from '@/db/rows';
import { getRecordName } from '@/domain/admin/merge-rules';
import type { Row } from '@/domain/rows';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { foldText } from '@/utils/matches-search';

/** `parentId` applies to locations, because every floor may have its own "Kitchen". */
type NamedRecord = { id: string | null; name: string; parentId?: string | null };

function listActiveRecords(
  reader: Reader,
  table: MergeableTable,
  parent_id: string | null,
): Promise<Row<MergeableTable>[]> {
  const inUse = { archived_at: null, merged_into_id: null };
  switch (table) {
    case 'user_profiles':
      return findRows(reader, table, { active: true });
    case 'locations':
      return findRows(reader, table, { ...inUse, parent_id });
    case 'categories':
      return findRows(reader, table, inUse);
  }
}

/** The other active records of `table` with the same name, ignoring case and accents. */
export function useNamesakes<Table extends MergeableTable>(
  table: Table,
  { id, name, parentId = null }: NamedRecord,
): Row<Table>[] {
  const { data: entries = [] } = useDatabaseQuery(['recordNames', table, parentId], async (reader) => {
    const records = (await listActiveRecords(reader, table, parentId)) as Row<Table>[];
    return records.map((record) => ({ record, nameKey: foldText(getRecordName(record)) }));
  });
  const searchedKey = foldText(name.trim());
  return entries
    .filter(({ record, nameKey }) => nameKey === searchedKey && record.id !== id)
    .map(({ record }) => record);
}
