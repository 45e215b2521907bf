import { HEX_COLOR_PATTERN } from '@mantel/common/board/fieldSchemas';
import { sanitizeText } from '@mantel/common/board/publishedText';
import {
  BUSY_TITLE,
  DEFAULT_CALENDAR_COLOR,
  type ReminderItem,
} from '@mantel/common/board/snapshot';
import { addCalendarDays, getDayStartMs, getZonedDate } from '@mantel/common/board/zonedTime';
import type { NativeCalendar, NativeEvent, NativeReminder } from './calendarApi';
import type { CalendarEvent, DeviceCalendar } from './calendarSource';

// Native objects expose their fields as getters, so each function copies them by name.

const PRIVATE_ACCESS_LEVELS = ['private', 'confidential'];

export function mapCalendar(calendar: NativeCalendar): DeviceCalendar {
  const color = calendar.color ?? '';
  return {
    id: calendar.id,
    title: sanitizeText(calendar.title) || 'Untitled',
    color: HEX_COLOR_PATTERN.test(color) ? color : DEFAULT_CALENDAR_COLOR,
    accountName: sanitizeText(calendar.source?.name) || 'On this device',
    isHidden: calendar.isVisible === false || calendar.isSynced === false,
  };
}

/**
 * An all-day event runs from midnight in `allDayTimeZone`. Android ends it at the next midnight
 * and iOS a second earlier, so in both the last day is the date just before the end.
 */
function getBounds(event: NativeEvent, allDayTimeZone: string): { start: string; end: string } {
  const startDate = new Date(event.startDate);
  const endDate = new Date(event.endDate);
  if (!event.allDay) return { start: startDate.toISOString(), end: endDate.toISOString() };
  const lastMs = Math.max(startDate.getTime(), endDate.getTime() - 1);
  return {
    start: getZonedDate(startDate.getTime(), allDayTimeZone),
    end: addCalendarDays(getZonedDate(lastMs, allDayTimeZone), 1),
  };
}

export function mapEvent(
  event: NativeEvent,
  calendar: DeviceCalendar,
  allDayTimeZone: string,
): CalendarEvent {
  const { start, end } = getBounds(event, allDayTimeZone);
  const title = PRIVATE_ACCESS_LEVELS.includes(event.accessLevel ?? '')
    ? ''
    : sanitizeText(event.title);
  const location = title && sanitizeText(event.location);
  return {
    id: `${calendar.id}/${event.id}/${start}`,
    calendarId: calendar.id,
    calendarColor: calendar.color,
    title: title || BUSY_TITLE,
    allDay: event.allDay,
    start,
    end,
    // Firestore rejects a field whose value is undefined.
    ...(location && { location }),
  };
}

/** Returns null for a reminder without a due date. */
export function mapReminder(
  reminder: NativeReminder,
  list: DeviceCalendar,
  timeZone: string,
): ReminderItem | null {
  if (!reminder.dueDate) return null;
  const dueDate = new Date(reminder.dueDate);
  const date = getZonedDate(dueDate.getTime(), timeZone);
  // iOS reports a date-only reminder as due at local midnight, with `allDay` false.
  const isDateOnly = reminder.allDay || dueDate.getTime() === getDayStartMs(date, timeZone);
  return {
    id: `${list.id}/${reminder.id}`,
    title: sanitizeText(reminder.title) || 'Reminder',
    due: isDateOnly ? date : dueDate.toISOString(),
    listName: list.title,
    listColor: list.color,
  };
}
