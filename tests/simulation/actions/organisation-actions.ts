import { randomUUID } from 'node:crypto';

import type { TableName } from '@/domain/rows';
import { buildCategoryInsert, buildLocationInsert, buildPersonInsert } from '@/tests/support/build-changes';

import type { SimulatedDevice } from '../simulated-device';
import { createName, defineChangeAction, type SimulatedAction } from './action';

const NAMED_TABLES = [
  'organisations',
  'locations',
  'categories',
  'form_templates',
  'cost_centres',
] satisfies TableName[];

async function mergeRecords(device: SimulatedDevice): Promise<unknown> {
  const table = device.random.pickItem(['locations', 'categories'] as const);
  const source = await device.pickRow(table, 'merged_into_id IS NULL');
  const target = await device.pickRow(table, 'merged_into_id IS NULL');
  if (source === undefined || target === undefined) return undefined;
  return device.app.account.api.POST('/merge', {
    body: { table, source_id: source.id, target_id: target.id },
  });
}

export const ORGANISATION_ACTIONS: readonly SimulatedAction[] = [
  { weight: 1, perform: mergeRecords },
  defineChangeAction(2, async ({ random }) =>
    random.pickItem([
      buildCategoryInsert(createName()),
      buildLocationInsert(createName()),
      buildPersonInsert(createName()),
      { type: 'cost_centres.insert', record_id: randomUUID(), payload: { name: createName() } },
      { type: 'form_templates.insert', record_id: randomUUID(), payload: { name: createName(), fields: [] } },
    ]),
  ),
  defineChangeAction(2, async (device) => {
    const table = device.random.pickItem(NAMED_TABLES);
    const row = await device.pickRow(table);
    return row && { type: `${table}.update`, record_id: row.id, payload: { name: createName() } };
  }),
  defineChangeAction(1, async (device) => {
    const location = await device.pickRow('locations');
    const parent_id = (await device.pickRow('locations'))?.id;
    return location && { type: 'locations.update', record_id: location.id, payload: { parent_id } };
  }),
  defineChangeAction(1, async (device) => {
    const person = await device.pickRow('user_profiles');
    return (
      person && {
        type: 'user_profiles.update',
        record_id: person.id,
        payload: { display_name: createName() },
      }
    );
  }),
];
