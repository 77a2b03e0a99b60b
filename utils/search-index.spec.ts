import { buildSearchKeys, searchItems, sortNaturally } from '@/utils/search-index';

const ITEMS = [
  { name: 'Reading room', path: 'Library' },
  { name: 'Room 2', path: 'Dépôt' },
  { name: 'Room 10', path: 'Library' },
].map(({ name, path }) => ({ name, ...buildSearchKeys(name, path) }));

const searchNames = (searchText: string): string[] => searchItems(ITEMS, searchText).map(({ name }) => name);

it('matches words of the name and the details, ignoring case and accents', () => {
  expect(searchNames('DEPOT room')).toEqual(['Room 2']);
});

it('ranks names that start with the text first', () => {
  expect(searchNames('room')).toEqual(['Room 2', 'Room 10', 'Reading room']);
});

it('sorts numbers by value', () => {
  expect(sortNaturally(['room 10', 'room 2', 'hall'], String)).toEqual(['hall', 'room 2', 'room 10']);
});
