import type { ReminderItem } from '@mantel/common/board/snapshot';
import { addCalendarDays, getDayStartMs } from '@mantel/common/board/zonedTime';
import type { CalendarApi, NativeEvent } from './calendarApi';
import { mapCalendar, mapEvent, mapReminder } from './calendarMapping';
import type { CalendarEvent, CalendarSource, DateRange, EntityType } from './calendarSource';
import { getPermissionStatus } from './permissionStatus';

/** iOS and Android spell it differently. */
const CANCELLED_STATUSES = ['cancelled', 'canceled'];

function getMidnight(date: string, dayOffset: number, timeZone: string): Date {
  return new Date(getDayStartMs(addCalendarDays(date, dayOffset), timeZone));
}

/** Only an invitation can be declined, which spares other events a query for their attendees. */
function isInvitation({ organizer, organizerEmail }: NativeEvent, ownerEmail?: string): boolean {
  return Boolean(organizer ?? (organizerEmail && organizerEmail.toLowerCase() !== ownerEmail));
}

async function isDeclined(event: NativeEvent, ownerEmail?: string): Promise<boolean> {
  const attendees = await event.getAttendees();
  return attendees.some(
    ({ status, isCurrentUser, email }) =>
      status === 'declined' && (isCurrentUser ?? email?.toLowerCase() === ownerEmail),
  );
}

/** The adapter over expo-calendar, which is passed as `api`. `platform` is `Platform.OS`. */
export function createCalendarSource(api: CalendarApi, platform: string): CalendarSource {
  const isAndroid = platform === 'android';

  async function findCalendars(entityType: EntityType, ids: string[]) {
    const calendars = await api.getCalendars(entityType);
    return calendars.filter(({ id }) => ids.includes(id));
  }

  async function listEvents(calendarIds: string[], range: DateRange): Promise<CalendarEvent[]> {
    const calendarsById = new Map(
      (await findCalendars('event', calendarIds)).map((calendar) => [
        calendar.id,
        { ...mapCalendar(calendar), ownerEmail: calendar.ownerAccount?.toLowerCase() },
      ]),
    );
    // To both platforms, an empty list means every calendar.
    if (calendarsById.size === 0) return [];

    // The query is a day wider at each end, because Android stores all-day events in UTC.
    const nativeEvents = await api.listEvents(
      [...calendarsById.keys()],
      getMidnight(range.startDate, -1, range.timeZone),
      getMidnight(range.endDate, 2, range.timeZone),
    );
    const events: CalendarEvent[] = [];
    for (const event of nativeEvents) {
      const calendar = calendarsById.get(event.calendarId);
      if (!calendar || CANCELLED_STATUSES.includes(event.status ?? '')) continue;
      const { ownerEmail } = calendar;
      if (isInvitation(event, ownerEmail) && (await isDeclined(event, ownerEmail))) continue;
      events.push(mapEvent(event, calendar, isAndroid ? 'UTC' : range.timeZone));
    }
    return events;
  }

  async function listReminders(listIds: string[], range: DateRange): Promise<ReminderItem[]> {
    const end = getMidnight(range.endDate, 1, range.timeZone);
    const reminders: ReminderItem[] = [];
    for (const nativeList of await findCalendars('reminder', listIds)) {
      const list = mapCalendar(nativeList);
      // Without a status, iOS ignores both dates and returns completed reminders too.
      for (const nativeReminder of await nativeList.listReminders(null, end, 'incomplete')) {
        const reminder = mapReminder(nativeReminder, list, range.timeZone);
        if (reminder) reminders.push(reminder);
      }
    }
    return reminders;
  }

  return {
    async getPermission(entityType) {
      if (entityType === 'event') return getPermissionStatus(await api.getCalendarPermissions());
      return isAndroid ? 'unsupported' : getPermissionStatus(await api.getRemindersPermissions());
    },
    async requestPermission(entityType) {
      if (entityType === 'event') {
        return getPermissionStatus(await api.requestCalendarPermissions());
      }
      return isAndroid
        ? 'unsupported'
        : getPermissionStatus(await api.requestRemindersPermissions());
    },
    listCalendars: async (entityType) => (await api.getCalendars(entityType)).map(mapCalendar),
    listEvents,
    listReminders,
  };
}
