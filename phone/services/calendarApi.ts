import type { EntityType } from './calendarSource';
import type { PermissionResponse } from './permissionStatus';

// The part of expo-calendar that Mantel uses. Its own types omit that most fields can be null.

export interface NativeAttendee {
  status: string;
  /** iOS */
  isCurrentUser?: boolean;
  /** Android */
  email?: string | null;
}

export interface NativeEvent {
  /** The same for every occurrence of a recurring event. */
  id: string;
  calendarId: string;
  title?: string | null;
  location?: string | null;
  startDate: string | Date;
  endDate: string | Date;
  allDay: boolean;
  status?: string | null;
  /** Android */
  accessLevel?: string | null;
  /** Android */
  organizerEmail?: string | null;
  /** iOS */
  organizer?: object | null;
  getAttendees(): Promise<NativeAttendee[]>;
}

export interface NativeReminder {
  id?: string;
  title?: string | null;
  dueDate?: string | Date | null;
  allDay?: boolean;
}

export interface NativeCalendar {
  id: string;
  title?: string | null;
  color?: string | null;
  source?: { name?: string | null } | null;
  /** Android */
  ownerAccount?: string | null;
  /** Android */
  isVisible?: boolean;
  /** Android */
  isSynced?: boolean;
  listReminders(start: null, end: Date, status?: string | null): Promise<NativeReminder[]>;
}

export interface CalendarApi {
  getCalendarPermissions(): Promise<PermissionResponse>;
  requestCalendarPermissions(): Promise<PermissionResponse>;
  getRemindersPermissions(): Promise<PermissionResponse>;
  requestRemindersPermissions(): Promise<PermissionResponse>;
  getCalendars(entityType?: EntityType): Promise<NativeCalendar[]>;
  listEvents(calendarIds: string[], start: Date, end: Date): Promise<NativeEvent[]>;
}
