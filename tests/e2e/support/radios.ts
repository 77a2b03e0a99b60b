import { randomUUID } from 'node:crypto';

import type { ApiSession } from '@/dev/demo/api-session';

export type Radio = { id: string; code: string };

/** Registers `count` radios, coded R-1 onwards, in a new location named Store. */
export async function registerRadios(api: ApiSession, count: number): Promise<[Radio, ...Radio[]]> {
  const category_id = await api.insertRow('categories', { name: 'Radio' });
  const location_id = await api.insertRow('locations', { name: 'Store', kind: 'store' });
  const radios = Array.from({ length: count }, (_, index) => ({ id: randomUUID(), code: `R-${index + 1}` }));
  await api.pushChanges(
    radios.map(({ id, code }) => ({
      table: 'assets',
      op: 'insert',
      record_id: id,
      payload: {
        code,
        description: 'Motorola radio',
        condition: 'good',
        category_id,
        location_id,
        movement_id: randomUUID(),
      },
    })),
  );
  return radios as [Radio, ...Radio[]];
}

/** Checks `radios` out to a new person named `displayName`, and resolves to the person's id. */
export async function checkOutRadios(
  api: ApiSession,
  radios: readonly Radio[],
  displayName: string,
): Promise<string> {
  const personId = await api.insertRow('user_profiles', { display_name: displayName });
  await api.pushChanges(
    radios.map(({ id }) => ({
      table: 'movements',
      op: 'insert',
      record_id: randomUUID(),
      payload: { asset_id: id, kind: 'check_out', to_user_id: personId },
    })),
  );
  return personId;
}
