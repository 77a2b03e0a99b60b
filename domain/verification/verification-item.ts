import { v5 as createUuidV5 } from 'uuid';

import type { Asset, VerificationItem, VerificationRun } from '@/domain/rows';

/** Every device derives the same id for an asset's item in a run. */
export function getItemId(runId: string, assetId: string): string {
  return createUuidV5(assetId, runId);
}

/** The values of an item that has no scan. */
export const UNSCANNED_VALUES = {
  result: 'pending',
  found_location_id: null,
  condition: null,
  previous_condition: null,
  previous_condition_at: null,
  previous_status: null,
  previous_verified_at: null,
  is_scanned: false,
  note: '',
  lat: null,
  lng: null,
  accuracy_m: null,
  by_user_id: null,
  at: null,
} as const satisfies Partial<VerificationItem>;

export function buildPendingItem(runId: string, asset: Asset, isExpected: boolean): VerificationItem {
  return {
    ...UNSCANNED_VALUES,
    id: getItemId(runId, asset.id),
    run_id: runId,
    asset_id: asset.id,
    is_expected: isExpected,
    registered_location_id: asset.location_id,
    custody_movement_id: asset.custody_movement_id,
  };
}

export function isMisplaced(item: VerificationItem): boolean {
  return item.found_location_id !== null && item.found_location_id !== item.registered_location_id;
}

/** Whether a misplaced asset is now registered in the room where it was found. */
export function isMovedToFoundRoom(item: VerificationItem, asset: Pick<Asset, 'location_id'>): boolean {
  return isMisplaced(item) && asset.location_id === item.found_location_id;
}

/** Whether an unscanned asset was moved, checked out, retired or verified elsewhere after the run was created. */
export function isAccountedFor(run: VerificationRun, item: VerificationItem, asset: Asset): boolean {
  if (asset.deleted_at !== null) return true;
  if (asset.status === 'missing') return false;
  if (asset.last_verified_at !== null && asset.last_verified_at > run.created_at) return true;
  const isOnlyExtended =
    run.includes_checked_out &&
    asset.checked_out_at !== null &&
    asset.checked_out_at <= run.created_at &&
    asset.location_id === item.registered_location_id;
  return asset.custody_movement_id !== item.custody_movement_id && !isOnlyExtended;
}
