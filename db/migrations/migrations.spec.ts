import { readFileSync } from 'node:fs';

import { parse as parseYaml } from 'yaml';

import { EDITABLE_FIELDS } from '@/domain/changes/editable-values';
import { TABLE_NAMES, type TableName } from '@/domain/rows';
import { openOfflineAccount } from '@/tests/support/offline-account';

type ObjectSchema = { properties: Record<string, { items?: { $ref: string } }> };

const { schemas } = (
  parseYaml(readFileSync('server/api/openapi.yaml', 'utf8')) as {
    components: { schemas: Record<string, ObjectSchema> };
  }
).components;

/** The property names of the table's row schema, or of the schema that has `suffix` after the row's name. */
function listPropertyNames(table: TableName, suffix = ''): string[] {
  const rowName = schemas.SyncTables?.properties[table]?.items?.$ref.split('/').pop();
  return Object.keys(schemas[`${rowName}${suffix}`]?.properties ?? {}).sort();
}

it.each(TABLE_NAMES)('table %s has the columns of its API row', async (table) => {
  const { database } = await openOfflineAccount();
  const columnNames = await database.write(async ({ schema }) => schema.getColumnNames(table));

  expect([...columnNames].sort()).toEqual(listPropertyNames(table));
});

it.each(TABLE_NAMES)('table %s has the editable fields of its update payload', (table) => {
  expect([...(EDITABLE_FIELDS[table] ?? [])].sort()).toEqual(listPropertyNames(table, 'Update'));
});
