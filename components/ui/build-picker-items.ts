import { matchesSearch } from '@/utils/matches-search';

type SearchableOption = { id: string; title: string; code?: string; subtitle?: string | null };

export type PickerItem<Option> =
  | { type: 'header'; key: 'recent' | 'others' }
  | { type: 'option'; key: string; option: Option; isFirst: boolean; isLast: boolean };

function buildGroup<Option extends SearchableOption>(options: readonly Option[]): PickerItem<Option>[] {
  return options.map((option, index) => ({
    type: 'option',
    key: `option-${option.id}`,
    option,
    isFirst: index === 0,
    isLast: index === options.length - 1,
  }));
}

/** Lists `recentOptions`, then the remaining `options` that match `searchText`. */
export function buildPickerItems<Option extends SearchableOption>(
  options: readonly Option[],
  recentOptions: readonly Option[],
  searchText: string,
): PickerItem<Option>[] {
  const recentIds = new Set(recentOptions.map((option) => option.id));
  const otherOptions = options.filter(
    ({ id, title, code, subtitle }) =>
      !recentIds.has(id) &&
      (searchText === '' || matchesSearch([title, code, subtitle].join(' '), searchText)),
  );
  if (recentOptions.length === 0) return buildGroup(otherOptions);

  const recentItems: PickerItem<Option>[] = [{ type: 'header', key: 'recent' }, ...buildGroup(recentOptions)];
  if (otherOptions.length === 0) return recentItems;
  return [...recentItems, { type: 'header', key: 'others' }, ...buildGroup(otherOptions)];
}
