import type { ChangeHandlers, RowReader } from '@/domain/changes/change-handler';
import { RuleError } from '@/domain/changes/rule-error';
import {
  requireRow,
  validateLength,
  validateName,
  validateNewRecord,
  validateReference,
} from '@/domain/changes/validation';
import { findMovementRefusal } from '@/domain/checkout/apply-movement';
import { LIMITS } from '@/domain/limits';
import type { Schemas } from '@/domain/rows';
import { applyRunInsert, applyRunUpdate, isRunSubmission } from '@/domain/verification/apply-run-changes';
import { applyScan } from '@/domain/verification/apply-scan';
import { applyUndo } from '@/domain/verification/apply-undo';
import { getItemId } from '@/domain/verification/verification-item';

async function validateRunFields(rows: RowReader, values: Schemas['VerificationRunUpdate']): Promise<void> {
  validateName('name', values.name);
  for (const userId of values.assignee_ids ?? []) await validateReference(rows, 'user_profiles', userId);
}

export const VERIFICATION_HANDLERS = {
  'verification_runs.insert': {
    getPermission: () => 'manageRuns',
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'verification_runs', record_id);
      await validateRunFields(rows, payload);
      await validateReference(rows, 'locations', payload.location_id);
    },
    apply: applyRunInsert,
  },

  'verification_runs.update': {
    getPermission: (change) => (isRunSubmission(change) ? undefined : 'manageRuns'),
    async validate(rows, change) {
      const run = await requireRow(rows, 'verification_runs', change.record_id);
      if (run.status === 'closed' && !isRunSubmission(change)) throw new RuleError('run_closed');
      await validateRunFields(rows, change.payload);
    },
    apply: applyRunUpdate,
  },

  'verification_items.insert': {
    getSubjectId: ({ payload }) => payload.asset_id,
    async validate(rows, { record_id, payload }) {
      if (record_id !== getItemId(payload.run_id, payload.asset_id)) {
        throw new RuleError('invalid_value', { field: 'record_id' });
      }
      await validateReference(rows, 'verification_runs', payload.run_id);
      await validateReference(rows, 'locations', payload.found_location_id);
      validateLength('note', payload.note, LIMITS.noteLength);
      const asset = await rows.findRow('assets', payload.asset_id);
      const refusal = asset === null ? 'unknown_reference' : findMovementRefusal(asset, { kind: 'verify' });
      if (refusal !== null) throw new RuleError(refusal);
    },
    apply: applyScan,
  },

  'verification_items.delete': {
    async validate(rows, { record_id }) {
      const item = await rows.findRow('verification_items', record_id);
      const run = item && (await rows.findRow('verification_runs', item.run_id));
      if (run?.status === 'closed') throw new RuleError('run_closed');
    },
    apply: applyUndo,
  },
} satisfies ChangeHandlers;
