import type { ChangeHandlers } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import {
  validateLength,
  validateName,
  validateNewRecord,
  validateReference,
} from '@/domain/changes/validation';
import { applyMovement, findMovementRefusal } from '@/domain/checkout/apply-movement';
import { LIMITS } from '@/domain/limits';
import type { Asset, Schemas } from '@/domain/rows';

type MovementPayload = Schemas['MovementInsert'];

function validateTransition(asset: Asset, payload: MovementPayload): void {
  const refusal = findMovementRefusal(asset, payload);
  if (refusal === 'asset_deleted' || refusal === 'asset_disposed') throw new RuleError(refusal);
  const isStale = Boolean(payload.base_movement_id) && payload.base_movement_id !== asset.custody_movement_id;
  if (isStale && payload.kind !== 'verify') throw new RuleError('custody_conflict', { current_row: asset });
  if (refusal !== null) throw new RuleError(refusal);
}

function validatePayload({ kind, to_user_id, to_location_id, note }: MovementPayload): void {
  if (kind === 'register') throw new RuleError('invalid_value', { field: 'kind' });
  if (kind === 'check_out' && !to_user_id && !to_location_id) throw new RuleError('recipient_required');
  if (kind === 'move' && !to_location_id) throw new RuleError('invalid_value', { field: 'to_location_id' });
  if (kind === 'dispose') validateName('note', note ?? '', LIMITS.noteLength);
  validateLength('note', note, LIMITS.noteLength);
}

export const MOVEMENT_HANDLERS = {
  'movements.insert': {
    getPermission: ({ payload }) => (payload.kind === 'dispose' ? 'retireAssets' : undefined),
    getSubjectId: ({ payload }) => payload.asset_id,
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'movements', record_id);
      const asset = await rows.findRow('assets', payload.asset_id);
      if (asset === null) throw new RuleError('unknown_reference');
      validateTransition(asset, payload);
      validatePayload(payload);
      await validateReference(rows, 'user_profiles', payload.to_user_id);
      await validateReference(rows, 'locations', payload.to_location_id);
    },
    async apply(rows, { record_id, occurred_at, payload }, actor) {
      const asset = await rows.findRow('assets', payload.asset_id);
      if (asset === null || findMovementRefusal(asset, payload) !== null) return;
      const result = applyMovement(asset, { id: record_id, at: occurred_at, by_user_id: actor.id }, payload);
      await rows.putRows('assets', [result.asset]);
      await rows.putRows('movements', [result.movement]);
    },
  },
} satisfies ChangeHandlers;
