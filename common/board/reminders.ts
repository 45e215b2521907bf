import { formatTime, formatUpcomingDay } from './formatting';
import type { LocaleSettings } from './locale';
import type { ReminderItem } from './snapshot';
import { addCalendarDays, getDayStartMs, getZonedDate } from './zonedTime';

export interface ReminderRow {
  id: string;
  title: string;
  color: string;
  isOverdue: boolean;
  dueLabel: string;
}

function isDateOnly(due: string): boolean {
  return !due.includes('T');
}

/** Returns the last instant at which `reminder` is not overdue. */
export function getDeadlineMs({ due }: ReminderItem, timeZone: string): number {
  return isDateOnly(due) ? getDayStartMs(addCalendarDays(due, 1), timeZone) - 1 : Date.parse(due);
}

function formatDue(due: string, today: string, locale: LocaleSettings): string {
  if (isDateOnly(due)) return formatUpcomingDay(due, today, locale);
  const dueMs = Date.parse(due);
  const day = formatUpcomingDay(getZonedDate(dueMs, locale.timeZone), today, locale);
  return `${day}, ${formatTime(dueMs, locale)}`;
}

/** Returns the reminders due within `daysToShow` days, by deadline, so overdue ones come first. */
export function buildReminderRows(
  reminders: ReminderItem[],
  daysToShow: number,
  nowMs: number,
  locale: LocaleSettings,
): ReminderRow[] {
  const today = getZonedDate(nowMs, locale.timeZone);
  const endMs = getDayStartMs(addCalendarDays(today, daysToShow), locale.timeZone);

  return reminders
    .map((reminder) => ({ reminder, deadlineMs: getDeadlineMs(reminder, locale.timeZone) }))
    .filter(({ deadlineMs }) => deadlineMs < endMs)
    .sort((first, second) => first.deadlineMs - second.deadlineMs)
    .map(({ reminder, deadlineMs }) => {
      const isOverdue = deadlineMs < nowMs;
      return {
        id: reminder.id,
        title: reminder.title,
        color: reminder.listColor,
        isOverdue,
        dueLabel: isOverdue ? 'Overdue' : formatDue(reminder.due, today, locale),
      };
    });
}
