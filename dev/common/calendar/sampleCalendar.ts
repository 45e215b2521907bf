import { addCalendarDays, getZonedDate, getZonedInstantMs } from '@mantel/common/board/zonedTime';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@mantel/common/constants/time';
import {
  createCalendarData,
  type FakeCalendarData,
  type FakeCalendarEntry,
  type FakeEvent,
} from './fakeCalendar';

const HALF_HOUR_MS = 30 * MINUTE_MS;

function createEntry(title: string, color: string, accountName = 'iCloud'): FakeCalendarEntry {
  return {
    id: title.toLowerCase(),
    title,
    color,
    source: { name: accountName },
    entityType: 'event',
  };
}

const CALENDARS: FakeCalendarEntry[] = [
  createEntry('Family', '#FF8AB3'),
  createEntry('Sports', '#5FD68B'),
  createEntry('School', '#B49BFF'),
  createEntry('Birthdays', '#8E9AA6'),
  createEntry('Household', '#58AEFF', 'Google'),
  createEntry('Work', '#F09A2E', 'Google'),
  createEntry('Holidays', '#14A6A6', 'Google'),
  { ...createEntry('Chores', '#B49BFF'), entityType: 'reminder' },
  { ...createEntry('Homework', '#5FD68B'), entityType: 'reminder' },
  { ...createEntry('Bills', '#58AEFF'), entityType: 'reminder' },
];

export function createTimedEvent(
  calendarId: string,
  title: string,
  startMs: number,
  location?: string,
): FakeEvent {
  return {
    id: `${calendarId}-${startMs}`,
    calendarId,
    title,
    location,
    allDay: false,
    startDate: new Date(startMs).toISOString(),
    endDate: new Date(startMs + 1.5 * HOUR_MS).toISOString(),
  };
}

/** Returns an iPhone's calendars, relative to `nowMs` so that the board is full at any hour. */
export function createSampleCalendar(nowMs: number, timeZone: string): FakeCalendarData {
  const today = getZonedDate(nowMs, timeZone);
  const nextSlotMs = Math.ceil((nowMs + MINUTE_MS) / HALF_HOUR_MS) * HALF_HOUR_MS;
  const getTimeMs = (dayOffset: number, hour = 0) =>
    getZonedInstantMs(addCalendarDays(today, dayOffset), hour * 60, timeZone);

  function createAllDayEvent(
    calendarId: string,
    title: string,
    dayOffset: number,
    dayCount = 1,
  ): FakeEvent {
    const endDate = new Date(getTimeMs(dayOffset + dayCount) - SECOND_MS).toISOString();
    return { ...createTimedEvent(calendarId, title, getTimeMs(dayOffset)), allDay: true, endDate };
  }

  function createReminder(calendarId: string, title: string, dueMs: number) {
    return { id: String(dueMs), calendarId, title, dueDate: new Date(dueMs).toISOString() };
  }

  return createCalendarData({
    calendars: [...CALENDARS],
    events: [
      createAllDayEvent('family', 'Nana’s birthday', 0),
      createTimedEvent('sports', 'Soccer practice', nextSlotMs, 'Riverside Park'),
      createTimedEvent('school', 'Piano lesson', nextSlotMs + HOUR_MS, 'Music school'),
      createTimedEvent('family', 'Birthday dinner', nextSlotMs + 3 * HOUR_MS, 'Trattoria Verde'),
      createAllDayEvent('school', 'Science fair', 1, 2),
      createTimedEvent('sports', 'Farmers market', getTimeMs(1, 9.5)),
      createTimedEvent('work', 'Budget review', getTimeMs(1, 11), 'Boardroom'),
      createTimedEvent('household', 'Car service', getTimeMs(1, 14), 'Elm Street Garage'),
      createTimedEvent('household', 'Flight to Denver', getTimeMs(2, 17.75), 'Terminal B'),
      createTimedEvent('family', 'Brunch at Nana’s', getTimeMs(3, 11)),
      createTimedEvent('household', 'Dentist', getTimeMs(4, 8.5), 'Main Street Dental'),
      createTimedEvent('sports', 'Swim meet', getTimeMs(5, 16), 'Aquatic center'),
    ],
    reminders: [
      createReminder('chores', 'Return library books', getTimeMs(-1)),
      createReminder('homework', 'Sign the field trip form', nextSlotMs + 2 * HOUR_MS),
      createReminder('bills', 'Pay the water bill', getTimeMs(1)),
      createReminder('chores', 'Take out the recycling', getTimeMs(2, 7)),
      createReminder('chores', 'Water the plants', getTimeMs(2)),
    ],
  });
}
