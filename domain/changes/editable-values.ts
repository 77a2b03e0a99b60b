import { dequal } from 'dequal/lite';

import type { FieldValues } from '@/domain/changes/change';
import type { Row, TableName } from '@/domain/rows';

/** The fields whose edits `version` counts: the properties of each table's update payload. */
export const EDITABLE_FIELDS: { [Table in TableName]?: readonly (keyof Row<Table> & string)[] } = {
  organisations: ['name', 'time_zone'],
  user_profiles: ['display_name', 'staff_number', 'role', 'active', 'language', 'is_digest_enabled'],
  locations: ['name', 'parent_id', 'kind', 'lat', 'lng', 'archived_at'],
  categories: ['name', 'icon', 'form_template_id', 'archived_at'],
  form_templates: ['name', 'fields'],
  cost_centres: ['name', 'archived_at'],
  assets: [
    'code',
    'description',
    'category_id',
    'condition',
    'serial_number',
    'alternate_codes',
    'custom',
    'cover_photo_id',
    'deleted_at',
  ],
  tasks: [
    'title',
    'description',
    'type',
    'asset_id',
    'assignee_id',
    'due_at',
    'status',
    'work_description',
    'signoff_name',
  ],
  verification_runs: ['name', 'assignee_ids', 'due_at', 'status'],
  stock_items: ['code', 'name', 'unit', 'reorder_level'],
  stock_takes: ['status'],
};

export function pickEditableValues(table: TableName, row: FieldValues): FieldValues {
  const fields: readonly string[] = EDITABLE_FIELDS[table] ?? [];
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** The entries of `values` that differ from `row`: the payload of an update. */
export function pickChangedValues<Values extends FieldValues>(
  row: FieldValues,
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !dequal(row[field] ?? null, value ?? null)),
  ) as Partial<Values>;
}
