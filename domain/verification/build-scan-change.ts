import type { ChangeInput } from '@/domain/changes/change';
import type { Schemas } from '@/domain/rows';
import { getItemId } from '@/domain/verification/verification-item';

export type ScanValues = Omit<Schemas['VerificationItemInsert'], 'run_id' | 'asset_id'>;

/** Records that an asset was seen, or amends that record. */
export function buildScanChange(
  runId: string,
  assetId: string,
  values: ScanValues = {},
): ChangeInput<'verification_items.insert'> {
  return {
    type: 'verification_items.insert',
    record_id: getItemId(runId, assetId),
    payload: { ...values, run_id: runId, asset_id: assetId },
  };
}

export function buildUndoChange(runId: string, assetId: string): ChangeInput<'verification_items.delete'> {
  return { type: 'verification_items.delete', record_id: getItemId(runId, assetId), payload: {} };
}
