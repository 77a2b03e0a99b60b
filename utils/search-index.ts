import { foldText } from '@/utils/matches-search';

/** Folded once, so that a keystroke only compares strings. */
export type SearchKeys = { nameKey: string; searchKey: string };

const SORT_DIGIT_COUNT = 12;

/**
 * `details` can be searched too, and rank below `name`. A long list adds the keys to its rows with `Object.assign`,
 * because a spread copies every row.
 */
export function buildSearchKeys(name: string, details: string): SearchKeys {
  const nameKey = foldText(name);
  return { nameKey, searchKey: details === '' ? nameKey : `${nameKey} ${foldText(details)}` };
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts by folded text, with numbers by value: "room 2" precedes "room 10". */
export function sortNaturally<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({
      item,
      key: getKey(item).replace(/\d+/g, (run) => run.padStart(SORT_DIGIT_COUNT, '0')),
    }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}

/** Adds the search keys to `rows` in place, and sorts them by name. */
export function sortByName<Row extends { name: string }>(rows: readonly Row[]): (Row & SearchKeys)[] {
  const items = rows.map((row) => Object.assign(row, buildSearchKeys(row.name, '')));
  return sortNaturally(items, ({ nameKey }) => nameKey);
}

/** The items that contain every word of `searchText`. Those whose name starts with it come first. */
export function searchItems<Item extends SearchKeys>(
  items: readonly Item[],
  searchText: string,
): readonly Item[] {
  if (searchText === '') return items;
  const foldedText = foldText(searchText);
  const words = foldedText.split(/\s+/);
  const matches = items.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
  return [
    ...matches.filter(({ nameKey }) => nameKey.startsWith(foldedText)),
    ...matches.filter(({ nameKey }) => !nameKey.startsWith(foldedText)),
  ];
}
