import { randomUUID } from 'node:crypto';

import { requireData, type ApiSession, type NewChange } from '@/dev/demo/api-session';
import type { Asset, Problem, Schemas } from '@/domain/rows';

export type AssetPayload = Schemas['AssetInsert'];

/** Creates a category and a location, and resolves to a valid payload with a code of its own. */
export async function buildAssetPayload(session: ApiSession): Promise<AssetPayload> {
  return {
    code: `A-${randomUUID()}`,
    description: 'Dell Latitude',
    category_id: await session.insertRow('categories', { name: 'Laptop' }),
    location_id: await session.insertRow('locations', { name: 'Room 1', kind: 'room' }),
    condition: 'good',
    movement_id: randomUUID(),
  };
}

export async function pullAsset(session: ApiSession, id: string): Promise<Asset> {
  const asset = (await session.pullRows('assets')).find((row) => row.id === id);
  if (asset === undefined) throw new Error(`The pull has no asset ${id}`);
  return asset;
}

export async function registerAsset(session: ApiSession): Promise<Asset> {
  return pullAsset(session, await session.insertRow('assets', await buildAssetPayload(session)));
}

/** Pushes changes that the server is expected to refuse, and resolves to its problem. */
export async function pushRefused(
  { client }: ApiSession,
  ...newChanges: NewChange[]
): Promise<Problem | undefined> {
  const changes = newChanges.map((change) => ({ id: randomUUID(), ...change }));
  return (await client.POST('/changes', { body: { changes } })).error;
}

export function pullPage(
  { client }: ApiSession,
  query: { since?: string; stream?: Schemas['SyncStream'] } = {},
): Promise<Schemas['SyncPage']> {
  return requireData(client.GET('/sync', { params: { query } }));
}
