import { randomUUID } from 'node:crypto';

import type { ChangeInput } from '@/domain/changes/change';
import type { Schemas } from '@/domain/rows';

export function buildRunInsert(
  locationId: string,
  values: Partial<Schemas['VerificationRunInsert']> = {},
): ChangeInput<'verification_runs.insert'> {
  return {
    type: 'verification_runs.insert',
    record_id: randomUUID(),
    payload: { name: 'Annual audit', location_id: locationId, ...values },
  };
}

export function buildRunStatusUpdate(
  runId: string,
  status: Schemas['RunStatus'],
): ChangeInput<'verification_runs.update'> {
  return { type: 'verification_runs.update', record_id: runId, payload: { status } };
}
