import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import { toZonedDate } from '@/domain/checkout/due-dates';
import type { Language } from '@/locales/languages';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

/** Instants are shown in the device's time zone, and due days in the organisation's `timeZone`. */
export type Formatter = {
  /** "12 Dec", with the year when it is not the current one. */
  formatDate(instant: Instant): string;
  /** "08:12" */
  formatTime(instant: Instant): string;
  /** "08:12" today, "Mon 08:12" in the last week, else "4 Jan 16:40". */
  formatDateTime(instant: Instant): string;
  /** "just now", "5 min ago", "3 hours ago", "2 days ago" */
  formatRelativeTime(instant: Instant): string;
  /** "30 June 2029" for a `YYYY-MM-DD` day. */
  formatDay(day: string): string;
  /** "Fri 15 Jan" */
  formatDueDate(dueAt: Instant, timeZone: string): string;
  /** "Yesterday", "Today", "Tomorrow" or "Fri 15 Jan" */
  formatDueDay(dueAt: Instant, timeZone: string): string;
  /** "2 days overdue", "Due today", "Due tomorrow" or "Due Fri 15 Jan" */
  formatDueStatus(dueAt: Instant, timeZone: string): string;
  /** Calendar days from today to the due day; negative when overdue. */
  countDaysUntil(dueAt: Instant, timeZone: string): number;
  /** "12,480" or "62.5", with at most 3 decimal places. */
  formatNumber(value: number | string): string;
  /** "+2.5", "−3" or "0" */
  formatSignedNumber(value: number | string): string;
  /** "71%" for a `ratio` of 0.71. */
  formatPercent(ratio: number): string;
};

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr, es };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

export function createFormatter(language: Language, t: TFunction, getCurrentTime: () => number): Formatter {
  const options = { locale: DATE_LOCALES[language] };
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });

  function formatWithYear(date: Date, pattern: string): string {
    const isCurrentYear = date.getFullYear() === new Date(getCurrentTime()).getFullYear();
    return format(date, isCurrentYear ? pattern : `${pattern} yyyy`, options);
  }

  function formatDate(instant: Instant): string {
    return formatWithYear(new Date(instant), 'd MMM');
  }

  function formatTime(instant: Instant): string {
    return format(new Date(instant), 'HH:mm', options);
  }

  function formatDateTime(instant: Instant): string {
    const dayCount = differenceInCalendarDays(getCurrentTime(), new Date(instant));
    if (dayCount === 0) return formatTime(instant);
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return format(new Date(instant), 'EEE HH:mm', options);
    return `${formatDate(instant)} ${formatTime(instant)}`;
  }

  function formatRelativeTime(instant: Instant): string {
    const minuteCount = differenceInMinutes(getCurrentTime(), new Date(instant));
    if (minuteCount < 1) return t('time.justNow');
    if (minuteCount < MINUTES_PER_HOUR) return t('time.minutesAgo', { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) {
      return t('time.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    return t('time.daysAgo', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }

  function countDaysUntil(dueAt: Instant, timeZone: string): number {
    return differenceInCalendarDays(toZonedDate(dueAt, timeZone), toZonedDate(getCurrentTime(), timeZone));
  }

  function formatDueDate(dueAt: Instant, timeZone: string): string {
    return formatWithYear(toZonedDate(dueAt, timeZone), 'EEE d MMM');
  }

  function formatDueDay(dueAt: Instant, timeZone: string): string {
    const dayCount = countDaysUntil(dueAt, timeZone);
    if (dayCount === -1) return t('time.yesterday');
    if (dayCount === 0) return t('time.today');
    if (dayCount === 1) return t('time.tomorrow');
    return formatDueDate(dueAt, timeZone);
  }

  function formatDueStatus(dueAt: Instant, timeZone: string): string {
    const dayCount = countDaysUntil(dueAt, timeZone);
    if (dayCount < 0) return t('time.daysOverdue', { count: -dayCount });
    if (dayCount === 0) return t('time.dueToday');
    if (dayCount === 1) return t('time.dueTomorrow');
    return t('time.dueOn', { day: formatDueDay(dueAt, timeZone) });
  }

  function formatSignedNumber(value: number | string): string {
    const number = Number(value);
    const magnitude = numberFormat.format(Math.abs(number));
    if (number === 0) return magnitude;
    return (number > 0 ? '+' : '−') + magnitude;
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatRelativeTime,
    formatDay: (day) => format(parseISO(day), 'PPP', options),
    formatDueDate,
    formatDueDay,
    formatDueStatus,
    countDaysUntil,
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatSignedNumber,
    formatPercent: (ratio) => percentFormat.format(ratio),
  };
}
