import { findPasswordError, isEmailAddress } from '@/domain/admin/credential-rules';

it.each([
  ['1234567', 'passwordTooShort'],
  ['12345678', undefined],
  ['é'.repeat(36), undefined],
  ['é'.repeat(37), 'passwordTooLong'],
])('judges the password %s as %s', (password, expectedError) => {
  expect(findPasswordError(password)).toBe(expectedError);
});

it.each([
  [' sam@example.org ', true],
  ['sam', false],
  ['sam dlamini@example.org', false],
])('judges the address "%s" as %s', (text, isExpected) => {
  expect(isEmailAddress(text)).toBe(isExpected);
});
