import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { buildForecast } from '@mantel/common/board/forecast';
import { formatAge } from '@mantel/common/board/formatting';
import type { LocaleSettings } from '@mantel/common/board/locale';
import { weatherCacheSchema, type WeatherCache } from '@mantel/common/board/weather';
import type { WeatherContent } from '@mantel/common/components/boardContent';
import type { PanelMessage } from '@mantel/common/components/MessagePanel';
import { MINUTE_MS } from '@mantel/common/constants/time';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { createSignInAction } from '@/components/board/hubPanelMessages';
import { useSession } from './useSession';

const REFETCH_INTERVAL_MS = 15 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

const SET_LOCATION: PanelMessage['action'] = {
  label: 'Set location',
  destination: { screen: 'location' },
};
const CONNECT_HOME: PanelMessage['action'] = {
  label: 'Connect a home',
  destination: { screen: 'settings' },
};

/** The query's data can come from storage, so it is validated. */
function parseWeather(data: unknown): WeatherCache | undefined {
  return weatherCacheSchema.safeParse(data).data;
}

function describeUnsupportedLocation(name: string, statuses: HomeStatus[]): PanelMessage {
  const states = statuses.map(({ connectionState }) => connectionState);
  if (states.includes('connecting')) return { text: 'Loading the forecast…', hint: name };
  if (states.includes('unreachable') || states.includes('banned')) {
    return { text: 'Forecast unavailable', hint: 'Your home is not responding' };
  }
  return {
    text: `No forecast for ${name}`,
    hint: 'Choose a place near your home',
    action: SET_LOCATION,
  };
}

export function useWeather(nowMs: number, locale: LocaleSettings): WeatherContent | PanelMessage {
  const { home, preferences, queryClient } = useSession();
  const { homeHub, weatherSource } = home;
  const { listing, statuses } = useHomeHub(homeHub);
  const location = useStore(preferences, (state) => state.weatherLocation);
  const isSupported =
    location && weatherSource.supportsLocation(location.latitude, location.longitude);
  const { data: weather, isError } = useQuery(
    {
      queryKey: ['weather', location?.latitude, location?.longitude],
      queryFn: isSupported
        ? () => weatherSource.fetchWeather(location.latitude, location.longitude)
        : skipToken,
      select: parseWeather,
      staleTime: REFETCH_INTERVAL_MS,
      refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFETCH_INTERVAL_MS),
    },
    queryClient,
  );

  if (weatherSource.requiresHome && !listing.hub) {
    const action = statuses[0] ? createSignInAction(statuses[0].home) : CONNECT_HOME;
    return { text: 'No home connected', hint: 'Forecasts come from your hub', action };
  }
  if (!location) return { text: 'No location yet', action: SET_LOCATION };
  if (weather) {
    const ageMs = nowMs - Math.floor(Date.parse(weather.fetchedAt) / MINUTE_MS) * MINUTE_MS;
    const placeName = weather.placeName ?? location.name;
    const isOutdated = isError || ageMs > REFETCH_INTERVAL_MS + RETRY_INTERVAL_MS;
    return {
      forecast: buildForecast(weather, nowMs, locale),
      caption: isOutdated ? `${placeName} · Updated ${formatAge(ageMs)}` : placeName,
      attribution: weather.attribution,
    };
  }
  if (!isSupported) return describeUnsupportedLocation(location.name, statuses);
  return isError
    ? { text: 'Forecast unavailable', hint: 'Trying again in a minute' }
    : { text: 'Loading the forecast…', hint: location.name };
}
