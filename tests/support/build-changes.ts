import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '@/domain/changes/change';
import type { Asset, Schemas } from '@/domain/rows';

export function buildCategoryInsert(name = 'Laptop'): ChangeInput<'categories.insert'> {
  return { type: 'categories.insert', record_id: randomUUID(), payload: { name } };
}

export function buildLocationInsert(
  name = 'Room 1',
  values: Partial<Schemas['LocationInsert']> = {},
): ChangeInput<'locations.insert'> {
  return { type: 'locations.insert', record_id: randomUUID(), payload: { name, kind: 'room', ...values } };
}

export function buildPersonInsert(displayName = 'Priya Nair'): ChangeInput<'user_profiles.insert'> {
  return { type: 'user_profiles.insert', record_id: randomUUID(), payload: { display_name: displayName } };
}

export function buildAssetInsert(
  values: Partial<Schemas['AssetInsert']> & Pick<Asset, 'category_id' | 'location_id'>,
): ChangeInput<'assets.insert'> {
  return {
    type: 'assets.insert',
    record_id: randomUUID(),
    payload: {
      code: 'A-0001',
      description: 'Dell Latitude',
      condition: 'good',
      movement_id: randomUUID(),
      ...values,
    },
  };
}

export function buildAssetUpdate(
  assetId: string,
  payload: Schemas['AssetUpdate'],
): ChangeInput<'assets.update'> {
  return { type: 'assets.update', record_id: assetId, payload };
}

/** `asset` is the row as the user sees it. */
export function buildMovementInsert(
  asset: Pick<Asset, 'id' | 'custody_movement_id'>,
  values: Omit<Schemas['MovementInsert'], 'asset_id'>,
): ChangeInput<'movements.insert'> {
  return {
    type: 'movements.insert',
    record_id: randomUUID(),
    payload: { asset_id: asset.id, base_movement_id: asset.custody_movement_id, ...values },
  };
}
