import type { PendingChange } from '@/domain/changes/change';
import type { Asset } from '@/domain/rows';
import { getItemId } from '@/domain/verification/verification-item';

/** Rewrites a dependant of a refused registration so that it acts on `asset`, which already has the code. */
export function redirectToAsset(
  change: PendingChange,
  registration: PendingChange & { type: 'assets.insert' },
  asset: Asset,
): PendingChange {
  const isAboutAsset = 'asset_id' in change.payload && change.payload.asset_id === registration.record_id;
  const subject_id = change.subject_id === registration.record_id ? asset.id : change.subject_id;

  if (change.record_id === registration.record_id) {
    // The edit was based on another row. Version 0 makes it a conflict, so that the user compares the two.
    return { ...change, subject_id, record_id: asset.id, base_version: 0 };
  }
  if (!isAboutAsset) return change;

  if (change.type === 'verification_items.insert') {
    const record_id = getItemId(change.payload.run_id, asset.id);
    return { ...change, subject_id, record_id, payload: { ...change.payload, asset_id: asset.id } };
  }
  // When the asset is already with someone, the stale base is kept so that the user decides on a custody conflict.
  const followsRegistration =
    change.type === 'movements.insert' &&
    change.payload.base_movement_id === registration.payload.movement_id &&
    asset.checked_out_at === null;
  const base = followsRegistration ? { base_movement_id: asset.custody_movement_id } : {};
  return {
    ...change,
    subject_id,
    payload: { ...change.payload, ...base, asset_id: asset.id },
  } as PendingChange;
}
