import type { Change } from '@/domain/changes/change';
import type { Actor, RowStore } from '@/domain/changes/change-handler';
import { applyMovement, findMovementRefusal } from '@/domain/checkout/apply-movement';
import type { Asset, Movement, Schemas, VerificationItem } from '@/domain/rows';
import { buildPendingItem } from '@/domain/verification/verification-item';

/** Keeps what an undo restores. `asset` is the row before the scan. */
function recordPreviousValues(item: VerificationItem, asset: Asset): VerificationItem {
  return {
    ...item,
    ...(item.at === null && {
      registered_location_id: asset.location_id,
      previous_status: asset.status,
      previous_verified_at: asset.last_verified_at,
    }),
    // The conditions differ on the first scan, and after a change outside this run.
    ...(item.condition !== asset.condition && {
      previous_condition: asset.condition,
      previous_condition_at: asset.condition_at,
    }),
  };
}

/**
 * A scan that arrives after a later one only fills what that one left empty. An amendment, which has `is_scanned`
 * false and may be made anywhere, keeps the recorded position.
 */
function mergeScan(
  item: VerificationItem,
  { found_location_id, note, is_scanned = true }: Schemas['VerificationItemInsert'],
  { at, by_user_id, lat, lng, accuracy_m }: Movement,
): VerificationItem {
  const isLatest = item.at === null || at >= item.at;
  return {
    ...item,
    result: item.is_expected ? 'found' : 'unexpected',
    is_scanned: item.is_scanned || is_scanned,
    ...(found_location_id && (isLatest || item.found_location_id === null) && { found_location_id }),
    ...(note !== undefined && (isLatest || item.note === '') && { note }),
    ...(lat !== null && ((isLatest && is_scanned) || item.lat === null) && { lat, lng, accuracy_m }),
    ...(isLatest && { by_user_id, at }),
  };
}

export async function applyScan(
  rows: RowStore,
  { id, record_id, occurred_at, payload }: Change<'verification_items.insert'>,
  actor: Actor,
): Promise<void> {
  const run = await rows.findRow('verification_runs', payload.run_id);
  const asset = await rows.findRow('assets', payload.asset_id);
  if (run === null || asset === null || findMovementRefusal(asset, { kind: 'verify' }) !== null) return;

  const verified = applyMovement(
    asset,
    { id, at: occurred_at, by_user_id: actor.id },
    { ...payload, kind: 'verify', to_location_id: payload.found_location_id },
  );
  await rows.putRows('assets', [verified.asset]);
  await rows.putRows('movements', [{ ...verified.movement, run_id: run.id }]);
  if (run.status === 'closed') return;

  const item =
    (await rows.findRow('verification_items', record_id)) ?? buildPendingItem(run.id, asset, false);
  const scannedItem = mergeScan(recordPreviousValues(item, asset), payload, verified.movement);
  await rows.putRows('verification_items', [{ ...scannedItem, condition: verified.asset.condition }]);
}
