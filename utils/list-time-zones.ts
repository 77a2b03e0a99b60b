import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { buildSearchKeys, sortNaturally, type SearchKeys } from '@/utils/search-index';

/** `id` is the IANA name. `equivalentIds` has every IANA name of the zone, such as a city's former spelling. */
export type TimeZoneOption = SearchKeys & {
  id: string;
  equivalentIds: readonly string[];
  title: string;
  subtitle: string;
};

const UTC_ZONE = {
  name: 'UTC',
  group: ['UTC', 'Etc/UTC'],
  rawOffsetInMinutes: 0,
  countryName: '',
  mainCities: [],
};

/** "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "UTC+5:30" for 330. */
function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}

/**
 * Each zone's IANA city and standard-time offset, by city. Hermes has neither `Intl.supportedValuesOf` nor
 * `Intl.DisplayNames`, so the list ships with the app, and its English country names serve only the search.
 */
export function listTimeZones(): TimeZoneOption[] {
  const options = [...rawTimeZones, UTC_ZONE].map(
    ({ name, group, rawOffsetInMinutes, countryName, mainCities }) => {
      const title = getTimeZoneCity(name);
      const subtitle = formatUtcOffset(rawOffsetInMinutes);
      const searchTerms = [name, subtitle, countryName, ...mainCities, ...group.map(getTimeZoneCity)];
      return {
        id: name,
        equivalentIds: group,
        title,
        subtitle,
        ...buildSearchKeys(title, searchTerms.join(' ')),
      };
    },
  );
  return sortNaturally(options, ({ nameKey }) => nameKey);
}

/** The option for any IANA name of a zone. */
export function findTimeZone(
  options: readonly TimeZoneOption[],
  timeZone: string,
): TimeZoneOption | undefined {
  return (
    options.find(({ id }) => id === timeZone) ??
    options.find(({ equivalentIds }) => equivalentIds.includes(timeZone))
  );
}
