import { describeMorningEvent, isNightTime } from '../nightMode';
import { createEvent, createSchedule, getTimeMs, LOCALE } from './fixtures';

const OVERNIGHT = { enabled: true, startTime: '22:30', endTime: '06:00' };

describe('isNightTime', () => {
  it.each([
    ['22:29', false],
    ['22:30', true],
    ['00:00', true],
    ['05:59', true],
    ['06:00', false],
  ])('at %s is %s for a range across midnight', (time, expected) => {
    expect(isNightTime(OVERNIGHT, getTimeMs(time), 'UTC')).toBe(expected);
  });

  it.each([
    ['00:59', false],
    ['01:00', true],
    ['23:00', false],
  ])('at %s is %s for a range within one day', (time, expected) => {
    expect(isNightTime({ ...OVERNIGHT, startTime: '01:00' }, getTimeMs(time), 'UTC')).toBe(
      expected,
    );
  });

  it.each([
    ['2027-03-14T05:59-04:00', true],
    ['2027-03-14T06:00-04:00', false],
    ['2027-11-07T05:59-05:00', true],
    ['2027-11-07T06:00-05:00', false],
  ])('follows the wall clock through a DST change: %s is %s', (instant, expected) => {
    expect(isNightTime(OVERNIGHT, Date.parse(instant), 'America/New_York')).toBe(expected);
  });

  it('is false while disabled', () => {
    expect(isNightTime({ ...OVERNIGHT, enabled: false }, getTimeMs('00:00'), 'UTC')).toBe(false);
  });
});

describe('describeMorningEvent', () => {
  const schedule = createSchedule([
    createEvent('Film', getTimeMs('23:30'), getTimeMs('23:59')),
    createEvent('Run', getTimeMs('07:00', 11), getTimeMs('08:00', 11)),
    createEvent('Dentist', getTimeMs('09:00', 13), getTimeMs('10:00', 13)),
  ]);

  it('names the first event of tomorrow before midnight', () => {
    expect(describeMorningEvent(schedule, getTimeMs('23:00'), LOCALE)).toBe(
      'Tomorrow 7:00 AM · Run',
    );
  });

  it('names the first event of today after midnight', () => {
    expect(describeMorningEvent(schedule, getTimeMs('02:00', 11), LOCALE)).toBe(
      'Today 7:00 AM · Run',
    );
  });

  it('is null when the coming day has no event', () => {
    expect(describeMorningEvent(schedule, getTimeMs('23:00', 11), LOCALE)).toBeNull();
  });
});
