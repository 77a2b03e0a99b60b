import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

/** `id` is the IANA name. */
export type TimeZoneOption = SearchKeys & { id: string; title: string; subtitle: string };

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function buildOption(id: string, subtitle: string, aliases: readonly string[]): TimeZoneOption {
  const title = getTimeZoneCity(id);
  return { id, title, subtitle, ...buildSearchKeys(title, [id, subtitle, ...aliases].join(' ')) };
}

/** By city. The list ships with the app, because Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZones(): TimeZoneOption[] {
  const options = rawTimeZones.map(({ name, countryName, alternativeName, mainCities, group }) =>
    buildOption(name, `${countryName} · ${alternativeName}`, [...mainCities, ...group.map(getTimeZoneCity)]),
  );
  return sortNaturally(
    [...options, buildOption('UTC', 'Coordinated Universal Time', [])],
    ({ nameKey }) => nameKey,
  );
}
