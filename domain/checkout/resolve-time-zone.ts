import { tzOffset } from '@date-fns/tz';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

const resolvedNames = new Map<string, string>();

function isSupported(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

function findSupportedName(timeZone: string): string {
  if (isSupported(timeZone)) return timeZone;
  const equivalentNames = rawTimeZones.find(({ group }) => group.includes(timeZone))?.group;
  return equivalentNames?.find(isSupported) ?? 'UTC';
}

/**
 * A name for `timeZone` that the device accepts, or UTC for a zone that is newer than its system. Hermes accepts only
 * the names that the system lists, and iOS 18 lists Asia/Calcutta but not Asia/Kolkata.
 */
export function resolveTimeZone(timeZone: string): string {
  const name = resolvedNames.get(timeZone) ?? findSupportedName(timeZone);
  resolvedNames.set(timeZone, name);
  return name;
}
