import { buildBoard, publishBoard } from './boardFixtures';
import { buildFromRawValues, createRawEvent, type PhoneState } from './calendarFixtures';

// Faults that users of other boards have reported, from raw platform values to the board's text.

const ANDROID_BIRTHDAY = createRawEvent({
  title: 'Birthday',
  allDay: true,
  startDate: '2027-02-10T00:00:00.000Z',
  endDate: '2027-02-11T00:00:00.000Z',
});

it('keeps an Android all-day event off the previous evening in Denver', async () => {
  const board = await publishBoard({
    platform: 'android',
    timeZone: 'America/Denver',
    now: '2027-02-09T18:00-07:00',
    events: [ANDROID_BIRTHDAY],
  });

  expect(board.agenda).toEqual({ Today: [], Tomorrow: ['All day | Birthday'], Thursday: [] });
  expect(board.nextUp).toEqual({ label: 'Nothing else today' });
});

it('keeps an Android all-day event off the next morning in Berlin', async () => {
  const board = await publishBoard({
    platform: 'android',
    timeZone: 'Europe/Berlin',
    now: '2027-02-11T00:30+01:00',
    events: [ANDROID_BIRTHDAY],
  });

  expect(board.agenda).toEqual({ Today: [], Tomorrow: [], Saturday: [] });
});

it('shows Android events that are in progress', async () => {
  const plumber = createRawEvent({
    id: '2',
    title: 'Plumber',
    startDate: '2027-02-10T08:30:00.000Z',
    endDate: '2027-02-10T10:00:00.000Z',
  });

  const board = await publishBoard({
    platform: 'android',
    timeZone: 'Europe/London',
    events: [ANDROID_BIRTHDAY, plumber],
  });

  expect(board.agenda.Today).toEqual(['All day | Birthday', '8:30 AM | Plumber']);
  expect(board.nextUp.event?.title).toBe('Plumber');
});

it('keeps an iOS all-day event on its date with the phone in Tokyo and the TV in Chicago', async () => {
  const birthday = createRawEvent({
    title: 'Birthday',
    allDay: true,
    startDate: '2027-02-09T15:00:00.000Z',
    endDate: '2027-02-10T14:59:59.000Z',
  });

  const board = await publishBoard(
    { timeZone: 'Asia/Tokyo', now: '2027-02-09T16:00-06:00', events: [birthday] },
    'America/Chicago',
  );

  expect(board.agenda).toEqual({ Today: [], Tomorrow: ['All day | Birthday'], Thursday: [] });
});

it('keeps the all-day event of a TV that is a day behind the phone', async () => {
  const holiday = createRawEvent({
    title: 'Holiday',
    allDay: true,
    startDate: '2027-02-08T15:00:00.000Z',
    endDate: '2027-02-09T14:59:59.000Z',
  });

  const board = await publishBoard(
    { timeZone: 'Asia/Tokyo', now: '2027-02-09T16:00-06:00', events: [holiday] },
    'America/Chicago',
  );

  expect(board.agenda.Today).toEqual(['All day | Holiday']);
});

it('orders an overnight event by its start and shows its end on the next day', async () => {
  const board = await publishBoard({
    timeZone: 'America/New_York',
    now: '2027-02-12T15:00-05:00',
    events: [
      createRawEvent({
        title: 'Night train',
        startDate: '2027-02-13T03:00:00.000Z',
        endDate: '2027-02-13T11:30:00.000Z',
      }),
      createRawEvent({
        title: 'Dinner',
        startDate: '2027-02-12T23:00:00.000Z',
        endDate: '2027-02-13T00:00:00.000Z',
      }),
    ],
  });

  expect(board.agenda).toEqual({
    Today: ['6:00 PM | Dinner', '10:00 PM | Night train'],
    Tomorrow: ['until 6:30 AM | Night train'],
    Sunday: [],
  });
});

