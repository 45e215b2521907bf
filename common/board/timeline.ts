import type { MergedEvent } from './events';
import { formatHour } from './formatting';
import type { LocaleSettings } from './locale';
import {
  addCalendarDays,
  getDayStartMs,
  getMinuteOfDay,
  getZonedDate,
  getZonedInstantMs,
} from './zonedTime';

const DEFAULT_START_HOUR = 6;
const TICK_HOURS = [3, 6, 9, 12, 15, 18, 21];
/** Keeps an event without duration visible. */
const MIN_BAR_LENGTH = 0.012;

export interface TimelineBar {
  id: string;
  color: string;
  start: number;
  end: number;
  laneIndex: number;
}

/** Today's timeline. Positions are fractions of its length. */
export interface Timeline {
  nowPosition: number;
  ticks: { label: string; position: number }[];
  bars: TimelineBar[];
  laneCount: number;
}

export function buildTimeline(
  events: MergedEvent[],
  nowMs: number,
  locale: LocaleSettings,
): Timeline {
  const { timeZone } = locale;
  const today = getZonedDate(nowMs, timeZone);
  const endMs = getDayStartMs(addCalendarDays(today, 1), timeZone);
  const remainingEvents = events.filter(
    (event) => !event.allDay && event.endMs > nowMs && event.startMs < endMs,
  );

  const earliestMs = Math.max(
    Math.min(nowMs, remainingEvents[0]?.startMs ?? nowMs),
    getDayStartMs(today, timeZone),
  );
  const earliestHour = Math.floor(getMinuteOfDay(earliestMs, timeZone) / 60);
  const startHour = Math.min(DEFAULT_START_HOUR, earliestHour);
  const startMs = getZonedInstantMs(today, startHour * 60, timeZone);

  function getPosition(instantMs: number): number {
    return Math.min(1, Math.max(0, (instantMs - startMs) / (endMs - startMs)));
  }

  const laneEnds: number[] = [];
  const bars = remainingEvents.map((event) => {
    const start = Math.min(getPosition(event.startMs), 1 - MIN_BAR_LENGTH);
    const end = Math.max(getPosition(event.endMs), start + MIN_BAR_LENGTH);
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
    const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[laneIndex] = end;
    return { id: event.id, color: event.calendarColor, start, end, laneIndex };
  });

  const ticks = TICK_HOURS.filter((hour) => hour > startHour).map((hour) => {
    const tickMs = getZonedInstantMs(today, hour * 60, timeZone);
    const label = formatHour(tickMs, locale);
    return { label: label === '12 PM' ? 'Noon' : label, position: getPosition(tickMs) };
  });

  return { nowPosition: getPosition(nowMs), ticks, bars, laneCount: laneEnds.length };
}
