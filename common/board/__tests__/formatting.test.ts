import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import {
  formatAge,
  formatDate,
  formatPastTime,
  formatTemperature,
  formatTime,
} from '../formatting';
import { getTimeMs, LOCALE } from './fixtures';

it.each([
  ['00:05', '12h', '12:05 AM'],
  ['12:00', '12h', '12:00 PM'],
  ['00:05', '24h', '00:05'],
  ['19:30', '24h', '19:30'],
] as const)('formats %s on a %s clock as %s', (time, clockFormat, expected) => {
  expect(formatTime(getTimeMs(time), { ...LOCALE, clockFormat })).toBe(expected);
});

it.each([
  ['en-US', 'Wednesday, February 10'],
  ['de-DE', 'Mittwoch, 10. Februar'],
])('formats the date for %s', (languageTag, expected) => {
  expect(formatDate('2027-02-10', 'full', { ...LOCALE, languageTag })).toBe(expected);
});

it.each([
  [-0.3, 'celsius', '0°'],
  [0, 'celsius', '0°'],
  [-17.9, 'fahrenheit', '0°'],
  [21.4, 'fahrenheit', '71°'],
] as const)('formats %d °C in %s as %s', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

it.each([
  [10, '10:05'],
  [11, 'Wed 10:05'],
  [17, 'Feb 10 10:05'],
])('formats 10 February 10:05 on %d February as "%s"', (dayOfMonth, expected) => {
  expect(
    formatPastTime(getTimeMs('10:05'), getTimeMs('10:42', dayOfMonth), {
      ...LOCALE,
      clockFormat: '24h',
    }),
  ).toBe(expected);
});

it.each([
  [59_000, 'just now'],
  [42 * MINUTE_MS, '42 min ago'],
  [5 * HOUR_MS, '5 hours ago'],
  [3 * DAY_MS, '3 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
