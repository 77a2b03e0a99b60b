import { randomUUID } from 'node:crypto';

import { getItemId } from '@/domain/verification/verification-item';
import { buildMovementInsert } from '@/tests/support/build-changes';

import { ACTIVE_ASSET, CONDITIONS, createName, defineChangeAction, type SimulatedAction } from './action';

export const VERIFICATION_ACTIONS: readonly SimulatedAction[] = [
  defineChangeAction(1, async (device) => {
    const location = await device.pickRow('locations');
    return (
      location && {
        type: 'verification_runs.insert',
        record_id: randomUUID(),
        payload: { name: createName(), location_id: location.id },
      }
    );
  }),
  defineChangeAction(2, async (device) => {
    const run = await device.pickRow('verification_runs', "status != 'closed'");
    const status = run?.status === 'open' ? 'submitted' : device.random.pickItem(['open', 'closed'] as const);
    return run && { type: 'verification_runs.update', record_id: run.id, payload: { status } };
  }),
  defineChangeAction(
    8,
    async (device) => {
      const run = await device.pickRow('verification_runs', "status = 'open'");
      const asset = await device.pickRow('assets', ACTIVE_ASSET);
      if (run === undefined || asset === undefined) return undefined;
      const condition = device.random.pickItem([...CONDITIONS, undefined]);
      return {
        type: 'verification_items.insert',
        record_id: getItemId(run.id, asset.id),
        payload: { run_id: run.id, asset_id: asset.id, found_location_id: run.location_id, condition },
      };
    },
    'verification',
  ),
  // "Move here", which an undo of the scan reverses.
  defineChangeAction(2, async (device) => {
    const item = await device.pickRow('verification_items', 'found_location_id != registered_location_id');
    if (!item?.found_location_id) return undefined;
    const asset = await device.pickRow('assets', `id = '${item.asset_id}'`);
    return asset && buildMovementInsert(asset, { kind: 'move', to_location_id: item.found_location_id });
  }),
  defineChangeAction(2, async (device) => {
    const item = await device.pickRow('verification_items', 'at IS NOT NULL');
    return item && { type: 'verification_items.delete', record_id: item.id, payload: {} };
  }),
];
