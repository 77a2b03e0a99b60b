import type { SqliteConnection } from '@/services/services';

type RawRow = Record<string, unknown>;

export type Schema = {
  /** The writable columns of a table. */
  getColumnNames(table: string): readonly string[];
  /** The SQL of the triggers on a table. */
  getTriggerSql(table: string): string;
  decodeRows<Row>(rows: RawRow[]): Row[];
};

/** Reads the columns from the database itself, so that a migration is the only place that lists them. */
export async function loadSchema(connection: SqliteConnection): Promise<Schema> {
  const columns = await connection.selectRows<{ table_name: string; name: string; type: string }>(
    `SELECT tables.name AS table_name, columns.name, columns.type
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
    [],
  );
  const triggers = await connection.selectRows<{ table_name: string; sql: string }>(
    `SELECT tbl_name AS table_name, group_concat(sql, ' ') AS sql
     FROM sqlite_schema WHERE type = 'trigger' GROUP BY tbl_name`,
    [],
  );
  const getNames = (type: string): Set<string> =>
    new Set(columns.filter((column) => column.type === type).map(({ name }) => name));
  const jsonNames = getNames('JSON_TEXT');
  const booleanNames = getNames('BOOLEAN');
  const namesByTable = new Map<string, string[]>();
  for (const { table_name, name } of columns) {
    namesByTable.set(table_name, [...(namesByTable.get(table_name) ?? []), name]);
  }

  return {
    getColumnNames: (table) => namesByTable.get(table) ?? [],
    getTriggerSql: (table) => triggers.find(({ table_name }) => table_name === table)?.sql ?? '',
    decodeRows<Row>(rows: RawRow[]) {
      for (const name of Object.keys(rows[0] ?? {})) {
        if (jsonNames.has(name)) {
          for (const row of rows) row[name] = row[name] === null ? null : JSON.parse(row[name] as string);
        } else if (booleanNames.has(name) || /^(is|has)_/.test(name)) {
          for (const row of rows) row[name] = Boolean(row[name]);
        }
      }
      return rows as Row[];
    },
  };
}
