import { formatDate, formatHour, formatTemperature } from './formatting';
import type { LocaleSettings } from './locale';
import type { ConditionCode, WeatherCache, WeatherSymbol } from './weather';
import { getZonedDate } from './zonedTime';

export const FORECAST_HOUR_COUNT = 6;
export const FORECAST_DAY_COUNT = 7;
const MIN_SHOWN_PRECIP_CHANCE = 20;

const CONDITION_LABELS: Record<ConditionCode, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  heavyRain: 'Heavy rain',
  thunder: 'Thunder',
  thunderstorm: 'Thunderstorms',
  snow: 'Snow',
  sleet: 'Sleet',
  hail: 'Hail',
  wind: 'Windy',
  cloudyWind: 'Cloudy and windy',
  severe: 'Severe weather',
  unknown: '',
};

export interface ForecastHour {
  time: string;
  label: string;
  symbol: WeatherSymbol;
  temperature: string;
  precipitation: string;
}

export interface ForecastDay {
  date: string;
  label: string;
  symbol: WeatherSymbol;
  high: string;
  low: string;
  /** The low and the high, as fractions of the week's temperature range. */
  range?: { start: number; end: number };
}

export interface Forecast {
  current: { symbol: WeatherSymbol; temperature: string; condition: string };
  hours: ForecastHour[];
  days: ForecastDay[];
}

function listHours(weather: WeatherCache, nowMs: number, locale: LocaleSettings): ForecastHour[] {
  return weather.hourly
    .filter(({ time }) => Date.parse(time) > nowMs)
    .slice(0, FORECAST_HOUR_COUNT)
    .map(({ time, symbol, tempC, precipChance = 0 }) => ({
      time,
      label: formatHour(Date.parse(time), locale),
      symbol,
      temperature: formatTemperature(tempC, locale.temperatureUnit),
      precipitation: precipChance >= MIN_SHOWN_PRECIP_CHANCE ? `${Math.round(precipChance)} %` : '',
    }));
}

function listDays(weather: WeatherCache, nowMs: number, locale: LocaleSettings): ForecastDay[] {
  const today = getZonedDate(nowMs, locale.timeZone);
  const days = weather.daily.filter(({ date }) => date >= today).slice(0, FORECAST_DAY_COUNT);
  const minC = Math.min(...days.map(({ lowC }) => lowC ?? Infinity));
  const spanC = Math.max(1, ...days.map(({ highC }) => (highC ?? minC) - minC));

  return days.map(({ date, symbol, highC, lowC }) => ({
    date,
    label: date === today ? 'Today' : formatDate(date, 'shortWeekday', locale),
    symbol,
    high: highC === undefined ? '' : formatTemperature(highC, locale.temperatureUnit),
    low: lowC === undefined ? '' : formatTemperature(lowC, locale.temperatureUnit),
    range:
      highC === undefined || lowC === undefined
        ? undefined
        : { start: (lowC - minC) / spanC, end: (highC - minC) / spanC },
  }));
}

/** Returns the text of the Weather panel, without the hours and days that have passed. */
export function buildForecast(
  weather: WeatherCache,
  nowMs: number,
  locale: LocaleSettings,
): Forecast {
  const { symbol, tempC, conditionCode } = weather.current;
  return {
    current: {
      symbol,
      temperature: formatTemperature(tempC, locale.temperatureUnit),
      condition: CONDITION_LABELS[conditionCode],
    },
    hours: listHours(weather, nowMs, locale),
    days: listDays(weather, nowMs, locale),
  };
}
