import type { NightMode } from './config';
import { selectAppointments } from './events';
import { formatDayName, formatTime } from './formatting';
import type { LocaleSettings } from './locale';
import type { Schedule } from './schedule';
import { addCalendarDays, getDayStartMs, getMinuteOfDay, getZonedDate } from './zonedTime';

const NOON_MINUTE = 12 * 60;

/** Converts `HH:mm` to minutes after midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** The range follows the wall clock; it includes `startTime` and excludes `endTime`. */
export function isNightTime(nightMode: NightMode, nowMs: number, timeZone: string): boolean {
  if (!nightMode.enabled) return false;
  const minute = getMinuteOfDay(nowMs, timeZone);
  const startMinute = parseTimeOfDay(nightMode.startTime);
  const endMinute = parseTimeOfDay(nightMode.endTime);
  return startMinute <= endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

/** Describes the first event of the coming morning's date: today before noon, else tomorrow. */
export function describeMorningEvent(
  schedule: Schedule,
  nowMs: number,
  locale: LocaleSettings,
): string | null {
  const { timeZone } = locale;
  const today = getZonedDate(nowMs, timeZone);
  const date = getMinuteOfDay(nowMs, timeZone) < NOON_MINUTE ? today : addCalendarDays(today, 1);
  const earliestMs = Math.max(nowMs, getDayStartMs(date, timeZone));
  const event = selectAppointments(schedule.events, nowMs).find(
    ({ startMs }) => startMs >= earliestMs,
  );
  if (!event || getZonedDate(event.startMs, timeZone) !== date) return null;
  const time = formatTime(event.startMs, locale);
  return `${formatDayName(date, today, locale)} ${time} · ${event.title}`;
}
