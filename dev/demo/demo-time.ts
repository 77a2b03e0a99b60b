import { TZDate } from '@date-fns/tz';
import { addDays, endOfDay, set } from 'date-fns';

import { DEMO_ORGANISATION } from './demo-logins';

function getDay(dayOffset: number): TZDate {
  return addDays(TZDate.tz(DEMO_ORGANISATION.timeZone), dayOffset);
}

/** A time of day in the demo organisation, `dayOffset` days from today. */
export function getDemoTime(dayOffset: number, hours = 9, minutes = 0): string {
  return new Date(
    set(getDay(dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime(),
  ).toISOString();
}

export function getDemoDueTime(dayOffset: number): string {
  return new Date(endOfDay(getDay(dayOffset)).getTime()).toISOString();
}
