import { resolveTimeZone } from './resolve-time-zone';

jest.mock('@date-fns/tz', () => ({
  tzOffset: (timeZone: string) => (['Asia/Calcutta', 'Europe/Paris'].includes(timeZone) ? 0 : NaN),
}));

it.each([
  ['Europe/Paris', 'Europe/Paris'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['America/Coyhaique', 'UTC'],
])('resolves %s to %s on a device that knows Calcutta and Paris', (timeZone, expectedName) => {
  expect(resolveTimeZone(timeZone)).toBe(expectedName);
});
