import { runAssetIndexStep } from '@/db/assets/asset-index';
import type { Asset, Schemas } from '@/domain/rows';
import { buildAssetInsert, buildAssetUpdate, buildMovementInsert } from '@/tests/support/build-changes';

import type { SimulatedDevice } from '../simulated-device';
import { ACTIVE_ASSET, CONDITIONS, createName, defineChangeAction, type SimulatedAction } from './action';

async function buildMovementValues(
  device: SimulatedDevice,
  asset: Asset,
): Promise<Omit<Schemas['MovementInsert'], 'asset_id'>> {
  const { random } = device;
  const to_user_id = (await device.pickRow('user_profiles'))?.id;
  const to_location_id = (await device.pickRow('locations'))?.id;
  const isOut = asset.checked_out_at !== null;
  const due_at = new Date(Date.now() + 86_400_000).toISOString();
  if (random.nextBoolean(0.03)) return { kind: 'dispose', note: 'Scrapped' };
  return random.pickItem([
    { kind: 'check_out', to_user_id, due_at, is_transfer: isOut },
    isOut
      ? { kind: 'check_in', condition: random.pickItem(CONDITIONS) }
      : { kind: 'check_out', to_location_id },
    isOut ? { kind: 'check_in' } : { kind: 'verify', condition: random.pickItem(CONDITIONS) },
    isOut ? { kind: 'extend', due_at } : { kind: 'move', to_location_id },
  ]);
}

export const ASSET_ACTIONS: readonly SimulatedAction[] = [
  // A TestDevice has no background indexer.
  { weight: 8, perform: ({ app }) => app.account.database.write(runAssetIndexStep) },
  defineChangeAction(
    10,
    async (device) => {
      const category = await device.pickRow('categories');
      const location = await device.pickRow('locations');
      // Devices that register within the same few seconds sometimes choose the same code.
      const code = device.random.nextBoolean(0.2) ? `N-${Math.floor(Date.now() / 2000)}` : createName();
      return (
        category && location && buildAssetInsert({ code, category_id: category.id, location_id: location.id })
      );
    },
    'asset',
  ),
  defineChangeAction(12, async (device) => {
    const asset = await device.pickRow('assets', ACTIVE_ASSET);
    const payload = device.random.pickItem<Schemas['AssetUpdate']>([
      { description: createName() },
      { condition: device.random.pickItem(CONDITIONS) },
      {
        custom: {
          [device.random.pickItem(['colour', 'size'])]: device.random.pickItem([createName(), null]),
        },
      },
      { alternate_codes: [createName()], serial_number: createName() },
    ]);
    return asset && buildAssetUpdate(asset.id, payload);
  }),
  defineChangeAction(
    25,
    async (device) => {
      const asset = await device.pickRow('assets', ACTIVE_ASSET);
      return asset && buildMovementInsert(asset, await buildMovementValues(device, asset));
    },
    'movement_batch',
  ),
  defineChangeAction(2, async (device) => {
    const asset = await device.pickRow('assets');
    if (asset?.deleted_at) return buildAssetUpdate(asset.id, { deleted_at: null });
    return asset && { type: 'assets.delete', record_id: asset.id, payload: {} };
  }),
  defineChangeAction(1, async (device) => {
    const photo = await device.pickRow('photos', "parent_type = 'asset'");
    return photo && { type: 'photos.delete', record_id: photo.id, payload: {} };
  }),
];
