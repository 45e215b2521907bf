import type { WeatherCache } from '../board/weather';

export interface WeatherSource {
  /** Whether the source has no forecast until a home is connected. */
  requiresHome: boolean;
  /** The result can change whenever `HomeHub.subscribeToHomes` reports a change. */
  supportsLocation(latitude: number, longitude: number): boolean;
  fetchWeather(latitude: number, longitude: number): Promise<WeatherCache>;
}
