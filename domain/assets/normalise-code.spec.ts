import { getCodeKey, normaliseCode } from '@/domain/assets/normalise-code';
import cases from '@/server/api/cases/codes.json';

it.each(cases.codes)('$name', ({ input, expected_code, expected_key }) => {
  expect([normaliseCode(input), getCodeKey(input)]).toEqual([expected_code, expected_key]);
});
