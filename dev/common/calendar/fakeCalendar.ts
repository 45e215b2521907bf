import type {
  CalendarApi,
  NativeCalendar,
  NativeEvent,
  NativeReminder,
} from '../../../phone/services/calendarApi';
import type { EntityType } from '../../../phone/services/calendarSource';
import { waitIndefinitely } from '../waitUntil';

export type FakeCalendarEntry = Omit<NativeCalendar, 'listReminders'> & { entityType: EntityType };
export type FakeEvent = Omit<NativeEvent, 'getAttendees'> &
  Partial<Pick<NativeEvent, 'getAttendees'>>;

/** Raw values as a device's calendar store holds them. Mutate them to change the calendar. */
export interface FakeCalendarData {
  calendars: FakeCalendarEntry[];
  events: FakeEvent[];
  reminders: (NativeReminder & { calendarId: string; completed?: boolean })[];
  permissions: Record<EntityType, 'undetermined' | 'granted' | 'denied'>;
  isFailing: boolean;
  /** A listing never completes. */
  isStalled?: boolean;
}

export function createCalendarData(overrides: Partial<FakeCalendarData> = {}): FakeCalendarData {
  return {
    calendars: [],
    events: [],
    reminders: [],
    permissions: { event: 'granted', reminder: 'granted' },
    isFailing: false,
    ...overrides,
  };
}

async function getNoAttendees() {
  return [];
}

/** Stands in for expo-calendar, so that the real adapter runs in the browser and in tests. */
export function createFakeCalendarApi(data: FakeCalendarData): CalendarApi {
  async function getPermission(entityType: EntityType) {
    const status = data.permissions[entityType];
    return { status, granted: status === 'granted' };
  }

  function requestPermission(entityType: EntityType) {
    if (data.permissions[entityType] === 'undetermined') data.permissions[entityType] = 'granted';
    return getPermission(entityType);
  }

  function createNativeCalendar(calendar: FakeCalendarEntry): NativeCalendar {
    return {
      ...calendar,
      listReminders: async (_start, _end, status) =>
        data.reminders.filter(
          ({ calendarId, completed }) =>
            calendarId === calendar.id && !(completed && status === 'incomplete'),
        ),
    };
  }

  return {
    getCalendarPermissions: () => getPermission('event'),
    getRemindersPermissions: () => getPermission('reminder'),
    requestCalendarPermissions: () => requestPermission('event'),
    requestRemindersPermissions: () => requestPermission('reminder'),

    async getCalendars(entityType = 'event') {
      if (data.isStalled) await waitIndefinitely();
      if (data.isFailing || data.permissions[entityType] !== 'granted') {
        throw new Error(`The calendars of entityType ${entityType} cannot be read`);
      }
      return data.calendars
        .filter((calendar) => calendar.entityType === entityType)
        .map(createNativeCalendar);
    },

    async listEvents(calendarIds, start, end) {
      const [startInstant, endInstant] = [start.toISOString(), end.toISOString()];
      return data.events
        .filter(({ calendarId }) => calendarIds.length === 0 || calendarIds.includes(calendarId))
        .filter(({ startDate, endDate }) => startDate <= endInstant && endDate >= startInstant)
        .map((event) => ({ getAttendees: getNoAttendees, ...event }));
    },
  };
}
