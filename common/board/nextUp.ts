import { HOUR_MS, MINUTE_MS } from '../constants/time';
import { selectAppointments, type MergedEvent } from './events';
import { formatTime } from './formatting';
import type { LocaleSettings } from './locale';
import { isDateSynced, type Schedule } from './schedule';
import { addCalendarDays, getDayStartMs, getZonedDate } from './zonedTime';

/** The line under the date, in reading order. */
export interface NextUp {
  label: 'Next up' | 'Now' | 'Nothing else today' | 'Not synced yet';
  event?: { title: string; color: string; timing: string };
  /** The event after the one in progress, or tomorrow's first. */
  following?: string;
}

function isWithinHour(event: MergedEvent, nowMs: number): boolean {
  return event.startMs > nowMs && event.startMs - nowMs <= HOUR_MS;
}

function formatStart(event: MergedEvent, nowMs: number, locale: LocaleSettings): string {
  return isWithinHour(event, nowMs)
    ? `in ${Math.ceil((event.startMs - nowMs) / MINUTE_MS)} min`
    : `at ${formatTime(event.startMs, locale)}`;
}

export function getNextUp(schedule: Schedule, nowMs: number, locale: LocaleSettings): NextUp {
  const today = getZonedDate(nowMs, locale.timeZone);
  if (!isDateSynced(schedule, today)) return { label: 'Not synced yet' };

  const [first, ...laterEvents] = selectAppointments(schedule.events, nowMs);
  if (!first || first.startMs >= getDayStartMs(addCalendarDays(today, 2), locale.timeZone)) {
    return { label: 'Nothing else today' };
  }

  const { title, calendarColor: color, startMs, endMs } = first;
  if (startMs >= getDayStartMs(addCalendarDays(today, 1), locale.timeZone)) {
    const following = `Tomorrow ${formatTime(startMs, locale)} · ${title}`;
    return { label: 'Nothing else today', following };
  }
  if (startMs > nowMs) {
    return { label: 'Next up', event: { title, color, timing: formatStart(first, nowMs, locale) } };
  }

  const next = laterEvents.find((event) => isWithinHour(event, nowMs));
  return {
    label: 'Now',
    event: { title, color, timing: `until ${formatTime(endMs, locale)}` },
    following: next && `Next ${formatStart(next, nowMs, locale)} · ${next.title}`,
  };
}
