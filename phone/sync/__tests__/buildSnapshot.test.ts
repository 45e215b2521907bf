import { createEvent, createSnapshot } from '@mantel/common/board/__tests__/fixtures';
import { HOUR_MS } from '@mantel/common/constants/time';
import type { FakeEvent } from '@mantel/dev-common/calendar/fakeCalendar';
import { buildFromRawValues, createRawEvent, type PhoneState } from './calendarFixtures';

async function listPublishedEvents(phone: PhoneState) {
  return (await buildFromRawValues(phone)).snapshot.events;
}

/** Returns `count` instants an hour apart from 10 February 10:30, the latest first. */
function listHourlyInstants(count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    new Date(Date.UTC(2027, 1, 10, 10, 30) + index * HOUR_MS).toISOString(),
  ).reverse();
}

describe('events', () => {
  it('covers 7 days more than are shown', async () => {
    const { snapshot } = await buildFromRawValues({});

    expect(snapshot).toMatchObject({ rangeStart: '2027-02-10', rangeEnd: '2027-02-19' });
  });

  it.each<[string, Partial<FakeEvent>]>([
    ['is in an unselected calendar', { calendarId: 'work' }],
    ['has ended', { startDate: '2027-02-10T08:00:00.000Z', endDate: '2027-02-10T09:00:00.000Z' }],
    [
      'starts after the range',
      { startDate: '2027-02-20T00:00:00.000Z', endDate: '2027-02-20T01:00:00.000Z' },
    ],
    ['is cancelled on iOS', { status: 'cancelled' }],
    ['is cancelled on Android', { status: 'canceled' }],
    [
      'is declined on iOS',
      { organizer: {}, getAttendees: async () => [{ isCurrentUser: true, status: 'declined' }] },
    ],
    [
      'is declined on Android',
      {
        organizerEmail: 'host@example.com',
        getAttendees: async () => [{ email: 'owner@example.com', status: 'declined' }],
      },
    ],
  ])('omits an event that %s', async (_reason, fields) => {
    expect(await listPublishedEvents({ events: [createRawEvent(fields)] })).toEqual([]);
  });

  it('keeps an event that another attendee has declined', async () => {
    const event = createRawEvent({
      organizer: {},
      getAttendees: async () => [{ isCurrentUser: false, status: 'declined' }],
    });

    expect(await listPublishedEvents({ events: [event] })).toMatchObject([{ title: 'Lunch' }]);
  });

  it.each([[[]], [['deleted']]])('publishes no events for calendarIds %j', async (calendarIds) => {
    expect(
      await listPublishedEvents({ config: { calendarIds }, events: [createRawEvent()] }),
    ).toEqual([]);
  });

  it('replaces a null title and colour, and leaves no undefined field', async () => {
    const events = await listPublishedEvents({
      calendars: [{ id: 'family', color: null, entityType: 'event' }],
      events: [createRawEvent({ title: null, location: undefined })],
    });

    expect(events).toStrictEqual([
      {
        id: 'family/1/2027-02-10T12:00:00.000Z',
        title: 'Busy',
        calendarColor: '#8E9AA6',
        allDay: false,
        start: '2027-02-10T12:00:00.000Z',
        end: '2027-02-10T13:00:00.000Z',
      },
    ]);
  });

  it.each<[string, PhoneState]>([
    ['an untitled event', { events: [createRawEvent({ title: ' ', location: 'Clinic' })] }],
    [
      'a private event',
      { events: [createRawEvent({ accessLevel: 'private', location: 'Clinic' })] },
    ],
    [
      'an event of a redacted calendar',
      {
        config: { redactedCalendarIds: ['family'] },
        events: [createRawEvent({ location: 'Clinic' })],
      },
    ],
  ])('publishes %s as "Busy" with no location', async (_name, phone) => {
    const [event] = await listPublishedEvents(phone);

    expect([event?.title, event?.location]).toEqual(['Busy', undefined]);
  });

  it('keeps the earliest 200 events and ends the range with the last complete day', async () => {
    const events = listHourlyInstants(220).map((instant) =>
      createRawEvent({ startDate: instant, endDate: instant }),
    );

    const { snapshot } = await buildFromRawValues({ events });

    expect([snapshot.events.length, snapshot.events.at(-1)?.start, snapshot.rangeEnd]).toEqual([
      200,
      '2027-02-18T17:30:00.000Z',
      '2027-02-17',
    ]);
  });
});

describe('reminders', () => {
  const reminder = {
    id: '1',
    calendarId: 'chores',
    title: 'Bins',
    dueDate: '2027-01-01T08:00:00.000Z',
  };

  it('includes one that is long overdue', async () => {
    const { snapshot } = await buildFromRawValues({ reminders: [reminder] });

    expect(snapshot.reminders).toEqual([
      {
        id: 'chores/1',
        title: 'Bins',
        due: '2027-01-01T08:00:00.000Z',
        listName: 'Chores',
        listColor: '#00FF00',
      },
    ]);
  });

  it.each([
    ['is completed', { completed: true }],
    ['has no due date', { dueDate: null }],
    ['is due after the range', { dueDate: '2027-02-20T00:00:00.000Z' }],
  ])('omits one that %s', async (_reason, fields) => {
    const { snapshot } = await buildFromRawValues({ reminders: [{ ...reminder, ...fields }] });

    expect(snapshot.reminders).toEqual([]);
  });

  it('keeps the earliest 100', async () => {
    const reminders = listHourlyInstants(120).map((dueDate) => ({
      ...reminder,
      id: dueDate,
      dueDate,
    }));

    const { snapshot } = await buildFromRawValues({ reminders });

    expect([snapshot.reminders.length, snapshot.reminders.at(-1)?.due]).toEqual([
      100,
      '2027-02-14T13:30:00.000Z',
    ]);
  });
});

describe('the selection', () => {
  const config = { calendarIds: ['family', 'deleted'] };

  it('loses a calendar that a successful listing lacks', async () => {
    expect((await buildFromRawValues({ config })).selection.calendarIds).toEqual(['family']);
  });

  it('is kept when the listing fails', async () => {
    expect((await buildFromRawValues({ config, isFailing: true })).selection.calendarIds).toEqual([
      'family',
      'deleted',
    ]);
  });
});

describe('when calendars cannot be read', () => {
  it('keeps the previous snapshot with its age', async () => {
    const previous = createSnapshot({ events: [createEvent('Lunch', 0, 1)] });

    const { snapshot } = await buildFromRawValues({
      now: '2027-02-12T09:00Z',
      isFailing: true,
      previous,
    });

    expect(snapshot).toEqual(previous);
  });

  it('covers no day without a previous snapshot', async () => {
    const { snapshot } = await buildFromRawValues({ isFailing: true });

    expect(snapshot).toMatchObject({ events: [], rangeEnd: '2027-02-09' });
  });
});
