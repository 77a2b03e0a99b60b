import type { ChangeHandlers } from '@/domain/changes/change-handler';
import { insertRow, updateRow } from '@/domain/changes/effects';
import { RuleError } from '@/domain/changes/rule-error';
import { requireRow, validateName, validateNewRecord, validateReference } from '@/domain/changes/validation';
import { LIMITS } from '@/domain/limits';
import type { Schemas } from '@/domain/rows';

function validateTemplate({ name, fields = [] }: Schemas['FormTemplateUpdate']): void {
  validateName('name', name);
  if (fields.length > LIMITS.formFieldCount) {
    throw new RuleError('limit_exceeded', { field: 'fields', limit: LIMITS.formFieldCount });
  }
  if (new Set(fields.map(({ key }) => key)).size < fields.length) {
    throw new RuleError('invalid_value', { field: 'fields' });
  }
  fields.forEach(({ label }) => validateName('fields', label));
}

export const CATEGORY_HANDLERS = {
  'categories.insert': {
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'categories', record_id);
      validateName('name', payload.name);
      await validateReference(rows, 'form_templates', payload.form_template_id);
    },
    apply: (rows, { record_id, payload }) =>
      insertRow(rows, 'categories', {
        id: record_id,
        icon: null,
        form_template_id: null,
        ...payload,
        archived_at: null,
        merged_into_id: null,
        version: 1,
      }),
  },

  'categories.update': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'categories', record_id);
      validateName('name', payload.name);
      await validateReference(rows, 'form_templates', payload.form_template_id);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'categories', record_id, payload),
  },

  'form_templates.insert': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await validateNewRecord(rows, 'form_templates', record_id);
      validateTemplate(payload);
    },
    apply: (rows, { record_id, payload }) =>
      insertRow(rows, 'form_templates', { id: record_id, ...payload, version: 1 }),
  },

  'form_templates.update': {
    getPermission: () => 'manageOrganisation',
    async validate(rows, { record_id, payload }) {
      await requireRow(rows, 'form_templates', record_id);
      validateTemplate(payload);
    },
    apply: (rows, { record_id, payload }) => updateRow(rows, 'form_templates', record_id, payload),
  },
} satisfies ChangeHandlers;
