import { OrganisationStore } from '@/dev/fake-api/organisation-store';
import type { Change } from '@/domain/changes/change';
import type { Actor } from '@/domain/changes/change-handler';
import { getChangeHandler } from '@/domain/changes/change-handlers';
import type { Row, TableName } from '@/domain/rows';

export type RowsByTable = { [Table in TableName]?: readonly Partial<Row<Table>>[] };

/** Validates and applies one change to `initialRows`, and resolves to the rows after it. */
export async function applyToRows(
  initialRows: RowsByTable,
  change: Change,
  actor: Actor,
): Promise<OrganisationStore> {
  const store = new OrganisationStore();
  await store.write(actor, change.occurred_at, async (rows) => {
    for (const [table, tableRows] of Object.entries(initialRows)) {
      await rows.putRows(table as TableName, tableRows as Row<TableName>[]);
    }
    const handler = getChangeHandler(change.type);
    await handler.validate(rows, change, actor);
    await handler.apply(rows, change, actor);
  });
  return store;
}
