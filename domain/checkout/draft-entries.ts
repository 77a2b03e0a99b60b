import { findMovementRefusal, type MovementRefusal } from '@/domain/checkout/apply-movement';
import {
  getDestination,
  replaceItem,
  type DraftItem,
  type DraftKind,
  type MovementDraft,
} from '@/domain/checkout/movement-draft';
import type { Asset, Condition } from '@/domain/rows';

export type ItemProblem = MovementRefusal | 'custody_conflict';

/** An item with its asset as it is now. It is eligible when `problem` is null. */
export type DraftEntry<Row extends Asset = Asset> = {
  item: DraftItem;
  asset: Row;
  problem: ItemProblem | null;
};

export function findItemProblem(kind: DraftKind, item: DraftItem, asset: Asset): ItemProblem | null {
  const isStale = item.base_movement_id !== asset.custody_movement_id;
  // The user agreed to take the asset from the holder that they saw, not from a later one.
  const refusal = findMovementRefusal(asset, { kind, is_transfer: item.is_transfer && !isStale });
  return refusal ?? (isStale ? 'custody_conflict' : null);
}

/** Leaves out the items whose asset is not among `assets`. */
export function listDraftEntries<Row extends Asset>(
  draft: MovementDraft,
  assets: readonly Row[],
): DraftEntry<Row>[] {
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  return draft.items.flatMap((item) => {
    const asset = assetsById.get(item.asset_id);
    return asset === undefined ? [] : { item, asset, problem: findItemProblem(draft.kind, item, asset) };
  });
}

export function isEligible({ problem }: DraftEntry): boolean {
  return problem === null;
}

export function getEntryCondition({ item, asset }: DraftEntry): Condition {
  return item.condition ?? asset.condition;
}

export function needsRepair(entry: DraftEntry): boolean {
  return ['poor', 'broken'].includes(getEntryCondition(entry));
}

/** The person who holds every one of `entries`, or null. */
export function findSharedHolderId(entries: readonly DraftEntry[]): string | null {
  const [holderId = null, ...otherIds] = new Set(entries.map(({ asset }) => asset.holder_user_id));
  return otherIds.length === 0 ? holderId : null;
}

export function getReturnLocationId(asset: Asset): string {
  return asset.return_location_id ?? asset.location_id;
}

/** The distinct locations at which `entries` end up. Empty for a check-out to a person. */
export function listTargetLocationIds(draft: MovementDraft, entries: readonly DraftEntry[]): string[] {
  const { to_location_id } = getDestination(draft);
  if (to_location_id !== null) return [to_location_id];
  return draft.kind === 'check_in'
    ? [...new Set(entries.map(({ asset }) => getReturnLocationId(asset)))]
    : [];
}

/** The asset's own condition is stored as null, so that it is sent only when the user changed it. */
export function setEntryCondition(
  draft: MovementDraft,
  { item, asset }: DraftEntry,
  condition: Condition,
): MovementDraft {
  return replaceItem(draft, { ...item, condition: condition === asset.condition ? null : condition });
}
