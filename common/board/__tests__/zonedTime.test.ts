import * as fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  getDayStartMs,
  getZonedDate,
  getZonedInstantMs,
} from '../zonedTime';
import { instantArbitrary, timeZoneArbitrary } from './fixtures';

it('agrees with Intl on the date of any instant', () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (instantMs, timeZone) => {
      expect(getZonedDate(instantMs, timeZone)).toBe(
        new Date(instantMs).toLocaleDateString('sv', { timeZone }),
      );
    }),
  );
});

it.each(['America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Europe/Berlin'])(
  'starts each day of a year at its first instant in %s',
  (timeZone) => {
    for (let date = '2027-01-01'; date < '2028'; date = addCalendarDays(date, 1)) {
      const startMs = getDayStartMs(date, timeZone);

      expect([getZonedDate(startMs - 1, timeZone), getZonedDate(startMs, timeZone)]).toEqual([
        addCalendarDays(date, -1),
        date,
      ]);
    }
  },
);

it('moves a time that DST skips forward', () => {
  expect(getZonedInstantMs('2027-03-14', 150, 'America/New_York')).toBe(
    Date.parse('2027-03-14T03:30-04:00'),
  );
});

it('takes the first occurrence of a time that DST repeats', () => {
  expect(getZonedInstantMs('2027-11-07', 90, 'America/New_York')).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});

it('counts the days that were added to any date', () => {
  fc.assert(
    fc.property(instantArbitrary, fc.integer({ min: -400, max: 400 }), (instantMs, dayCount) => {
      const date = getZonedDate(instantMs, 'UTC');

      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    }),
  );
});
