import * as fc from 'fast-check';
import { DAY_MS } from '../../constants/time';
import { buildAgenda, describeHiddenDays } from '../agenda';
import type { EventItem } from '../snapshot';
import { getZonedDate } from '../zonedTime';
import {
  createAllDayEvent,
  createEvent,
  createSchedule,
  formatAgenda,
  getTimeMs,
  instantArbitrary,
  LOCALE,
  timeZoneArbitrary,
} from './fixtures';

const NOW_MS = getTimeMs('09:00');

function buildDays(...events: EventItem[]) {
  return buildAgenda(createSchedule(events), 3, NOW_MS, LOCALE);
}

describe('buildAgenda', () => {
  it('has one day for each day to show', () => {
    expect(formatAgenda(buildDays())).toEqual({ Today: [], Tomorrow: [], Friday: [] });
  });

  it('lists all-day events first, then timed events by start', () => {
    const days = buildDays(
      createEvent('Dinner', getTimeMs('19:00'), getTimeMs('20:00')),
      createEvent('Lunch', getTimeMs('12:00'), getTimeMs('13:00'), { location: 'Canteen' }),
      createAllDayEvent('Birthday', '2027-02-10', '2027-02-11'),
    );

    expect(formatAgenda(days).Today).toEqual([
      'All day | Birthday',
      '12:00 PM | Lunch | Canteen',
      '7:00 PM | Dinner',
    ]);
  });

  it('keeps an event until its end', () => {
    const days = buildDays(createEvent('Run', getTimeMs('08:00'), getTimeMs('09:01')));

    expect(formatAgenda(days).Today).toEqual(['8:00 AM | Run']);
  });

  it('drops an event at its end', () => {
    const days = buildDays(createEvent('Run', getTimeMs('08:00'), NOW_MS));

    expect(formatAgenda(days).Today).toEqual([]);
  });

  it('keeps an event that ends at midnight off the next day', () => {
    const days = buildDays(createEvent('Party', getTimeMs('21:00'), getTimeMs('00:00', 11)));

    expect(formatAgenda(days)).toEqual({ Today: ['9:00 PM | Party'], Tomorrow: [], Friday: [] });
  });

  it('lists an event without duration at midnight under the day that starts then', () => {
    const days = buildDays(createEvent('Deadline', getTimeMs('00:00', 11), getTimeMs('00:00', 11)));

    expect(formatAgenda(days)).toEqual({
      Today: [],
      Tomorrow: ['12:00 AM | Deadline'],
      Friday: [],
    });
  });

  it('numbers the days of a multi-day all-day event', () => {
    const days = buildDays(createAllDayEvent('Fair', '2027-02-09', '2027-02-12'));

    expect(formatAgenda(days)).toEqual({
      Today: ['All day | Fair | Day 2 of 3'],
      Tomorrow: ['All day | Fair | Day 3 of 3'],
      Friday: [],
    });
  });

  it('lists a multi-day timed event on each day, with its end on the last', () => {
    const days = buildDays(createEvent('Trip', getTimeMs('22:00'), getTimeMs('06:30', 12)));

    expect(formatAgenda(days)).toEqual({
      Today: ['10:00 PM | Trip'],
      Tomorrow: ['All day | Trip'],
      Friday: ['until 6:30 AM | Trip'],
    });
  });

  it('keeps equal events with different locations apart', () => {
    const days = buildDays(
      createEvent('Swim', getTimeMs('10:00'), getTimeMs('11:00'), { id: 'a', location: 'Lake' }),
      createEvent('Swim', getTimeMs('10:00'), getTimeMs('11:00'), { id: 'b', location: 'Pool' }),
    );

    expect(formatAgenda(days).Today).toEqual(['10:00 AM | Swim | Lake', '10:00 AM | Swim | Pool']);
  });

  it('keeps simultaneous "Busy" events of different calendars apart', () => {
    const days = buildDays(
      createEvent('Busy', getTimeMs('10:00'), getTimeMs('11:00'), { id: 'work/1' }),
      createEvent('Busy', getTimeMs('10:00'), getTimeMs('11:00'), { id: 'personal/1' }),
    );

    expect(formatAgenda(days).Today).toEqual(['10:00 AM | Busy', '10:00 AM | Busy']);
  });

  it('marks the days after rangeEnd as not synced', () => {
    const days = buildAgenda(createSchedule([], '2027-02-11'), 3, NOW_MS, LOCALE);

    expect(days.map(({ isSynced }) => isSynced)).toEqual([true, true, false]);
  });

  it('lists any timed event on exactly the days that it covers', () => {
    const durationArbitrary = fc.integer({ min: 1, max: 5 * DAY_MS });
    fc.assert(
      fc.property(
        instantArbitrary,
        timeZoneArbitrary,
        durationArbitrary,
        durationArbitrary,
        (nowMs, timeZone, delayMs, durationMs) => {
          const startMs = nowMs + delayMs;
          const schedule = createSchedule([createEvent('Event', startMs, startMs + durationMs)]);
          const firstDate = getZonedDate(startMs, timeZone);
          const lastDate = getZonedDate(startMs + durationMs - 1, timeZone);

          for (const { date, rows } of buildAgenda(schedule, 14, nowMs, { ...LOCALE, timeZone })) {
            expect(rows).toHaveLength(firstDate <= date && date <= lastDate ? 1 : 0);
          }
        },
      ),
    );
  });
});

describe('describeHiddenDays', () => {
  it('counts the hidden rows through the last day that has any', () => {
    const days = buildDays(createAllDayEvent('Fair', '2027-02-10', '2027-02-13'));

    expect(describeHiddenDays(days, NOW_MS, LOCALE)).toBe('+3 more through Friday');
  });

  it('counts days when the hidden ones are empty', () => {
    expect(describeHiddenDays(buildDays(), NOW_MS, LOCALE)).toBe('+3 more days');
  });
});
