import type { MergedEvent } from './events';
import {
  formatCount,
  formatDate,
  formatDayName,
  formatTime,
  formatUpcomingDay,
} from './formatting';
import type { LocaleSettings } from './locale';
import { isDateSynced, type Schedule } from './schedule';
import { addCalendarDays, countDaysBetween, getDayStartMs, getZonedDate } from './zonedTime';

export interface AgendaRow {
  id: string;
  title: string;
  colors: string[];
  /** "All day", "4:00 PM" or "until 6:30 AM". */
  timeLabel: string;
  /** "Day 2 of 3", the location, both or empty. */
  detail: string;
}

export interface AgendaDay {
  date: string;
  name: string;
  dateLabel: string;
  isSynced: boolean;
  rows: AgendaRow[];
}

const ALL_DAY_LABEL = 'All day';

function createRow(event: MergedEvent, timeLabel: string, progress?: string): AgendaRow {
  const { id, title, colors, location } = event;
  return { id, title, colors, timeLabel, detail: [progress, location].filter(Boolean).join(' · ') };
}

function listAllDayRows(events: MergedEvent[], date: string): AgendaRow[] {
  return events
    .filter((event) => event.allDay && event.start <= date && date < event.end)
    .map((event) => {
      const dayCount = countDaysBetween(event.start, event.end);
      const progress = `Day ${countDaysBetween(event.start, date) + 1} of ${dayCount}`;
      return createRow(event, ALL_DAY_LABEL, dayCount > 1 ? progress : undefined);
    });
}

function listTimedRows(events: MergedEvent[], date: string, locale: LocaleSettings): AgendaRow[] {
  const dayStartMs = getDayStartMs(date, locale.timeZone);
  const dayEndMs = getDayStartMs(addCalendarDays(date, 1), locale.timeZone);

  function getTimeLabel({ startMs, endMs }: MergedEvent): string {
    if (startMs >= dayStartMs) return formatTime(startMs, locale);
    return endMs < dayEndMs ? `until ${formatTime(endMs, locale)}` : ALL_DAY_LABEL;
  }

  return events
    .filter(
      ({ startMs, endMs }) => startMs < dayEndMs && (endMs > dayStartMs || startMs === dayStartMs),
    )
    .map((event) => createRow(event, getTimeLabel(event)));
}

export function buildAgenda(
  schedule: Schedule,
  daysToShow: number,
  nowMs: number,
  locale: LocaleSettings,
): AgendaDay[] {
  const today = getZonedDate(nowMs, locale.timeZone);
  const timedEvents = schedule.events.filter((event) => !event.allDay && event.endMs > nowMs);

  return Array.from({ length: daysToShow }, (_, dayIndex) => {
    const date = addCalendarDays(today, dayIndex);
    return {
      date,
      name: formatDayName(date, today, locale),
      dateLabel: formatDate(date, 'monthDay', locale),
      isSynced: isDateSynced(schedule, date),
      rows: isDateSynced(schedule, date)
        ? [...listAllDayRows(schedule.events, date), ...listTimedRows(timedEvents, date, locale)]
        : [],
    };
  });
}

/** Returns the "+N more" text for the days that do not fit, or null when there are none. */
export function describeHiddenDays(
  hiddenDays: AgendaDay[],
  nowMs: number,
  locale: LocaleSettings,
): string | null {
  if (hiddenDays.length === 0) return null;
  const lastDay = hiddenDays.findLast(({ rows }) => rows.length > 0);
  if (!lastDay) return `+${formatCount(hiddenDays.length, 'more day')}`;

  const rowCount = hiddenDays.reduce((count, { rows }) => count + rows.length, 0);
  const today = getZonedDate(nowMs, locale.timeZone);
  const period =
    ['today', 'through tomorrow'][countDaysBetween(today, lastDay.date)] ??
    `through ${formatUpcomingDay(lastDay.date, today, locale)}`;
  return `+${rowCount} more ${period}`;
}
