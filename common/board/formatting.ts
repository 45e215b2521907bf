import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import type { LocaleSettings } from './locale';
import { countDaysBetween, getMinuteOfDay, getZonedDate } from './zonedTime';

type ClockFormat = LocaleSettings['clockFormat'];

export const MAX_TIME_LENGTH = '10:00 AM'.length;
const DAYS_PER_WEEK = 7;

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatDate(
  date: string,
  style: keyof typeof DATE_STYLES,
  { languageTag }: LocaleSettings,
): string {
  const cacheKey = `${languageTag} ${style}`;
  const dateFormat =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(Date.parse(date));
}

/** Returns "Today", "Tomorrow" or the weekday. */
export function formatDayName(date: string, today: string, locale: LocaleSettings): string {
  return (
    ['Today', 'Tomorrow'][countDaysBetween(today, date)] ?? formatDate(date, 'weekday', locale)
  );
}

/** Like `formatDayName`, but returns the month and day where a weekday would be ambiguous. */
export function formatUpcomingDay(date: string, today: string, locale: LocaleSettings): string {
  return countDaysBetween(today, date) < DAYS_PER_WEEK
    ? formatDayName(date, today, locale)
    : formatDate(date, 'monthDay', locale);
}

export function getClockParts(
  minuteOfDay: number,
  clockFormat: ClockFormat,
): { digits: string; period?: 'AM' | 'PM' } {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return clockFormat === '24h'
    ? { digits: `${String(hour).padStart(2, '0')}:${minutes}` }
    : { digits: `${hour % 12 || 12}:${minutes}`, period: hour < 12 ? 'AM' : 'PM' };
}

export function formatMinuteOfDay(minuteOfDay: number, clockFormat: ClockFormat): string {
  const { digits, period } = getClockParts(minuteOfDay, clockFormat);
  return period ? `${digits} ${period}` : digits;
}

/** Returns "7:00 PM" or "19:00". */
export function formatTime(instantMs: number, locale: LocaleSettings): string {
  return formatMinuteOfDay(getMinuteOfDay(instantMs, locale.timeZone), locale.clockFormat);
}

/** Returns "7 PM" or "19:00". */
export function formatHour(instantMs: number, locale: LocaleSettings): string {
  return formatTime(instantMs, locale).replace(':00 ', ' ');
}

/** Returns the time, after the weekday or the date when `instantMs` is on an earlier day. */
export function formatPastTime(instantMs: number, nowMs: number, locale: LocaleSettings): string {
  const date = getZonedDate(instantMs, locale.timeZone);
  const ageInDays = countDaysBetween(date, getZonedDate(nowMs, locale.timeZone));
  const time = formatTime(instantMs, locale);
  if (ageInDays <= 0) return time;
  const dateStyle = ageInDays < DAYS_PER_WEEK ? 'shortWeekday' : 'monthDay';
  return `${formatDate(date, dateStyle, locale)} ${time}`;
}

export function formatDuration(durationMs: number): string {
  if (durationMs < 2 * HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} hours`;
  return `${Math.floor(durationMs / DAY_MS)} days`;
}

export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

export function formatTemperature(tempC: number, unit: LocaleSettings['temperatureUnit']): string {
  return `${Math.round(unit === 'fahrenheit' ? tempC * 1.8 + 32 : tempC)}°`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
