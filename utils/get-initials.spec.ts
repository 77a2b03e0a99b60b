import { getInitials } from '@/utils/get-initials';

it.each([
  ['Sam Dlamini', 'SD'],
  [' émile de la Tour ', 'ÉT'],
  ['Priya', 'P'],
])('abbreviates "%s" as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
