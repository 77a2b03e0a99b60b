import type { Reader } from '@/db/database';
import { listActiveLocations, PATH_SEPARATOR, type LocationWithPath } from '@/db/locations/location-tree';
import { foldText } from '@/utils/matches-search';
import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

export type LocationOption = LocationWithPath & SearchKeys & { title: string; subtitle: string };

/** The locations that a picker offers, each followed by its descendants. */
export async function listLocationOptions(reader: Reader): Promise<LocationOption[]> {
  const options = (await listActiveLocations(reader)).map((location) =>
    Object.assign(location, buildSearchKeys(location.name, location.parent_path), {
      title: location.name,
      subtitle: location.parent_path,
    }),
  );
  return sortNaturally(options, ({ parent_path, nameKey }) =>
    parent_path === '' ? nameKey : foldText(parent_path) + PATH_SEPARATOR + nameKey,
  );
}
