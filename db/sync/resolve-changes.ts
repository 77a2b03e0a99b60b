import type { Reader, Transaction } from '@/db/database';
import { deleteOrphanedUploads } from '@/db/photos/photo-uploads';
import { createRowReader, JSON_ARRAY } from '@/db/rows';
import { withoutLocalEffects } from '@/db/sync/local-effects';
import { listPendingChanges, requeueChange } from '@/db/sync/pending-changes';
import { normaliseCode } from '@/domain/assets/normalise-code';
import { isRefusedChange, splitChangeType, type PendingChange } from '@/domain/changes/change';
import type { Actor } from '@/domain/changes/change-handler';
import { getChangeHandler } from '@/domain/changes/change-handlers';
import { findDependants } from '@/domain/changes/find-dependants';
import { rebaseOnServerRow } from '@/domain/changes/keep-mine';
import { redirectToAsset } from '@/domain/changes/redirect-to-asset';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow } from '@/domain/changes/validation';

/** The user's decision on a conflict or a rejected change. */
export type Resolution =
  | { kind: 'keep_mine' }
  /** "Use server" and "Discard". */
  | { kind: 'discard' }
  | { kind: 'retry' }
  /** For `duplicate_code`. */
  | { kind: 'change_code'; code: string }
  /** For `duplicate_code` on a registration: its photos and later changes go to the asset that has the code. */
  | { kind: 'use_existing_asset' };

type Refusal = { change: PendingChange; dependants: PendingChange[] };

/** Only a refused change can be resolved: the outcome of any other may be unknown. */
async function getRefusal(reader: Reader, changeId: string): Promise<Refusal> {
  const changes = await listPendingChanges(reader);
  const change = changes.find(({ id }) => id === changeId);
  if (change === undefined || !isRefusedChange(change)) throw new RuleError('not_found');
  return { change, dependants: findDependants(changes, changeId) };
}

/**
 * Changes that refer to a discarded record can never apply, so they go with it. After a discarded edit or movement the
 * record still exists: its dependants are sent, and conflict in turn if they must.
 */
function selectDiscardedDependants({ change, dependants }: Refusal): PendingChange[] {
  const removesRecord =
    splitChangeType(change.type).op === 'insert' && change.subject_id === change.record_id;
  return removesRecord ? dependants : [];
}

/** The later changes that `discard` would also remove, for its confirmation. */
export async function listDiscardedDependants(reader: Reader, changeId: string): Promise<PendingChange[]> {
  return selectDiscardedDependants(await getRefusal(reader, changeId));
}

async function deleteChanges(transaction: Transaction, changes: readonly PendingChange[]): Promise<void> {
  const ids = changes.map(({ id }) => id);
  await deleteOrphanedUploads(transaction, ids);
  await transaction.execute(`DELETE FROM pending_changes WHERE id IN ${JSON_ARRAY}`, [JSON.stringify(ids)]);
}

async function requeueChanges(transaction: Transaction, changes: readonly PendingChange[]): Promise<void> {
  for (const change of changes) await requeueChange(transaction, change);
}

async function changeCode(
  transaction: Transaction,
  { change, dependants }: Refusal,
  code: string,
): Promise<void> {
  const oldCode = 'code' in change.payload ? normaliseCode(change.payload.code ?? '') : undefined;
  const rebasedEdits = dependants
    .filter(({ record_id, base_values }) => record_id === change.record_id && base_values?.code === oldCode)
    .map((edit) => ({ ...edit, base_values: { ...edit.base_values, code } }));
  await requeueChanges(transaction, [
    { ...change, payload: { ...change.payload, code } } as PendingChange,
    ...rebasedEdits,
  ]);
}

async function redirectRegistration(
  transaction: Transaction,
  { change, dependants }: Refusal,
): Promise<void> {
  const assetId = change.problem?.existing_asset?.id;
  if (change.type !== 'assets.insert' || assetId === undefined) throw new RuleError('not_found');
  const asset = await requireRow(createRowReader(transaction), 'assets', assetId);

  // Old record ids to new ones. Undoing a scan refers to its item by record id alone.
  const newIds = new Map([[change.record_id, asset.id]]);
  for (const dependant of dependants) {
    const redirected = redirectToAsset(dependant, change, asset);
    const record_id = newIds.get(dependant.record_id) ?? redirected.record_id;
    if (record_id !== dependant.record_id) newIds.set(dependant.record_id, record_id);
    await requeueChange(transaction, { ...redirected, record_id });
  }
  for (const [oldId, newId] of newIds) {
    await transaction.execute('UPDATE photo_uploads SET parent_id = ? WHERE parent_id = ?', [newId, oldId]);
  }
  await deleteChanges(transaction, [change]);
}

function applyResolution(transaction: Transaction, refusal: Refusal, resolution: Resolution): Promise<void> {
  switch (resolution.kind) {
    case 'keep_mine':
      return requeueChanges(transaction, rebaseOnServerRow(refusal.change, refusal.dependants));
    case 'discard':
      return deleteChanges(transaction, [refusal.change, ...selectDiscardedDependants(refusal)]);
    case 'retry':
      return requeueChange(transaction, refusal.change);
    case 'change_code':
      return changeCode(transaction, refusal, normaliseCode(resolution.code));
    case 'use_existing_asset':
      return redirectRegistration(transaction, refusal);
  }
}

export async function resolveChange(
  transaction: Transaction,
  actor: Actor,
  changeId: string,
  resolution: Resolution,
): Promise<void> {
  const refusal = await getRefusal(transaction, changeId);
  if (resolution.kind === 'change_code') {
    // The record exists locally, so the new code is checked as an edit of it.
    const type = refusal.change.type.startsWith('assets.') ? 'assets.update' : 'stock_items.update';
    const edit = { ...refusal.change, type, payload: { code: resolution.code } } as const;
    await getChangeHandler(type).validate(createRowReader(transaction), edit, actor);
  }
  await withoutLocalEffects(transaction, actor, () => applyResolution(transaction, refusal, resolution));
}
