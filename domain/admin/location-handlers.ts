import type { ChangeHandlers, RowReader } from '@/domain/changes/change-handler';
import { insertRow, updateRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateName, validateNewRecord } from '@/domain/changes/validation';
import { LIMITS } from '@/domain/limits';

/** The ids of a location and its descendants, one array per tree level. */
export async function listSubtreeLevels(rows: RowReader, locationId: string): Promise<string[][]> {
  const levels: string[][] = [];
  // The depth bound also ends the walk when a pending move and a pulled one form a cycle.
  for (let ids = [locationId]; ids.length > 0 && levels.length <= LIMITS.locationDepth;) {
    levels.push(ids);
    ids = (await rows.findRows('locations', { parent_id: ids })).map(({ id }) => id);
  }
  return levels;
}

export async function validateLocationParent(
  rows: RowReader,
  locationId: string,
  parentId: string | null,
): Promise<void> {
  let depth = (await listSubtreeLevels(rows, locationId)).length;
  for (let ancestorId = parentId; ancestorId !== null; depth += 1) {
    if (ancestorId === locationId) throw new RuleError('location_cycle');
    if (depth > 2 * LIMITS.locationDepth) break;
    const ancestor = await rows.findRow('locations', ancestorId);
    if (ancestor === null) throw new RuleError('unknown_reference');
    ancestorId = ancestor.parent_id;
  }
  if (depth > LIMITS.locationDepth) throw new RuleError('location_too_deep', { limit: LIMITS.locationDepth });
}

export const LOCATION_HANDLERS = {
  'locations.insert': {
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'locations', record_id);
      validateName('name', payload.name);
      await validateLocationParent(rows, record_id, payload.parent_id ?? null);
    },
    apply: (rows, { record_id, payload }) =>
      insertRow(rows, 'locations', {
        id: record_id,
        parent_id: null,
        lat: null,
        lng: null,
        ...payload,
        archived_at: null,
        merged_into_id: null,
        version: 1,
      }),
  },

  'locations.update': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'locations', record_id);
      validateName('name', payload.name);
      if (payload.parent_id) await validateLocationParent(rows, record_id, payload.parent_id);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'locations', record_id, payload),
  },
} satisfies ChangeHandlers;