describe('across the start of DST in New York', () => {
  const phone: PhoneState = {
    timeZone: 'America/New_York',
    events: [
      createRawEvent({
        title: 'Swim',
        startDate: '2027-03-13T14:00:00.000Z',
        endDate: '2027-03-13T15:00:00.000Z',
      }),
      createRawEvent({
        title: 'Swim',
        startDate: '2027-03-14T13:00:00.000Z',
        endDate: '2027-03-14T14:00:00.000Z',
      }),
    ],
  };

  it('shows both events at 9:00 AM', async () => {
    const { agenda } = await publishBoard({ ...phone, now: '2027-03-13T08:00-05:00' });

    expect(agenda).toEqual({ Today: ['9:00 AM | Swim'], Tomorrow: ['9:00 AM | Swim'], Monday: [] });
  });

  it('puts the now-line at the start of the event on Sunday', async () => {
    const { timeline } = await publishBoard({ ...phone, now: '2027-03-14T09:00-04:00' });

    expect(timeline).toMatchObject({ nowPosition: 1 / 6, bars: [{ start: 1 / 6 }] });
  });
});

describe('at midnight in Sydney, with a snapshot that ends on Friday', () => {
  async function buildBoardAt(now: string) {
    const timeZone = 'Australia/Sydney';
    const run = createRawEvent({
      title: 'Run',
      startDate: '2027-02-10T20:00:00.000Z',
      endDate: '2027-02-10T21:00:00.000Z',
    });
    const { snapshot } = await buildFromRawValues({
      timeZone,
      now: '2027-02-03T12:00+11:00',
      events: [run],
    });
    return buildBoard(snapshot, now, timeZone);
  }

  it('is still Wednesday at 23:59:59', async () => {
    const { days, nextUp } = await buildBoardAt('2027-02-10T23:59:59+11:00');

    expect([days[0]?.date, nextUp.label]).toEqual(['2027-02-10', 'Nothing else today']);
  });

  it('moves on to Thursday a second later', async () => {
    const { days, nextUp } = await buildBoardAt('2027-02-11T00:00:00+11:00');

    expect([days[0]?.date, nextUp.event?.title]).toEqual(['2027-02-11', 'Run']);
  });

  it('marks Saturday as not synced', async () => {
    const { days } = await buildBoardAt('2027-02-11T00:00:00+11:00');

    expect(days[2]).toMatchObject({ name: 'Saturday', isSynced: false });
  });
});

it('shows an invitation in two calendars as one row with both colours', async () => {
  const { days } = await publishBoard({
    config: { calendarIds: ['family', 'work'] },
    events: [createRawEvent(), createRawEvent({ calendarId: 'work' })],
  });

  expect(days[0]?.rows).toMatchObject([{ title: 'Lunch', colors: ['#FF0000', '#0000FF'] }]);
});

it('shows two occurrences with one id as two rows', async () => {
  const second = createRawEvent({
    startDate: '2027-02-10T18:00:00.000Z',
    endDate: '2027-02-10T19:00:00.000Z',
  });

  const { days } = await publishBoard({ events: [createRawEvent(), second] });

  expect(days[0]?.rows.map(({ id }) => id)).toEqual([
    'family/1/2027-02-10T12:00:00.000Z',
    'family/1/2027-02-10T18:00:00.000Z',
  ]);
});

it('cuts a title of 150 joined emoji between characters', async () => {
  const { days } = await publishBoard({ events: [createRawEvent({ title: '👨‍👩‍👧‍👦'.repeat(150) })] });

  expect(days[0]?.rows[0]?.title).toBe('👨‍👩‍👧‍👦'.repeat(10));
});

it.each([
  ['2027-02-09T22:00-08:00', 'Tomorrow'],
  ['2027-02-10T00:00-08:00', 'Today'],
  ['2027-02-10T23:59-08:00', 'Today'],
  ['2027-02-11T00:00-08:00', 'Overdue'],
])(
  'labels a date-only reminder from New York at %s in Los Angeles as %s',
  async (now, expected) => {
    const reminder = {
      id: '1',
      calendarId: 'chores',
      title: 'Bins',
      allDay: false,
      dueDate: '2027-02-10T05:00:00.000Z',
    };

    const { reminders } = await publishBoard(
      { timeZone: 'America/New_York', now, reminders: [reminder] },
      'America/Los_Angeles',
    );

    expect(reminders).toMatchObject([{ dueLabel: expected }]);
  },
);
