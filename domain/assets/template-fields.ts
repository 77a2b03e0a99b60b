import type { ChangeInput } from '@/domain/changes/change';
import { pickChangedValues } from '@/domain/changes/editable-values';
import type { Category, FormField, FormTemplate } from '@/domain/rows';

export const FIELD_TYPES: readonly FormField['type'][] = ['text', 'number', 'date', 'choice', 'bool'];

/** An edit of a category's form. The rows are as they were when it began, so conflicts are detected. */
export type TemplateDraft = {
  category: Category;
  template: FormTemplate | null;
  icon: string | null;
  fields: FormField[];
};

/** Replaces the field with the same key, or else appends `field`. */
export function putField(fields: readonly FormField[], field: FormField): FormField[] {
  if (!fields.some(({ key }) => key === field.key)) return [...fields, field];
  return fields.map((other) => (other.key === field.key ? field : other));
}

export function moveField(fields: readonly FormField[], fromIndex: number, toIndex: number): FormField[] {
  const movedFields = [...fields];
  movedFields.splice(toIndex, 0, ...movedFields.splice(fromIndex, 1));
  return movedFields;
}

/** One option a line, without blank and repeated lines. */
export function parseOptions(text: string): string[] {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter((option) => option !== '');
}

/** Empty when nothing changed. A category without a template gets one with `newTemplateId`. */
export function buildTemplateChanges(
  { category, template, icon, fields }: TemplateDraft,
  newTemplateId: string,
): ChangeInput[] {
  const changes: ChangeInput[] = [];
  const isNewTemplate = template === null && fields.length > 0;
  if (isNewTemplate) {
    changes.push({
      type: 'form_templates.insert',
      record_id: newTemplateId,
      payload: { name: category.name, fields },
    });
  } else if (template !== null && pickChangedValues(template, { fields }).fields) {
    changes.push({
      type: 'form_templates.update',
      record_id: template.id,
      payload: { fields },
      base_row: template,
    });
  }
  const payload = pickChangedValues(category, {
    icon,
    form_template_id: isNewTemplate ? newTemplateId : category.form_template_id,
  });
  if (Object.keys(payload).length > 0) {
    changes.push({ type: 'categories.update', record_id: category.id, payload, base_row: category });
  }
  return changes;
}
