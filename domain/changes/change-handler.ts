import type { Change, ChangeType } from '@/domain/changes/change';
import type { Permission } from '@/domain/has-permission';
import type { Row, TableName, UserProfile } from '@/domain/rows';

/** Column values to match. An array matches any of its elements. */
export type RowFilter<Table extends TableName> = {
  [Column in keyof Row<Table>]?: Row<Table>[Column] | readonly Row<Table>[Column][];
};

export type RowReader = {
  findRow<Table extends TableName>(table: Table, id: string): Promise<Row<Table> | null>;
  findRows<Table extends TableName>(table: Table, filter: RowFilter<Table>): Promise<Row<Table>[]>;
};

/** The rows that a change acts on: SQLite on a device, memory in the fake API. */
export type RowStore = RowReader & {
  /** Inserts or replaces. In a history table, an existing row is left as it is. */
  putRows<Table extends TableName>(table: Table, rows: readonly Row<Table>[]): Promise<void>;
  deleteRows(table: TableName, ids: readonly string[]): Promise<void>;
};

export type Actor = Pick<UserProfile, 'id' | 'org_id' | 'role'>;

export type ChangeHandler<Type extends ChangeType> = {
  /** Omitted, or undefined for this change, when every role may make it. */
  getPermission?(change: Change<Type>, actor: Actor): Permission | undefined;
  /** Defaults to `record_id`. See `PendingChange.subject_id`. */
  getSubjectId?(change: Change<Type>): string;
  /** Throws the `RuleError` that the server would answer. Runs once, before the change is queued. */
  validate(rows: RowReader, change: Change<Type>, actor: Actor): Promise<void>;
  /**
   * The local effect. It runs again on newer rows after each pull, possibly on rows that already include it, so it
   * is idempotent and does nothing when it no longer applies. It leaves `version` alone: only the server counts.
   */
  apply(rows: RowStore, change: Change<Type>, actor: Actor): Promise<void>;
};

export type ChangeHandlers = { [Type in ChangeType]?: ChangeHandler<Type> };
