import { useServices } from '@/context/ServicesContext';
import type { DueBounds } from '@/db/checkout/open-check-outs';
import { getDayInTimeZone, getDueAt, getDueSoonLimit } from '@/domain/checkout/due-dates';
import { useTimeZone } from '@/hooks/useOrganisation';

/** Constant throughout the organisation's day, so it can be part of a query key. */
export function useDueBounds(): DueBounds {
  const currentTime = useServices().getCurrentTime();
  const timeZone = useTimeZone();
  return {
    overdueLimit: getDueAt(getDayInTimeZone(currentTime, timeZone), timeZone, -1),
    dueSoonLimit: getDueSoonLimit(currentTime, timeZone),
  };
}
