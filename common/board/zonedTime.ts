import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import { getUtcOffsetMs } from './utcOffset';

// Every function takes an explicit `timeZone`, because Hermes caches the system's zone at start.
// A date is a `YYYY-MM-DD` string.

/** Returns the date that a clock in `timeZone` shows at `instantMs`. */
export function getZonedDate(instantMs: number, timeZone: string): string {
  return new Date(instantMs + getUtcOffsetMs(instantMs, timeZone)).toISOString().slice(0, 10);
}

/** Returns the time that a clock in `timeZone` shows at `instantMs`, from 0 to 1439. */
export function getMinuteOfDay(instantMs: number, timeZone: string): number {
  return Math.floor(((instantMs + getUtcOffsetMs(instantMs, timeZone)) % DAY_MS) / MINUTE_MS);
}

/**
 * Returns the first instant at which a clock in `timeZone` shows `minuteOfDay` on `date`.
 * A time that a DST change skips moves forward by the length of the change.
 */
export function getZonedInstantMs(date: string, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

export function getDayStartMs(date: string, timeZone: string): number {
  return getZonedInstantMs(date, 0, timeZone);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
