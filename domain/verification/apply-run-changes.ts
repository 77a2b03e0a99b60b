import { listSubtreeLevels } from '@/domain/admin/location-handlers';
import type { Change } from '@/domain/changes/change';
import type { Actor, RowStore } from '@/domain/changes/change-handler';
import type { Asset, AssetStatus, VerificationItem, VerificationRun } from '@/domain/rows';
import { buildPendingItem, isAccountedFor } from '@/domain/verification/verification-item';

export function listExpectedStatuses(includesCheckedOut: boolean): AssetStatus[] {
  return includesCheckedOut ? ['available', 'missing', 'checked_out'] : ['available', 'missing'];
}

/** Several officers may complete one run offline, so a submission never conflicts and only the first has an effect. */
export function isRunSubmission(change: Change): boolean {
  return (
    change.type === 'verification_runs.update' &&
    change.payload.status === 'submitted' &&
    Object.keys(change.payload).length === 1
  );
}

export async function applyRunInsert(
  rows: RowStore,
  { record_id, payload, occurred_at }: Change<'verification_runs.insert'>,
  actor: Actor,
): Promise<void> {
  // An existing run is the server's, and so is its expected list.
  if ((await rows.findRow('verification_runs', record_id)) !== null) return;
  const run: VerificationRun = {
    id: record_id,
    assignee_ids: [],
    includes_checked_out: false,
    due_at: null,
    ...payload,
    status: 'open',
    created_by: actor.id,
    created_at: occurred_at,
    submitted_at: null,
    closed_at: null,
    version: 1,
  };
  const assets = await rows.findRows('assets', {
    location_id: (await listSubtreeLevels(rows, run.location_id)).flat(),
    status: listExpectedStatuses(run.includes_checked_out),
    deleted_at: null,
  });
  await rows.putRows('verification_runs', [run]);
  await rows.putRows(
    'verification_items',
    assets.map((asset) => buildPendingItem(run.id, asset, true)),
  );
}

/** Makes each pending or missing item missing or accounted for, and marks the assets of missing ones. */
export async function resolveUnscannedItems(rows: RowStore, run: VerificationRun, at: string): Promise<void> {
  const items = await rows.findRows('verification_items', { run_id: run.id, result: ['pending', 'missing'] });
  const assets = await rows.findRows('assets', { id: items.map(({ asset_id }) => asset_id) });
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const resolvedItems: VerificationItem[] = [];
  const missingAssets: Asset[] = [];
  for (const item of items) {
    const asset = assetsById.get(item.asset_id);
    if (asset === undefined) continue;
    const result = isAccountedFor(run, item, asset) ? 'accounted_elsewhere' : 'missing';
    if (result === item.result) continue;
    resolvedItems.push({ ...item, result });
    if (result === 'missing' && asset.status !== 'missing') {
      missingAssets.push({ ...asset, status: 'missing', updated_at: at });
    }
  }
  await rows.putRows('verification_items', resolvedItems);
  await rows.putRows('assets', missingAssets);
}

/** Updates the items of `run` for its new `status`, and returns the timestamps to store with it. */
async function applyStatus(
  rows: RowStore,
  run: VerificationRun,
  status: VerificationRun['status'],
  at: string,
): Promise<Partial<VerificationRun>> {
  switch (status) {
    case 'submitted':
      await resolveUnscannedItems(rows, run, at);
      return { submitted_at: at };
    case 'closed':
      // A missing asset may have been accounted for since the submission. Closing an open run abandons it.
      if (run.status === 'submitted') await resolveUnscannedItems(rows, run, at);
      return { closed_at: at };
    case 'open': {
      // An asset that was marked missing stays missing until it is found.
      const items = await rows.findRows('verification_items', {
        run_id: run.id,
        result: ['missing', 'accounted_elsewhere'],
      });
      await rows.putRows(
        'verification_items',
        items.map((item) => ({ ...item, result: 'pending' })),
      );
      return { submitted_at: null };
    }
  }
}

export async function applyRunUpdate(
  rows: RowStore,
  { record_id, payload, occurred_at }: Change<'verification_runs.update'>,
): Promise<void> {
  const run = await rows.findRow('verification_runs', record_id);
  if (run === null || run.status === 'closed') return;
  const { status = run.status } = payload;
  const timestamps = status === run.status ? {} : await applyStatus(rows, run, status, occurred_at);
  await rows.putRows('verification_runs', [{ ...run, ...payload, ...timestamps }]);
}
