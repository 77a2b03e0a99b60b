import { splitChangeType, type Change, type FieldValues } from '@/domain/changes/change';

import type { OrganisationStore } from './organisation-store';

const MERGEABLE_TABLES = ['user_profiles', 'locations', 'categories'] as const;
const SOURCE_ONLY_FIELDS = ['active', 'archived_at', 'role'];

/** Makes a change that was queued before a merge name the target instead of the source. */
export function redirectChange(store: OrganisationStore, change: Change): Change {
  function resolveId(id: string): string {
    const row = MERGEABLE_TABLES.map((table) => store.findEntry(table, id)?.row).find(Boolean);
    return row?.merged_into_id ? resolveId(row.merged_into_id) : id;
  }

  function resolveValue(field: string, value: unknown): unknown {
    if (field.endsWith('_ids') && Array.isArray(value)) return [...new Set(value.map(resolveId))];
    return field.endsWith('_id') && typeof value === 'string' ? resolveId(value) : value;
  }

  function resolveValues(values: FieldValues): FieldValues {
    return Object.fromEntries(
      Object.entries(values).map(([field, value]) => [field, resolveValue(field, value)]),
    );
  }

  const payload = resolveValues(change.payload);
  const record_id =
    splitChangeType(change.type).op === 'update' ? resolveId(change.record_id) : change.record_id;
  if (record_id === change.record_id) {
    return {
      ...change,
      payload,
      base_values: change.base_values && resolveValues(change.base_values),
    } as Change;
  }
  SOURCE_ONLY_FIELDS.forEach((field) => delete payload[field]);
  return { ...change, record_id, payload, base_version: null, base_values: null } as Change;
}
