import type { HassEntityState } from 'home-assistant-js-websocket';
import type { ConditionCode, WeatherCache, WeatherSymbol } from '../../board/weather';
import { addCalendarDays, getMinuteOfDay, getZonedDate } from '../../board/zonedTime';
import { DAY_MS } from '../../constants/time';
import { convertToCelsius } from './entityMapping';

/** More than the panel shows, so that six hours remain while the hub is unreachable. */
const CACHED_HOUR_COUNT = 24;
/** A night period that starts before this minute continues the previous evening. */
const NIGHT_END_MINUTE = 6 * 60;

const CONDITION_CODES: Record<string, ConditionCode> = {
  'clear-night': 'clear',
  cloudy: 'cloudy',
  exceptional: 'severe',
  fog: 'fog',
  hail: 'hail',
  lightning: 'thunder',
  'lightning-rainy': 'thunderstorm',
  partlycloudy: 'partlyCloudy',
  pouring: 'heavyRain',
  rainy: 'rain',
  snowy: 'snow',
  'snowy-rainy': 'sleet',
  sunny: 'clear',
  windy: 'wind',
  'windy-variant': 'cloudyWind',
};

const NIGHT_SYMBOLS: Partial<Record<ConditionCode, WeatherSymbol>> = {
  clear: 'clearNight',
  partlyCloudy: 'partlyCloudyNight',
};

/** Temperatures are in the unit of the weather entity. */
export interface ForecastItem {
  datetime: string;
  condition?: string | null;
  temperature?: number | null;
  templow?: number | null;
  precipitation_probability?: number | null;
  is_daytime?: boolean;
}

export interface HubForecast {
  weather: HassEntityState;
  sun?: HassEntityState;
  timeZone: string;
  hourly: ForecastItem[];
  /** Daily items, or twice-daily items, which have `is_daytime`. */
  periods: ForecastItem[];
}

/** Assumes that the sun's next rising and setting repeat every 24 h. */
function isSunDown(sun: HassEntityState | undefined, instantMs: number): boolean {
  const risingMs = Date.parse(sun?.attributes.next_rising);
  const settingMs = Date.parse(sun?.attributes.next_setting);
  const isDailyCycle = Math.max(risingMs, settingMs) - instantMs < 2 * DAY_MS;
  if (!isDailyCycle) return sun?.state === 'below_horizon';
  const getElapsedMs = (eventMs: number) => (((instantMs - eventMs) % DAY_MS) + DAY_MS) % DAY_MS;
  return getElapsedMs(settingMs) < getElapsedMs(risingMs);
}

function getConditionCode(condition: ForecastItem['condition']): ConditionCode {
  return CONDITION_CODES[condition ?? ''] ?? 'unknown';
}

function getSymbol(condition: ForecastItem['condition'], isNight: boolean): WeatherSymbol {
  const code = getConditionCode(condition);
  return isNight || condition === 'clear-night' ? (NIGHT_SYMBOLS[code] ?? code) : code;
}

function mapHours({ hourly, weather, sun }: HubForecast, nowMs: number): WeatherCache['hourly'] {
  const hours = hourly.flatMap((item) => {
    const timeMs = Date.parse(item.datetime);
    const tempC = convertToCelsius(item.temperature, weather.attributes.temperature_unit);
    if (!(timeMs > nowMs) || tempC === undefined) return [];
    return {
      time: new Date(timeMs).toISOString(),
      tempC,
      symbol: getSymbol(item.condition, isSunDown(sun, timeMs)),
      precipChance: item.precipitation_probability ?? undefined,
    };
  });
  return hours.slice(0, CACHED_HOUR_COUNT);
}

function getPeriodDate({ datetime, is_daytime }: ForecastItem, timeZone: string): string {
  if (!datetime.includes('T')) return datetime;
  const startMs = Date.parse(datetime);
  const date = getZonedDate(startMs, timeZone);
  const isLateNight = is_daytime === false && getMinuteOfDay(startMs, timeZone) < NIGHT_END_MINUTE;
  return isLateNight ? addCalendarDays(date, -1) : date;
}

function mapDays({ periods, weather, timeZone }: HubForecast): WeatherCache['daily'] {
  const days = new Map<string, WeatherCache['daily'][number]>();
  for (const period of periods) {
    const date = getPeriodDate(period, timeZone);
    const highC = convertToCelsius(period.temperature, weather.attributes.temperature_unit);
    const lowC = convertToCelsius(period.templow, weather.attributes.temperature_unit);
    days.set(
      date,
      period.is_daytime === false
        ? {
            date,
            symbol: getSymbol(period.condition, true),
            ...days.get(date),
            lowC: lowC ?? highC,
          }
        : { date, symbol: getConditionCode(period.condition), highC, lowC },
    );
  }
  return [...days.values()];
}

export function mapForecast(
  forecast: HubForecast,
  nowMs: number,
): Omit<WeatherCache, 'latitude' | 'longitude'> {
  const { entity_id, state, attributes } = forecast.weather;
  const tempC = convertToCelsius(attributes.temperature, attributes.temperature_unit);
  if (tempC === undefined) throw new Error(`Entity ${entity_id} reports no temperature`);
  return {
    attribution: attributes.attribution ?? 'Forecast from Home Assistant',
    fetchedAt: new Date(nowMs).toISOString(),
    current: {
      tempC,
      conditionCode: getConditionCode(state),
      symbol: getSymbol(state, forecast.sun?.state === 'below_horizon'),
    },
    hourly: mapHours(forecast, nowMs),
    daily: mapDays(forecast),
  };
}
