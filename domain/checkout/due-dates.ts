import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { resolveTimeZone } from '@/domain/checkout/resolve-time-zone';

export function toZonedDate(instant: string | number, timeZone: string): TZDate {
  return new TZDate(new Date(instant).getTime(), resolveTimeZone(timeZone));
}

/** The `YYYY-MM-DD` day in `timeZone` on which `instant` falls. */
export function getDayInTimeZone(instant: string | number, timeZone: string): string {
  return format(toZonedDate(instant, timeZone), 'yyyy-MM-dd');
}

/** The last millisecond in `timeZone` of the day that is `dayOffset` days after the `YYYY-MM-DD` `day`. */
export function getDueAt(day: string, timeZone: string, dayOffset = 0): string {
  const [year = 0, month = 1, dayOfMonth = 1] = day.split('-').map(Number);
  const nextMidnight = new TZDate(year, month - 1, dayOfMonth + dayOffset + 1, resolveTimeZone(timeZone));
  return new Date(nextMidnight.getTime() - 1).toISOString();
}

export type DueState = 'overdue' | 'dueSoon' | 'later';

/** "Due soon" covers today and this many more days. */
export const DUE_SOON_DAY_COUNT = 3;

export function getDueSoonLimit(currentTime: number, timeZone: string): string {
  return getDueAt(getDayInTimeZone(currentTime, timeZone), timeZone, DUE_SOON_DAY_COUNT);
}

export function getDueState(dueAt: string | null, currentTime: number, timeZone: string): DueState {
  if (dueAt === null) return 'later';
  if (Date.parse(dueAt) < currentTime) return 'overdue';
  return dueAt <= getDueSoonLimit(currentTime, timeZone) ? 'dueSoon' : 'later';
}
