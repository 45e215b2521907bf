import { HOUR_MS } from '../../constants/time';
import { buildForecast } from '../forecast';
import type { WeatherCache } from '../weather';
import { getTimeMs, LOCALE } from './fixtures';

const WEATHER: WeatherCache = {
  latitude: 0,
  longitude: 0,
  attribution: 'Test',
  fetchedAt: '2027-02-10T12:00:00Z',
  current: { tempC: 20, conditionCode: 'clear', symbol: 'clear' },
  hourly: Array.from({ length: 24 }, (_, index) => ({
    time: new Date(getTimeMs('12:00') + index * HOUR_MS).toISOString(),
    tempC: 20,
    symbol: 'clear',
    precipChance: index * 10,
  })),
  daily: [
    { date: '2027-02-10', highC: 20, lowC: 10, symbol: 'clear' },
    { date: '2027-02-11', highC: 30, lowC: 15, symbol: 'rain' },
  ],
};

it('labels the date of the TV as Today in São Paulo', () => {
  const { days } = buildForecast(WEATHER, Date.parse('2027-02-10T09:00-03:00'), {
    ...LOCALE,
    timeZone: 'America/Sao_Paulo',
  });

  expect(days.map(({ label }) => label)).toEqual(['Today', 'Thu']);
});

it('shows the six hours from midnight at 23:05 in Berlin', () => {
  const { hours } = buildForecast(WEATHER, Date.parse('2027-02-10T23:05+01:00'), {
    ...LOCALE,
    timeZone: 'Europe/Berlin',
  });

  expect(hours.map(({ label }) => label)).toEqual([
    '12 AM',
    '1 AM',
    '2 AM',
    '3 AM',
    '4 AM',
    '5 AM',
  ]);
});

it('drops past days from a cached forecast', () => {
  const { days } = buildForecast(WEATHER, getTimeMs('09:00', 11), LOCALE);

  expect(days).toMatchObject([{ label: 'Today', high: '30°', low: '15°' }]);
});

it('shows a chance of precipitation from 20 %', () => {
  const { hours } = buildForecast(WEATHER, getTimeMs('12:30'), LOCALE);

  expect(hours.slice(0, 2).map(({ precipitation }) => precipitation)).toEqual(['', '20 %']);
});

it('positions each day within the temperature range of the week', () => {
  const { days } = buildForecast(WEATHER, getTimeMs('12:30'), LOCALE);

  expect(days.map(({ range }) => range)).toEqual([
    { start: 0, end: 0.5 },
    { start: 0.25, end: 1 },
  ]);
});
