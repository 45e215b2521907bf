import * as fc from 'fast-check';
import { DAY_MS } from '../../constants/time';
import { mergeEvents } from '../events';
import { buildTimeline } from '../timeline';
import { createEvent, getTimeMs, instantArbitrary, LOCALE, timeZoneArbitrary } from './fixtures';

it('spans 6 AM to midnight', () => {
  expect(buildTimeline([], getTimeMs('15:00'), LOCALE).nowPosition).toBe(0.5);
});

it('labels every third hour', () => {
  const { ticks } = buildTimeline([], getTimeMs('15:00'), LOCALE);

  expect(ticks.map(({ label }) => label)).toEqual(['9 AM', 'Noon', '3 PM', '6 PM', '9 PM']);
});

it('extends to include the current time', () => {
  expect(buildTimeline([], getTimeMs('04:30'), LOCALE).nowPosition).toBe(0.025);
});

it('extends to include an early event that has not ended', () => {
  const events = mergeEvents([createEvent('Flight', getTimeMs('04:00'), getTimeMs('09:00'))]);

  expect(buildTimeline(events, getTimeMs('07:00'), LOCALE).bars).toMatchObject([
    { start: 0, end: 0.25 },
  ]);
});

it('puts only overlapping events in separate lanes', () => {
  const events = mergeEvents([
    createEvent('Soccer', getTimeMs('16:00'), getTimeMs('17:30')),
    createEvent('Piano', getTimeMs('17:00'), getTimeMs('18:00')),
    createEvent('Dinner', getTimeMs('17:30'), getTimeMs('20:00')),
  ]);

  const { bars } = buildTimeline(events, getTimeMs('15:00'), LOCALE);

  expect(bars.map(({ laneIndex }) => laneIndex)).toEqual([0, 1, 0]);
});

it('keeps any bars on the track and clear of the others in their lane', () => {
  const spansArbitrary = fc.array(
    fc.tuple(fc.integer({ min: -DAY_MS, max: DAY_MS }), fc.nat(DAY_MS)),
  );
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, spansArbitrary, (nowMs, timeZone, spans) => {
      const events = spans.map(([delayMs, durationMs], index) =>
        createEvent(`Event ${index}`, nowMs + delayMs, nowMs + delayMs + durationMs),
      );
      const laneEnds: number[] = [];

      for (const bar of buildTimeline(mergeEvents(events), nowMs, { ...LOCALE, timeZone }).bars) {
        expect(bar.start).toBeGreaterThanOrEqual(laneEnds[bar.laneIndex] ?? 0);
        expect(bar.end).toBeLessThanOrEqual(1);
        laneEnds[bar.laneIndex] = bar.end;
      }
    }),
  );
});
