import type { Change } from '@/domain/changes/change';
import type { Actor, RowStore } from '@/domain/changes/change-handler';
import { getLaterTimestamp } from '@/domain/changes/effects';
import { hasPermission } from '@/domain/has-permission';
import type { Asset, Movement, VerificationItem } from '@/domain/rows';
import { resolveUnscannedItems } from '@/domain/verification/apply-run-changes';
import { UNSCANNED_VALUES } from '@/domain/verification/verification-item';

/** An asset's movements as an undo divides them, each list oldest first. */
type ScanHistory = {
  undone: Movement[];
  remaining: Movement[];
  /** Those of `remaining` that belong to the run: a colleague's scans. */
  remainingScans: Movement[];
};

/** Undoes the actor's own scans. A supervisor who has none undoes everyone's. */
function splitHistory(movements: readonly Movement[], runId: string, actor: Actor): ScanHistory {
  const sortedMovements = [...movements].sort(
    (first, second) => first.at.localeCompare(second.at) || first.id.localeCompare(second.id),
  );
  const scans = sortedMovements.filter(({ run_id }) => run_id === runId);
  const ownScans = scans.filter(({ by_user_id }) => by_user_id === actor.id);
  const undone = ownScans.length === 0 && hasPermission(actor.role, 'manageRuns') ? scans : ownScans;
  const isRemaining = (movement: Movement): boolean => !undone.includes(movement);
  return {
    undone,
    remaining: sortedMovements.filter(isRemaining),
    remainingScans: scans.filter(isRemaining),
  };
}

/**
 * Also undoes a "Move here": the asset's latest movement, by the scan's author or `actor`, from the item's registered
 * room to the room of an earlier undone scan. A remaining scan keeps the move.
 */
function includeMove(history: ScanHistory, asset: Asset, item: VerificationItem, actor: Actor): ScanHistory {
  const { undone, remaining, remainingScans } = history;
  const move = remaining.at(-1);
  if (move === undefined || remainingScans.length > 0) return history;
  const isMoveHere =
    undone.some((scan) => move.at >= scan.at && move.to_location_id === scan.to_location_id) &&
    move.id === asset.custody_movement_id &&
    move.kind === 'move' &&
    move.from_location_id === item.registered_location_id &&
    (move.by_user_id === item.by_user_id || move.by_user_id === actor.id);
  return isMoveHere
    ? { undone: [...undone, move], remaining: remaining.slice(0, -1), remainingScans }
    : history;
}

/** Reverts each value that the undone movements set and that nothing has changed since. */
function restoreAsset(asset: Asset, item: VerificationItem, history: ScanHistory): Asset {
  const { undone, remaining, remainingScans } = history;
  const restored = { ...asset };

  if (undone.some(({ id }) => id === asset.custody_movement_id)) {
    restored.location_id = item.registered_location_id;
    restored.custody_movement_id =
      remaining.filter(({ kind }) => kind !== 'verify').at(-1)?.id ?? item.custody_movement_id;
  }

  if (undone.some(({ at }) => at === asset.last_verified_at)) {
    restored.last_verified_at = remaining
      .filter(({ kind }) => kind === 'verify')
      .reduce((latest, { at }) => getLaterTimestamp(latest, at), item.previous_verified_at);
  }

  if (undone.some(({ condition, at }) => condition !== null && at === asset.condition_at)) {
    restored.condition = item.previous_condition ?? asset.condition;
    restored.condition_at = item.previous_condition_at ?? asset.condition_at;
    for (const { condition, at } of remaining) {
      if (condition !== null && at > restored.condition_at) {
        restored.condition = condition;
        restored.condition_at = at;
      }
    }
  }

  const isFoundSince = remaining.some(
    ({ kind, at }) => kind !== 'extend' && undone.some((scan) => at >= scan.at),
  );
  const wasMissing = item.previous_status === 'missing' && asset.status !== 'disposed';
  if (wasMissing && !isFoundSince && remainingScans.length === 0) restored.status = 'missing';
  return restored;
}

export async function applyUndo(
  rows: RowStore,
  { record_id, occurred_at }: Change<'verification_items.delete'>,
  actor: Actor,
): Promise<void> {
  const item = await rows.findRow('verification_items', record_id);
  if (item === null) return;
  const run = await rows.findRow('verification_runs', item.run_id);
  const asset = await rows.findRow('assets', item.asset_id);
  if (run === null || asset === null || run.status === 'closed') return;
  const movements = await rows.findRows('movements', { asset_id: asset.id });
  const history = includeMove(splitHistory(movements, run.id, actor), asset, item, actor);
  if (history.undone.length === 0) return;

  const restored = restoreAsset(asset, item, history);
  await rows.deleteRows(
    'movements',
    history.undone.map(({ id }) => id),
  );
  await rows.putRows('assets', [{ ...restored, updated_at: occurred_at }]);

  const latestScan = history.remainingScans.at(-1);
  if (latestScan !== undefined) {
    const { to_location_id: found_location_id, by_user_id, at, lat, lng, accuracy_m } = latestScan;
    const note = history.remainingScans.reduce((text, scan) => scan.note || text, '');
    await rows.putRows('verification_items', [
      {
        ...item,
        condition: restored.condition,
        found_location_id,
        by_user_id,
        at,
        lat,
        lng,
        accuracy_m,
        note,
      },
    ]);
  } else if (item.is_expected) {
    await rows.putRows('verification_items', [{ ...item, ...UNSCANNED_VALUES }]);
    if (run.status === 'submitted') await resolveUnscannedItems(rows, run, occurred_at);
  } else {
    await rows.deleteRows('verification_items', [item.id]);
  }
}
