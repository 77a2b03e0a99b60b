import { isCalendarDay } from '@/domain/assets/validate-custom-values';
import { LIMITS } from '@/domain/limits';
import type { FormField, Schemas } from '@/domain/rows';
import { parseDecimalInput } from '@/utils/parse-decimal-input';

/** The name and custom fields of each category, by its id. */
export type CategoryForms = Record<string, { name: string; fields: FormField[] } | undefined>;

/** Custom values as a form holds them, by field key. Yes/no is "true" or "false", and an empty string is no value. */
export type CustomInputs = Record<string, string>;

export type InputError = { kind: 'required' | 'invalidNumber' } | { kind: 'tooLong'; limit: number };

/** A JSON number keeps at most this many digits exactly. */
const MAX_DIGIT_COUNT = 15;

export function getCategoryFields(forms: CategoryForms, categoryId: string | null): FormField[] {
  return forms[categoryId ?? '']?.fields ?? [];
}

export function toCustomInputs(values: Schemas['CustomValues']): CustomInputs {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, String(value)]));
}

/** Empty when `field` cannot show the stored input, such as an option that was removed. */
export function getVisibleInput(field: FormField, inputs: CustomInputs): string {
  const input = inputs[field.key] ?? '';
  const isHidden =
    (field.type === 'choice' && !field.options.includes(input)) ||
    (field.type === 'date' && !isCalendarDay(input)) ||
    (field.type === 'bool' && input !== 'true' && input !== 'false');
  return isHidden ? '' : input;
}

export function findTextError(text: string, isRequired: boolean, limit: number): InputError | undefined {
  const length = [...text.trim()].length;
  if (length === 0 && isRequired) return { kind: 'required' };
  return length > limit ? { kind: 'tooLong', limit } : undefined;
}

export function findCustomError(field: FormField, inputs: CustomInputs): InputError | undefined {
  const input = getVisibleInput(field, inputs);
  if (field.type !== 'number' || input.trim() === '')
    return findTextError(input, field.required, LIMITS.noteLength);
  const decimal = parseDecimalInput(input);
  if (decimal === null) return { kind: 'invalidNumber' };
  return decimal.replace(/\D/g, '').length > MAX_DIGIT_COUNT
    ? { kind: 'tooLong', limit: MAX_DIGIT_COUNT }
    : undefined;
}

function parseCustomInput(field: FormField, inputs: CustomInputs): string | number | boolean | null {
  const input = getVisibleInput(field, inputs);
  if (input.trim() === '') return null;
  if (field.type === 'number') return Number(parseDecimalInput(input));
  if (field.type === 'bool') return input === 'true';
  return field.type === 'text' ? input.trim() : input;
}

/** The values of `fields` for a payload. The inputs must be free of errors. Null clears a value. */
export function parseCustomInputs(
  fields: readonly FormField[],
  inputs: CustomInputs,
): Schemas['CustomValues'] {
  return Object.fromEntries(fields.map((field) => [field.key, parseCustomInput(field, inputs)]));
}
