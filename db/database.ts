import type { Schema } from '@/db/load-schema';
import type { SqlValue, Unsubscribe } from '@/services/services';

export type Reader = {
  /** Decodes result columns that are named like a JSON_TEXT or BOOLEAN column, or that start with `is_` or `has_`. */
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  selectRow<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row | null>;
};

export type Transaction = Reader & {
  schema: Schema;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
};

export type WriteListener = (tableNames: ReadonlySet<string>) => void;

/** One connection behind a mutex. A callback must use the reader or transaction it is given, or it deadlocks. */
export type Database = {
  /** `onTableRead` receives the name of each table that `query` selects from. */
  read<Result>(
    query: (reader: Reader) => Promise<Result>,
    onTableRead?: (name: string) => void,
  ): Promise<Result>;
  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit with the tables that its statements and their triggers name. */
  subscribe(listener: WriteListener): Unsubscribe;
  close(): Promise<void>;
};
