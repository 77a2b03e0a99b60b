import { createInstance } from 'i18next';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';
import type { Language } from '@/locales/languages';
import { createFormatter, type Formatter } from '@/utils/create-formatter';

const CURRENT_TIME = Date.parse('2027-01-12T23:30:00Z');

function buildFormatter(language: Language = 'en'): Formatter {
  const i18n = createInstance();
  void i18n.init({ resources: { en, fr }, lng: language, defaultNS: 'common', initAsync: false });
  return createFormatter(language, i18n.t, () => CURRENT_TIME);
}

it.each([
  ['2027-01-10T23:59:59.999Z', '2 days overdue'],
  ['2027-01-12T23:59:59.999Z', 'Due today'],
  ['2027-01-13T23:59:59.999Z', 'Due tomorrow'],
  ['2027-01-15T23:59:59.999Z', 'Due Fri 15 Jan'],
  ['2028-01-14T23:59:59.999Z', 'Due Fri 14 Jan 2028'],
])('describes the due date %s as "%s"', (dueAt, expected) => {
  expect(buildFormatter().formatDueStatus(dueAt, 'UTC')).toBe(expected);
});

it('counts due days in the time zone of the organisation', () => {
  // In Johannesburg 12 January has ended.
  expect(buildFormatter().formatDueDay('2027-01-12T21:59:59.999Z', 'Africa/Johannesburg')).toBe('Yesterday');
});

it.each([
  [-5_000, 'just now'],
  [5 * 60_000, '5 min ago'],
  [60 * 60_000, '1 hour ago'],
  [49 * 60 * 60_000, '2 days ago'],
])('describes an age of %d ms as "%s"', (ageMs, expected) => {
  expect(buildFormatter().formatRelativeTime(CURRENT_TIME - ageMs)).toBe(expected);
});

it.each([
  ['en', '30 June 2029'],
  ['fr', '30 juin 2029'],
  ['es', '30 de junio de 2029'],
] as const)('formats a day in %s as "%s"', (language, expected) => {
  expect(buildFormatter(language).formatDay('2029-06-30')).toBe(expected);
});

it('uses the decimal separator of the language', () => {
  expect(buildFormatter('fr').formatNumber(62.5)).toBe('62,5');
});

it.each([
  [2.5, '+2.5'],
  [-3, '−3'],
  [0, '0'],
])('signs %d as %s', (value, expected) => {
  expect(buildFormatter().formatSignedNumber(value)).toBe(expected);
});
