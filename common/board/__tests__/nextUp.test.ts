import { getNextUp } from '../nextUp';
import type { EventItem } from '../snapshot';
import { createAllDayEvent, createEvent, createSchedule, getTimeMs, LOCALE } from './fixtures';

const NOW_MS = getTimeMs('09:00');
const PLUMBER = createEvent('Plumber', getTimeMs('08:30'), getTimeMs('10:00'));

function getLine(...events: EventItem[]) {
  return getNextUp(createSchedule(events), NOW_MS, LOCALE);
}

it('counts minutes to an event within the hour', () => {
  expect(getLine(createEvent('Dentist', getTimeMs('09:25'), getTimeMs('10:00')))).toEqual({
    label: 'Next up',
    event: { title: 'Dentist', color: '#FF0000', timing: 'in 25 min' },
  });
});

it('gives the time of a later event', () => {
  const { event } = getLine(createEvent('Dinner', getTimeMs('19:00'), getTimeMs('20:00')));

  expect(event?.timing).toBe('at 7:00 PM');
});

it('gives the end of an event in progress', () => {
  expect(getLine(PLUMBER)).toMatchObject({
    label: 'Now',
    event: { title: 'Plumber', timing: 'until 10:00 AM' },
  });
});

it('follows an event in progress with one that starts within the hour', () => {
  const dentist = createEvent('Dentist', getTimeMs('09:45'), getTimeMs('10:30'));

  expect(getLine(PLUMBER, dentist).following).toBe('Next in 45 min · Dentist');
});

it('does not follow an event in progress with a later one', () => {
  const dentist = createEvent('Dentist', getTimeMs('10:01'), getTimeMs('10:30'));

  expect(getLine(PLUMBER, dentist).following).toBeUndefined();
});

it('skips an all-day event', () => {
  expect(getLine(createAllDayEvent('Birthday', '2027-02-10', '2027-02-11'))).toEqual({
    label: 'Nothing else today',
  });
});

it('skips a timed event of 24 h', () => {
  expect(getLine(createEvent('Trip', getTimeMs('08:00'), getTimeMs('08:00', 11)))).toEqual({
    label: 'Nothing else today',
  });
});

it('follows "Nothing else today" with the first event of tomorrow', () => {
  expect(getLine(createEvent('Run', getTimeMs('07:00', 11), getTimeMs('08:00', 11)))).toEqual({
    label: 'Nothing else today',
    following: 'Tomorrow 7:00 AM · Run',
  });
});

it('omits an event after tomorrow', () => {
  expect(getLine(createEvent('Run', getTimeMs('00:00', 12), getTimeMs('01:00', 12)))).toEqual({
    label: 'Nothing else today',
  });
});

it('reads "Not synced yet" when today is after rangeEnd', () => {
  expect(getNextUp(createSchedule([PLUMBER], '2027-02-09'), NOW_MS, LOCALE)).toEqual({
    label: 'Not synced yet',
  });
});
