import { randomUUID } from 'node:crypto';

import { validateLocationParent } from '@/domain/admin/location-handlers';
import type { RowFilter, RowStore } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import type { Row, Schemas, TableName } from '@/domain/rows';

import { createEmptyResponse, type Routes } from '../route';

type Merge = { rows: RowStore; sourceId: string; targetId: string; actorId: string; at: string };
type MergeableRow = Row<Schemas['MergeableTable']>;

async function updateRows<Table extends TableName>(
  rows: RowStore,
  table: Table,
  filter: RowFilter<Table>,
  values: Partial<Row<Table>>,
): Promise<Row<Table>[]> {
  const updatedRows = (await rows.findRows(table, filter)).map((row) => ({ ...row, ...values }));
  await rows.putRows(table, updatedRows);
  return updatedRows;
}

async function moveAssets(
  { rows, sourceId, targetId, actorId, at }: Merge,
  column: 'holder_user_id' | 'location_id' | 'category_id',
): Promise<void> {
  const assets = await updateRows(
    rows,
    'assets',
    { [column]: sourceId },
    { [column]: targetId, updated_at: at },
  );
  const edit = {
    previous_values: { [column]: sourceId },
    new_values: { [column]: targetId },
    by_user_id: actorId,
    at,
  };
  await rows.putRows(
    'asset_edits',
    assets.map(({ id }) => ({ ...edit, id: randomUUID(), asset_id: id })),
  );
}

function listUnclosedRuns(rows: RowStore): Promise<Row<'verification_runs'>[]> {
  return rows.findRows('verification_runs', { status: ['open', 'submitted'] });
}

async function moveProfileReferences(merge: Merge): Promise<void> {
  const { rows, sourceId, targetId, actorId, at } = merge;
  const source = await rows.findRow('user_profiles', sourceId);
  const target = await rows.findRow('user_profiles', targetId);
  if (sourceId === actorId || (source?.email && !target?.email)) throw new RuleError('account_not_mergeable');

  await moveAssets(merge, 'holder_user_id');
  const tasks = await updateRows(rows, 'tasks', { assignee_id: sourceId }, { assignee_id: targetId });
  const note = { text: '', status: null, assignee_id: targetId, photo_count: 0, by_user_id: actorId, at };
  await rows.putRows(
    'task_notes',
    tasks.map(({ id }) => ({ ...note, id: randomUUID(), kind: 'assignment', task_id: id })),
  );
  for (const { id, assignee_ids } of await listUnclosedRuns(rows)) {
    if (!assignee_ids.includes(sourceId)) continue;
    const otherIds = assignee_ids.filter((assigneeId) => ![sourceId, targetId].includes(assigneeId));
    await updateRows(rows, 'verification_runs', { id }, { assignee_ids: [...otherIds, targetId] });
  }
  await updateRows(rows, 'user_profiles', { id: sourceId }, { active: false, email: null });
}

async function moveLocationReferences(merge: Merge): Promise<void> {
  const { rows, sourceId, targetId } = merge;
  await validateLocationParent(
    rows,
    sourceId,
    (await rows.findRow('locations', targetId))?.parent_id ?? null,
  );
  const balances = await rows.findRows('stock_balances', { location_id: sourceId });
  if (balances.some(({ quantity }) => quantity > 0)) throw new RuleError('store_not_empty');
  const takes = await rows.findRows('stock_takes', { location_id: sourceId, status: ['open', 'submitted'] });
  if (takes.length > 0) throw new RuleError('take_already_open');

  await rows.deleteRows(
    'stock_balances',
    balances.map(({ id }) => id),
  );
  await moveAssets(merge, 'location_id');
  await updateRows(rows, 'assets', { return_location_id: sourceId }, { return_location_id: targetId });
  await updateRows(rows, 'locations', { parent_id: sourceId }, { parent_id: targetId });
  const runIds = (await listUnclosedRuns(rows)).map(({ id }) => id);
  await updateRows(
    rows,
    'verification_runs',
    { id: runIds, location_id: sourceId },
    { location_id: targetId },
  );
  for (const column of ['registered_location_id', 'found_location_id']) {
    await updateRows(
      rows,
      'verification_items',
      { run_id: runIds, [column]: sourceId },
      { [column]: targetId },
    );
  }
}

const RULES_BY_TABLE = {
  user_profiles: { moveReferences: moveProfileReferences, inheritedFields: ['staff_number'] },
  locations: { moveReferences: moveLocationReferences, inheritedFields: ['lat', 'lng'] },
  categories: {
    moveReferences: (merge: Merge) => moveAssets(merge, 'category_id'),
    inheritedFields: ['icon', 'form_template_id'],
  },
};

function isRetired(row: MergeableRow): boolean {
  return row.merged_into_id !== null || ('active' in row ? !row.active : row.archived_at !== null);
}

async function applyMerge(merge: Merge, { table, is_archival }: Schemas['MergeRequest']): Promise<unknown> {
  const { rows, sourceId, targetId, at } = merge;
  const source = await rows.findRow(table, sourceId);
  const target = await rows.findRow(table, targetId);
  if (source === null || target === null) throw new RuleError('unknown_reference');
  if (source.merged_into_id === targetId) return;
  if (sourceId === targetId || (is_archival && table === 'user_profiles'))
    throw new RuleError('invalid_value');
  if (source.merged_into_id !== null || isRetired(target)) throw new RuleError('unknown_reference');

  const { moveReferences, inheritedFields } = RULES_BY_TABLE[table];
  await moveReferences(merge);
  if (is_archival) return updateRows(rows, table, { id: sourceId }, { archived_at: at });
  await updateRows(rows, table, { id: sourceId }, { merged_into_id: targetId });
  await updateRows(rows, table, { merged_into_id: sourceId }, { merged_into_id: targetId });
  const inherited = inheritedFields.map((field) => [
    field,
    Reflect.get(target, field) ?? Reflect.get(source, field),
  ]);
  return updateRows(rows, table, { id: targetId }, Object.fromEntries(inherited));
}

export const MERGE_ROUTES: Routes = {
  'POST /merge': async ({ accounts, readJson, requireCaller }) => {
    const { actor, store } = await requireCaller('manageOrganisation');
    const request = await readJson<Schemas['MergeRequest']>();
    const { source_id: sourceId, target_id: targetId } = request;
    const sourceEmail = (await store.findRow('user_profiles', sourceId))?.email;
    const at = new Date().toISOString();
    await store.write(actor, at, (rows) =>
      applyMerge({ rows, sourceId, targetId, actorId: actor.id, at }, request),
    );
    if (sourceEmail) accounts.accountsByEmail.delete(sourceEmail);
    return createEmptyResponse();
  },
};
