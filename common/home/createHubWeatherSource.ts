import { getDistanceKm, type Coordinates } from '../board/coordinates';
import type { HomeConnections } from './homeConnections';
import type { WeatherSource } from './weatherSource';

/** A hub forecasts only for its own area. */
const MAX_FORECAST_DISTANCE_KM = 50;

export function createHubWeatherSource(connections: HomeConnections): WeatherSource {
  function findNearestHome(location: Coordinates) {
    const candidates = connections.listEntries().flatMap(({ home, connection }) => {
      const coordinates = connection?.store.getState().coordinates;
      if (!connection || !coordinates) return [];
      return [{ home, connection, distanceKm: getDistanceKm(coordinates, location) }];
    });
    return candidates
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .find(({ distanceKm }) => distanceKm <= MAX_FORECAST_DISTANCE_KM);
  }

  return {
    requiresHome: true,
    supportsLocation: (latitude, longitude) =>
      findNearestHome({ latitude, longitude }) !== undefined,
    async fetchWeather(latitude, longitude) {
      const nearest = findNearestHome({ latitude, longitude });
      if (!nearest) {
        throw new Error(
          `No home is within ${MAX_FORECAST_DISTANCE_KM} km of ${latitude}, ${longitude}`,
        );
      }
      return { ...(await nearest.connection.fetchWeather()), placeName: nearest.home.name };
    },
  };
}
