import { listTimeZones } from '@/utils/list-time-zones';
import { searchItems } from '@/utils/search-index';

it.each([
  ['kenya', 'Africa/Nairobi'],
  ['munich', 'Europe/Berlin'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
])('finds %s as %s', (searchText, expectedId) => {
  expect(searchItems(listTimeZones(), searchText)[0]?.id).toBe(expectedId);
});
