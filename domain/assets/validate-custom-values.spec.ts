import { validateCustomValues } from '@/domain/assets/validate-custom-values';
import type { RuleError } from '@/domain/changes/rule-error';
import type { FormField, Schemas } from '@/domain/rows';
import cases from '@/server/api/cases/custom-values.json';

function findError(values: Schemas['CustomValues']): object | null {
  try {
    validateCustomValues(cases.fields as FormField[], values);
    return null;
  } catch (error) {
    const { errorCode, details } = error as RuleError;
    return { error_code: errorCode, ...details };
  }
}

it.each(cases.validation)('$name', ({ values, expected_error }) => {
  expect(findError(values)).toEqual(expected_error);
});
