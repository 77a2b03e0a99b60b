import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { PositionStamp } from '@/domain/position/position-stamp';
import type { Asset, Condition } from '@/domain/rows';

export type DraftKind = 'check_out' | 'check_in' | 'move';

export type DraftItem = {
  asset_id: string;
  /** Fixed when the asset is added, so that a second tap cannot save it again. */
  movement_id: string;
  /** The custody that the user saw. */
  base_movement_id: string;
  is_transfer: boolean;
  /** Null unless the user changed it. */
  condition: Condition | null;
  /** The position at the scan. */
  stamp: PositionStamp;
};

/** What the user enters once for all assets. */
export type DraftDetails = {
  recipient_type: 'person' | 'location';
  to_user_id: string | null;
  to_location_id: string | null;
  due_at: string | null;
  note: string;
  photos: DraftPhoto[];
  signature: DraftPhoto | null;
};

/** An unsaved check-out, check-in or move of one or more assets. `items` has the latest first. */
export type MovementDraft = DraftDetails & { kind: DraftKind; batch_id: string; items: DraftItem[] };

export function createDraft(kind: DraftKind, batchId: string): MovementDraft {
  return {
    kind,
    batch_id: batchId,
    items: [],
    recipient_type: 'person',
    to_user_id: null,
    to_location_id: null,
    due_at: null,
    note: '',
    photos: [],
    signature: null,
  };
}

export function createItem(asset: Asset, movementId: string, stamp: PositionStamp): DraftItem {
  return {
    asset_id: asset.id,
    movement_id: movementId,
    base_movement_id: asset.custody_movement_id,
    is_transfer: false,
    condition: null,
    stamp,
  };
}

/** Bases `item` on the asset's present custody. Checking out an asset that is already out then transfers it. */
export function acceptCustody(kind: DraftKind, item: DraftItem, asset: Asset): DraftItem {
  return {
    ...item,
    base_movement_id: asset.custody_movement_id,
    is_transfer: kind === 'check_out' && asset.checked_out_at !== null,
  };
}

export function hasAsset(draft: MovementDraft, assetId: string): boolean {
  return draft.items.some(({ asset_id }) => asset_id === assetId);
}

/** Ignores a repeat. A signature does not cover an asset that is added after it, so it is removed. */
export function addItem(draft: MovementDraft, item: DraftItem): MovementDraft {
  if (hasAsset(draft, item.asset_id)) return draft;
  return { ...draft, items: [item, ...draft.items], signature: null };
}

export function replaceItem(draft: MovementDraft, item: DraftItem): MovementDraft {
  return { ...draft, items: draft.items.map((other) => (other.asset_id === item.asset_id ? item : other)) };
}

/** Makes an ineligible item eligible. As in `addItem`, an earlier signature does not cover it. */
export function includeItem(draft: MovementDraft, item: DraftItem, asset: Asset): MovementDraft {
  return { ...replaceItem(draft, acceptCustody(draft.kind, item, asset)), signature: null };
}

export function removeItem(draft: MovementDraft, assetId: string): MovementDraft {
  return { ...draft, items: draft.items.filter(({ asset_id }) => asset_id !== assetId) };
}

/** The person or location that receives the assets. For a check-in, null means each asset's return location. */
export function getDestination(draft: MovementDraft): Pick<DraftDetails, 'to_user_id' | 'to_location_id'> {
  return draft.kind === 'check_out' && draft.recipient_type === 'person'
    ? { to_user_id: draft.to_user_id, to_location_id: null }
    : { to_user_id: null, to_location_id: draft.to_location_id };
}

function getDestinationId(draft: MovementDraft): string | null {
  const { to_user_id, to_location_id } = getDestination(draft);
  return to_user_id ?? to_location_id;
}

export function isDestinationMissing(draft: MovementDraft): boolean {
  return draft.kind !== 'check_in' && getDestinationId(draft) === null;
}

/** Replacing the person or location that was signed for removes the signature. */
export function updateDetails(draft: MovementDraft, details: Partial<DraftDetails>): MovementDraft {
  const updatedDraft = { ...draft, ...details };
  const recipientId = getDestinationId(draft);
  const isRecipientReplaced = recipientId !== null && recipientId !== getDestinationId(updatedDraft);
  return isRecipientReplaced ? { ...updatedDraft, signature: null } : updatedDraft;
}

/** True when the draft holds input that takes more than a tap to enter again. */
export function hasAnnotations({ note, photos, signature }: DraftDetails): boolean {
  return note.trim() !== '' || photos.length > 0 || signature !== null;
}
