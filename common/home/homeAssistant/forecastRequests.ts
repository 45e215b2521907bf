import { getConfig, type Connection, type HassEntityState } from 'home-assistant-js-websocket';
import type { WeatherCache } from '../../board/weather';
import { mapForecast, type ForecastItem } from './forecastMapping';
import { applyHubTimeout } from './socket';

/** The bits of a weather entity's `supported_features`. */
const FORECAST_FEATURES = { daily: 1, hourly: 2, twice_daily: 4 };

type ForecastType = keyof typeof FORECAST_FEATURES;

function supportsForecast({ attributes }: HassEntityState, type: ForecastType): boolean {
  return ((attributes.supported_features ?? 0) & FORECAST_FEATURES[type]) !== 0;
}

function getPeriodType(entity: HassEntityState): ForecastType {
  return supportsForecast(entity, 'daily') ? 'daily' : 'twice_daily';
}

/** Prefers an entity that forecasts both the hours and the week. */
function findWeatherEntity(entities: Iterable<HassEntityState>): HassEntityState | undefined {
  const countForecasts = (entity: HassEntityState) =>
    Number(supportsForecast(entity, 'hourly')) +
    Number(supportsForecast(entity, getPeriodType(entity)));
  return [...entities]
    .filter(({ entity_id, state }) => entity_id.startsWith('weather.') && state !== 'unavailable')
    .sort((first, second) => countForecasts(second) - countForecasts(first))[0];
}

/** Subscribes for each fetch, because a subscription is lost silently when the hub restarts. */
async function fetchForecast(
  socket: Connection,
  entity: HassEntityState,
  type: ForecastType,
): Promise<ForecastItem[]> {
  if (!supportsForecast(entity, type)) return [];
  return new Promise((resolve, reject) => {
    const subscription = socket.subscribeMessage<{ forecast: ForecastItem[] | null }>(
      ({ forecast }) => {
        resolve(forecast ?? []);
        subscription.then((endSubscription) => endSubscription()).catch(reject);
      },
      { type: 'weather/subscribe_forecast', entity_id: entity.entity_id, forecast_type: type },
    );
    subscription.catch(reject);
  });
}

export async function fetchHubWeather(
  socket: Connection,
  entities: ReadonlyMap<string, HassEntityState>,
): Promise<WeatherCache> {
  const weather = findWeatherEntity(entities.values());
  if (!weather) throw new Error('The hub has no available weather entity');
  const [{ latitude, longitude, time_zone }, hourly, periods] = await applyHubTimeout(
    Promise.all([
      getConfig(socket),
      fetchForecast(socket, weather, 'hourly'),
      fetchForecast(socket, weather, getPeriodType(weather)),
    ]),
  );
  const forecast = { weather, sun: entities.get('sun.sun'), timeZone: time_zone, hourly, periods };
  return { latitude, longitude, ...mapForecast(forecast, Date.now()) };
}
