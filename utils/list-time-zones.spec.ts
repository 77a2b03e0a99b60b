import { findTimeZone, listTimeZones } from '@/utils/list-time-zones';
import { searchItems } from '@/utils/search-index';

it.each([
  ['kenya', 'Africa/Nairobi'],
  ['munich', 'Europe/Berlin'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
  ['+5:45', 'Asia/Kathmandu'],
])('finds %s as %s', (searchText, expectedId) => {
  expect(searchItems(listTimeZones(), searchText)[0]?.id).toBe(expectedId);
});

it.each([
  ['Europe/Paris', 'UTC+1'],
  ['Asia/Kolkata', 'UTC+5:30'],
  ['America/St_Johns', 'UTC-3:30'],
  ['UTC', 'UTC+0'],
])('describes %s as %s', (timeZone, expectedSubtitle) => {
  expect(findTimeZone(listTimeZones(), timeZone)?.subtitle).toBe(expectedSubtitle);
});

it('finds a zone by its former name', () => {
  expect(findTimeZone(listTimeZones(), 'Asia/Calcutta')?.id).toBe('Asia/Kolkata');
});
