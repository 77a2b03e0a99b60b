import { RuleError } from '@/domain/changes/rule-error';
import { validateLength } from '@/domain/changes/validation';
import { LIMITS } from '@/domain/limits';
import type { FormField, Schemas } from '@/domain/rows';

export function isCalendarDay(value: unknown): boolean {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  const date = new Date(`${value}T00:00:00.000Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}

const TYPE_CHECKS: Record<FormField['type'], (value: unknown) => boolean> = {
  text: (value) => typeof value === 'string',
  choice: (value) => typeof value === 'string',
  number: (value) => Number.isFinite(value),
  bool: (value) => typeof value === 'boolean',
  date: isCalendarDay,
};

/**
 * Checks value types only. `required` and `options` are the form's concern, because the template may have changed
 * while the device was offline.
 */
export function validateCustomValues(fields: readonly FormField[], values: Schemas['CustomValues']): void {
  for (const [key, value] of Object.entries(values)) {
    if (value === null) continue;
    const type = fields.find((field) => field.key === key)?.type;
    const isValid = type ? TYPE_CHECKS[type](value) : typeof value !== 'object';
    if (!isValid) throw new RuleError('invalid_value', { field: `custom.${key}` });
    if (typeof value === 'string') validateLength(`custom.${key}`, value, LIMITS.noteLength);
  }
}
