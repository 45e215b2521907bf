import type { EventItem, ReminderItem } from '@mantel/common/board/snapshot';
import type { PermissionStatus } from './permissionStatus';

/** A calendar holds either events or reminders; the second kind is a reminder list. */
export type EntityType = 'event' | 'reminder';

export interface DeviceCalendar {
  id: string;
  title: string;
  color: string;
  accountName: string;
  /** Android returns no events for a calendar that is hidden or not synced. */
  isHidden: boolean;
}

/** The days from `startDate` through `endDate`, in `timeZone`. */
export interface DateRange {
  startDate: string;
  endDate: string;
  timeZone: string;
}

export type CalendarEvent = EventItem & { calendarId: string };

export interface CalendarSource {
  getPermission(entityType: EntityType): Promise<PermissionStatus>;
  requestPermission(entityType: EntityType): Promise<PermissionStatus>;
  listCalendars(entityType: EntityType): Promise<DeviceCalendar[]>;
  /** Returns the events in and near `range`, except cancelled and declined ones. */
  listEvents(calendarIds: string[], range: DateRange): Promise<CalendarEvent[]>;
  /** Returns the incomplete reminders that are due by the end of `range`, overdue ones included. */
  listReminders(listIds: string[], range: DateRange): Promise<ReminderItem[]>;
}
