import { parseDecimalInput } from '@/utils/parse-decimal-input';

it.each([
  ['2,5', '2.5'],
  [' 2.50 ', '2.5'],
  [',5', '0.5'],
  ['007', '7'],
  ['100.', '100'],
  ['-1,25', '-1.25'],
  ['-0', '0'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each(['', '-', '.', '1,000.5', '1e3', '12 kg'])('refuses "%s"', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});
