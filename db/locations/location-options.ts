import type { Reader } from '@/db/database';
import { PATH_SEPARATOR } from '@/db/locations/location-tree';
import type { Location } from '@/domain/rows';
import { sortByName, type SearchKeys } from '@/utils/search-index';
import { sortDepthFirst } from '@/utils/sort-depth-first';

type LocationRow = Pick<Location, 'id' | 'name' | 'kind' | 'parent_id'> & { is_active: boolean };

/** `subtitle` is the path of the parent, which a search also finds. It is empty for a root. */
export type LocationOption = LocationRow & SearchKeys & { title: string; subtitle: string };

function getPath({ title, subtitle }: LocationOption): string {
  return subtitle === '' ? title : subtitle + PATH_SEPARATOR + title;
}

/** The locations that are neither archived nor merged, each followed by its descendants. */
export async function listLocationOptions(reader: Reader): Promise<LocationOption[]> {
  const rows = await reader.selectRows<LocationRow>(
    'SELECT id, name, kind, parent_id, archived_at IS NULL AND merged_into_id IS NULL AS is_active FROM locations',
  );
  const optionsById = new Map<string | null, LocationOption>();
  for (const location of sortDepthFirst(sortByName(rows))) {
    const parent = optionsById.get(location.parent_id);
    const option = Object.assign(location, {
      title: location.name,
      subtitle: parent ? getPath(parent) : '',
      searchKey: `${location.nameKey} ${parent?.searchKey ?? ''}`,
    });
    optionsById.set(option.id, option);
  }
  return [...optionsById.values()].filter(({ is_active }) => is_active);
}
