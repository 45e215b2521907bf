import type { WeatherCache, WeatherSymbol } from '@mantel/common/board/weather';
import { addCalendarDays, getZonedDate } from '@mantel/common/board/zonedTime';
import { HOUR_MS } from '@mantel/common/constants/time';
import type { WeatherSource } from '@mantel/common/home/weatherSource';

const HOURS: [symbol: WeatherSymbol, tempC: number, precipChance: number][] = [
  ['clear', 22.2, 0],
  ['partlyCloudy', 21.7, 0],
  ['cloudy', 20, 10],
  ['rain', 17.8, 60],
  ['rain', 16.7, 40],
  ['clearNight', 15, 0],
  ['partlyCloudyNight', 14.2, 0],
  ['clearNight', 13.5, 0],
];

const DAYS: [symbol: WeatherSymbol, highC: number, lowC: number][] = [
  ['partlyCloudy', 22.8, 12.8],
  ['clear', 24.4, 13.9],
  ['clear', 26.1, 15.6],
  ['partlyCloudy', 23.3, 14.4],
  ['rain', 18.3, 12.2],
  ['cloudy', 19.4, 11.1],
  ['clear', 21.7, 11.7],
];

export function createSampleWeather(
  latitude: number,
  longitude: number,
  timeZone: string,
): WeatherCache {
  const nowMs = Date.now();
  const today = getZonedDate(nowMs, timeZone);
  return {
    latitude,
    longitude,
    attribution: 'Sample forecast',
    fetchedAt: new Date(nowMs).toISOString(),
    current: { tempC: 22.2, conditionCode: 'partlyCloudy', symbol: 'partlyCloudy' },
    hourly: HOURS.map(([symbol, tempC, precipChance], index) => ({
      time: new Date((Math.floor(nowMs / HOUR_MS) + index + 1) * HOUR_MS).toISOString(),
      symbol,
      tempC,
      precipChance,
    })),
    daily: DAYS.map(([symbol, highC, lowC], index) => ({
      date: addCalendarDays(today, index),
      symbol,
      highC,
      lowC,
    })),
  };
}

export interface FakeWeatherSource extends WeatherSource {
  isFailing: boolean;
  requestCount: number;
  /** Replaces fields of the sample forecast. */
  overrides: Partial<WeatherCache>;
}

export function createFakeWeatherSource(timeZone: string): FakeWeatherSource {
  const source: FakeWeatherSource = {
    isFailing: false,
    requestCount: 0,
    overrides: {},
    requiresHome: false,
    supportsLocation: () => !source.requiresHome,
    async fetchWeather(latitude, longitude) {
      source.requestCount += 1;
      if (source.isFailing) throw new Error('The fake weather source has isFailing set');
      return { ...createSampleWeather(latitude, longitude, timeZone), ...source.overrides };
    },
  };
  return source;
}
