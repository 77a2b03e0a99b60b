import { randomUUID } from 'node:crypto';

import { buildUndoChange } from '@/domain/verification/build-scan-change';
import { getItemId } from '@/domain/verification/verification-item';
import { buildMovementInsert } from '@/tests/support/build-changes';

import type { SimulatedDevice } from '../simulated-device';
import { ACTIVE_ASSET, CONDITIONS, createName, defineChangeAction, type SimulatedAction } from './action';

/** "Move here", and half of the time an undo of the scan, which reverses it. */
async function moveToFoundRoom(device: SimulatedDevice): Promise<void> {
  const item = await device.pickRow('verification_items', 'found_location_id != registered_location_id');
  if (!item?.found_location_id) return;
  const asset = await device.pickRow('assets', `id = '${item.asset_id}'`);
  if (asset === undefined) return;
  const move = buildMovementInsert(asset, { kind: 'move', to_location_id: item.found_location_id });
  await device.saveAction({ changes: [move] });
  if (device.random.nextBoolean(0.5))
    await device.saveAction({ changes: [buildUndoChange(item.run_id, asset.id)] });
}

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
  { weight: 3, perform: moveToFoundRoom },
  defineChangeAction(2, async (device) => {
    const item = await device.pickRow('verification_items', 'at IS NOT NULL');
    return item && { type: 'verification_items.delete', record_id: item.id, payload: {} };
  }),
];
