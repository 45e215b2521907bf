import type { WeatherCache } from '../board/weather';

export interface WeatherSource {
  /** The result can change whenever `HomeHub.subscribeToHomes` reports a change. */
  supportsLocation(latitude: number, longitude: number): boolean;
  fetchWeather(latitude: number, longitude: number): Promise<WeatherCache>;
}
