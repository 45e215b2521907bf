import { createSearchMatcher, normalizeSearchText } from '@mantel/common/board/searchText';
import type { WeatherLocation } from '@mantel/common/board/weather';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import type { WeatherSource } from '@mantel/common/home/weatherSource';
import cityRows from '../../assets/cities.json';

export const ALL_PLACES_TAB = 'All';

export interface Place extends WeatherLocation {
  region: string;
  searchText: string;
}

function createPlace(name: string, region: string, latitude: number, longitude: number): Place {
  return {
    name,
    region,
    latitude,
    longitude,
    searchText: normalizeSearchText(`${name} ${region}`),
  };
}

/** Returns the places that `weatherSource` supports: the homes, then cities by population. */
export function listPlaces(statuses: HomeStatus[], weatherSource: WeatherSource): Place[] {
  const homes = statuses.flatMap(({ home, coordinates }) =>
    coordinates
      ? createPlace(home.name, 'Your home', coordinates.latitude, coordinates.longitude)
      : [],
  );
  const cities = cityRows.flatMap((row) => {
    const [name = '', region = '', latitude, longitude] = row.split('|');
    const coordinates = [Number(latitude), Number(longitude)] as const;
    return weatherSource.supportsLocation(...coordinates)
      ? createPlace(name, region, ...coordinates)
      : [];
  });
  return [...homes, ...cities];
}

function getInitial({ searchText }: Place): string {
  return searchText.charAt(0).toUpperCase();
}

export function listInitials(places: Place[]): string[] {
  return [...new Set(places.map(getInitial))].filter((initial) => /[A-Z]/.test(initial)).sort();
}

export function selectPlacesByTab(places: Place[], tab: string): Place[] {
  if (tab === ALL_PLACES_TAB) return places;
  return places
    .filter((place) => getInitial(place) === tab)
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the places that match `query`, first those whose name starts with it. */
export function searchPlaces(places: Place[], query: string): Place[] {
  const matchesQuery = createSearchMatcher(query);
  const prefix = normalizeSearchText(query);
  const getRank = ({ searchText }: Place) => (searchText.startsWith(prefix) ? 0 : 1);
  return places
    .filter(({ searchText }) => matchesQuery(searchText))
    .sort((first, second) => getRank(first) - getRank(second));
}
