import type { Resolution } from '@/db/sync/resolve-changes';
import { isRefusedChange, type PendingChange } from '@/domain/changes/change';

import { createName } from './actions/action';
import type { SimulatedDevice } from './simulated-device';

function listResolutions({ state, type, problem }: PendingChange): Resolution[] {
  if (state === 'conflict') return [{ kind: 'keep_mine' }, { kind: 'discard' }];
  if (type === 'assets.insert' && problem?.error_code === 'duplicate_code') {
    return [{ kind: 'change_code', code: createName() }, { kind: 'use_existing_asset' }, { kind: 'discard' }];
  }
  return [{ kind: 'retry' }, { kind: 'discard' }, { kind: 'discard' }];
}

/** Decides on each refused change at random, or discards them all when `isDiscarding`. */
export async function resolveRefusals(device: SimulatedDevice, isDiscarding = false): Promise<void> {
  const changes = await device.app.listPendingChanges();
  const change = changes.find(isRefusedChange);
  if (change === undefined) return;
  await device.resolveChange(
    change.id,
    isDiscarding ? { kind: 'discard' } : device.random.pickItem(listResolutions(change)),
  );
  await resolveRefusals(device, isDiscarding);
}
