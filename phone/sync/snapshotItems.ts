import { getDeadlineMs } from '@mantel/common/board/reminders';
import {
  BUSY_TITLE,
  MAX_EVENT_COUNT,
  MAX_REMINDER_COUNT,
  type EventItem,
  type ReminderItem,
} from '@mantel/common/board/snapshot';
import { addCalendarDays, getDayStartMs, getZonedDate } from '@mantel/common/board/zonedTime';
import type { CalendarEvent, DateRange } from '../services/calendarSource';

interface TimedItem {
  item: { id: string };
  timeMs: number;
}

/** Ties are ordered by id, so that an unchanged calendar gives an identical snapshot. */
function compareItems(first: TimedItem, second: TimedItem): number {
  return first.timeMs - second.timeMs || (first.item.id < second.item.id ? -1 : 1);
}

function redactEvent(
  { calendarId, ...event }: CalendarEvent,
  redactedCalendarIds: string[],
): EventItem {
  if (!redactedCalendarIds.includes(calendarId)) return event;
  const { location: _location, ...publicFields } = event;
  return { ...publicFields, title: BUSY_TITLE };
}

/** Returns the earliest events that have not ended, and the last day of which all are included. */
export function selectEvents(
  events: CalendarEvent[],
  redactedCalendarIds: string[],
  { startDate, endDate, timeZone }: DateRange,
  nowMs: number,
): { events: EventItem[]; rangeEnd: string } {
  const now = new Date(nowMs).toISOString();
  const rangeEndMs = getDayStartMs(addCalendarDays(endDate, 1), timeZone);
  const upcoming = events
    .filter((event) => event.end > (event.allDay ? startDate : now))
    .map((item) => ({
      item,
      timeMs: item.allDay ? getDayStartMs(item.start, timeZone) : Date.parse(item.start),
    }))
    .filter(({ timeMs }) => timeMs < rangeEndMs)
    .sort(compareItems);

  const firstDropped = upcoming[MAX_EVENT_COUNT];
  return {
    events: upcoming
      .slice(0, MAX_EVENT_COUNT)
      .map(({ item }) => redactEvent(item, redactedCalendarIds)),
    rangeEnd: firstDropped
      ? addCalendarDays(getZonedDate(firstDropped.timeMs, timeZone), -1)
      : endDate,
  };
}

export function selectReminders(
  reminders: ReminderItem[],
  { endDate, timeZone }: DateRange,
): ReminderItem[] {
  const rangeEndMs = getDayStartMs(addCalendarDays(endDate, 1), timeZone);
  return reminders
    .map((item) => ({ item, timeMs: getDeadlineMs(item, timeZone) }))
    .filter(({ timeMs }) => timeMs < rangeEndMs)
    .sort(compareItems)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ item }) => item);
}
