import { Mutex } from 'async-mutex';
import { dequal } from 'dequal/lite';

import type { Actor, RowFilter, RowReader, RowStore } from '@/domain/changes/change-handler';
import { pickEditableValues } from '@/domain/changes/editable-values';
import { TABLE_STREAMS, type Row, type TableName } from '@/domain/rows';

export type StoredRow<Table extends TableName = TableName> = {
  table: Table;
  row: Row<Table>;
  /** Unique per write, so it is the whole cursor. */
  revision: number;
  isDeleted: boolean;
  editedBy: { changed_by_user_id: string; changed_at: string };
  /** Everyone whom a task has been assigned to. */
  assigneeIds: readonly string[];
};

function matchesFilter(row: object, filter: object): boolean {
  return Object.entries(filter).every(([column, value]) => [value].flat().includes(Reflect.get(row, column)));
}

/** The rows of one organisation, in memory. */
export class OrganisationStore implements RowReader {
  readonly appliedChangeIds = new Set<string>();
  readonly photoFiles = new Map<string, Uint8Array>();
  readonly writeListeners = new Set<() => void>();
  private readonly entries = new Map<string, StoredRow>();
  private readonly mutex = new Mutex();
  private revision = 0;

  /** Includes a deleted row. */
  findEntry<Table extends TableName>(table: Table, id: string): StoredRow<Table> | undefined {
    return this.entries.get(`${table}/${id}`) as StoredRow<Table> | undefined;
  }

  /** Never in the middle of a write. */
  listEntries(): Promise<StoredRow[]> {
    return this.mutex.runExclusive(() => [...this.entries.values()]);
  }

  async findRow<Table extends TableName>(table: Table, id: string): Promise<Row<Table> | null> {
    const entry = this.findEntry(table, id);
    return entry && !entry.isDeleted ? entry.row : null;
  }

  async findRows<Table extends TableName>(table: Table, filter: RowFilter<Table>): Promise<Row<Table>[]> {
    return [...this.entries.values()]
      .filter((entry) => entry.table === table && !entry.isDeleted && matchesFilter(entry.row, filter))
      .map(({ row }) => row as Row<Table>);
  }

  /** Runs `action` as a transaction: one at a time, and undone when it throws. */
  write<Result>(
    actor: Actor,
    changedAt: string,
    action: (rows: RowStore) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const originalEntries = new Map<string, StoredRow | undefined>();
      try {
        const editedBy = { changed_by_user_id: actor.id, changed_at: changedAt };
        const result = await action(this.createRowStore(originalEntries, editedBy));
        if (originalEntries.size > 0) this.writeListeners.forEach((listener) => listener());
        return result;
      } catch (error) {
        originalEntries.forEach((entry, key) =>
          entry ? this.entries.set(key, entry) : this.entries.delete(key),
        );
        throw error;
      }
    });
  }

  private createRowStore(
    originalEntries: Map<string, StoredRow | undefined>,
    editedBy: StoredRow['editedBy'],
  ): RowStore {
    const putEntry = (table: TableName, row: Row<TableName>, isDeleted: boolean): void => {
      const key = `${table}/${row.id}`;
      const previous = this.entries.get(key);
      if (!originalEntries.has(key)) originalEntries.set(key, previous);
      const isEdit =
        previous && !dequal(pickEditableValues(table, previous.row), pickEditableValues(table, row));
      const assigneeIds = table === 'tasks' ? [(row as Row<'tasks'>).assignee_id] : [];
      this.revision += 1;
      this.entries.set(key, {
        table,
        row: isEdit && 'version' in row ? { ...row, version: row.version + 1 } : row,
        revision: this.revision,
        isDeleted,
        editedBy: previous && !isEdit ? previous.editedBy : editedBy,
        assigneeIds: [...(previous?.assigneeIds ?? []), ...assigneeIds],
      });
    };
    return {
      findRow: (table, id) => this.findRow(table, id),
      findRows: (table, filter) => this.findRows(table, filter),
      putRows: async (table, rows) => {
        for (const row of rows) {
          const isImmutable =
            TABLE_STREAMS[table] === 'history' && (await this.findRow(table, row.id)) !== null;
          if (!isImmutable) putEntry(table, row, false);
        }
      },
      deleteRows: async (table, ids) => {
        // An id without a row leaves an entry too, so that a photo that is uploaded after its deletion stays deleted.
        ids.forEach((id) =>
          putEntry(table, this.findEntry(table, id)?.row ?? ({ id } as Row<TableName>), true),
        );
      },
    };
  }
}
