import { getLaterTimestamp } from '@/domain/changes/effects';
import type { Asset, AssetStatus, Movement, Schemas } from '@/domain/rows';

type MovementPayload = Schemas['MovementInsert'];
export type MovementStamp = Pick<Movement, 'id' | 'at' | 'by_user_id'>;
export type MovementRefusal = 'asset_deleted' | 'asset_disposed' | 'already_checked_out' | 'not_checked_out';

const CLOSED_CHECK_OUT = {
  holder_user_id: null,
  checked_out_at: null,
  due_at: null,
  return_location_id: null,
};

export function hasOpenCheckOut(asset: Pick<Asset, 'checked_out_at'>): boolean {
  return asset.checked_out_at !== null;
}

export function getFoundStatus(asset: Pick<Asset, 'checked_out_at'>): AssetStatus {
  return hasOpenCheckOut(asset) ? 'checked_out' : 'available';
}

/** Why the asset's state rules out this kind of movement, or null when it allows it. */
export function findMovementRefusal(
  asset: Pick<Asset, 'deleted_at' | 'status' | 'checked_out_at'>,
  { kind, is_transfer }: Pick<MovementPayload, 'kind' | 'is_transfer'>,
): MovementRefusal | null {
  if (asset.deleted_at !== null) return 'asset_deleted';
  if (asset.status === 'disposed') return 'asset_disposed';
  if (kind === 'check_out' && hasOpenCheckOut(asset) && !is_transfer) return 'already_checked_out';
  if (kind === 'check_in' && !hasOpenCheckOut(asset) && asset.status !== 'missing') return 'not_checked_out';
  if (kind === 'extend' && !hasOpenCheckOut(asset)) return 'not_checked_out';
  return null;
}

function getCustodyValues(asset: Asset, payload: MovementPayload, at: string): Partial<Asset> {
  const location_id = payload.to_location_id ?? asset.location_id;
  switch (payload.kind) {
    case 'check_out':
      return {
        status: 'checked_out',
        holder_user_id: payload.to_user_id ?? null,
        location_id,
        checked_out_at: at,
        due_at: payload.due_at ?? null,
        return_location_id: asset.return_location_id ?? asset.location_id,
      };
    case 'check_in':
      return {
        ...CLOSED_CHECK_OUT,
        status: 'available',
        location_id: payload.to_location_id ?? asset.return_location_id ?? asset.location_id,
      };
    case 'move':
    case 'register':
      return { status: getFoundStatus(asset), location_id };
    case 'extend':
      return { due_at: payload.due_at ?? null };
    case 'dispose':
      return { ...CLOSED_CHECK_OUT, status: 'disposed' };
    case 'verify':
      return {
        status: getFoundStatus(asset),
        last_verified_at: getLaterTimestamp(asset.last_verified_at, at),
      };
  }
}

export function buildMovement(stamp: MovementStamp, payload: MovementPayload): Movement {
  return {
    ...stamp,
    asset_id: payload.asset_id,
    kind: payload.kind,
    from_location_id: null,
    to_location_id: payload.to_location_id ?? null,
    from_user_id: null,
    to_user_id: payload.to_user_id ?? null,
    due_at: payload.due_at ?? null,
    note: payload.note ?? '',
    condition: payload.condition ?? null,
    is_transfer: payload.is_transfer ?? false,
    batch_id: payload.batch_id ?? stamp.id,
    run_id: null,
    lat: payload.lat ?? null,
    lng: payload.lng ?? null,
    accuracy_m: payload.accuracy_m ?? null,
  };
}

/** The asset after the movement, and the movement's row. `findMovementRefusal` must allow the movement. */
export function applyMovement(
  asset: Asset,
  stamp: MovementStamp,
  payload: MovementPayload,
): { asset: Asset; movement: Movement } {
  const isVerification = payload.kind === 'verify';
  // A condition that arrives late does not replace one that was observed after it.
  const conditionValues =
    payload.condition && stamp.at >= asset.condition_at
      ? { condition: payload.condition, condition_at: stamp.at }
      : {};
  const movedAsset: Asset = {
    ...asset,
    ...getCustodyValues(asset, payload, stamp.at),
    ...conditionValues,
    custody_movement_id: isVerification ? asset.custody_movement_id : stamp.id,
    updated_at: stamp.at,
  };
  const movement: Movement = {
    ...buildMovement(stamp, payload),
    from_location_id: asset.location_id,
    from_user_id: asset.holder_user_id,
    to_location_id: (isVerification && payload.to_location_id) || movedAsset.location_id,
  };
  return { asset: movedAsset, movement };
}
