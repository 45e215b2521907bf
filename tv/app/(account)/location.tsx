import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { weatherLocationSchema, type WeatherLocation } from '@mantel/common/board/weather';
import { BoardText } from '@mantel/common/components/BoardText';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { FocusRegion } from '@/components/controls/FocusRegion';
import { TabRow } from '@/components/controls/TabRow';
import { TvTextInput } from '@/components/controls/TvTextField';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { PAGE_HEIGHT } from '@/components/lists/PagedView';
import { LocateButton } from '@/components/location/LocateButton';
import {
  ALL_PLACES_TAB,
  listInitials,
  listPlaces,
  searchPlaces,
  selectPlacesByTab,
} from '@/components/location/places';
import { PlaceTile } from '@/components/location/PlaceTile';
import { TvScreen } from '@/components/TvScreen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

const FILTERS_HEIGHT = 180;

export default function LocationScreen() {
  const styles = useStyles();
  const { getTvCoordinates } = useServices();
  const { home, preferences, queryClient } = useSession();
  const { statuses } = useHomeHub(home.homeHub);
  const places = useMemo(() => listPlaces(statuses, home.weatherSource), [statuses, home]);
  const tabs = useMemo(() => [ALL_PLACES_TAB, ...listInitials(places)], [places]);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState(ALL_PLACES_TAB);
  const isSearching = query.trim() !== '';
  const shownPlaces = isSearching ? searchPlaces(places, query) : selectPlacesByTab(places, tab);

  function saveLocation(location: WeatherLocation): void {
    queryClient.removeQueries();
    preferences.setState({ weatherLocation: weatherLocationSchema.parse(location) });
    router.back();
  }

  return (
    <TvScreen title="Weather location">
      <View style={styles.filters}>
        <FocusRegion style={styles.searchRow}>
          <View style={styles.searchField}>
            <TvTextInput
              label="Search"
              placeholder="Search for a city"
              value={query}
              onChangeText={setQuery}
              isPreferred
            />
          </View>
          {getTvCoordinates && (
            <LocateButton
              getTvCoordinates={getTvCoordinates}
              onLocate={(coordinates) => saveLocation({ name: 'Your location', ...coordinates })}
            />
          )}
        </FocusRegion>
        {!isSearching && places.length > 0 && (
          <TabRow tabs={tabs} selectedTab={tab} labelPrefix="Places:" onSelect={setTab} />
        )}
        {isSearching && places.length > 0 && (
          <BoardText size="lead" isSecondary>
            {shownPlaces.length > 0
              ? 'Best matches first'
              : 'No place has that name. Try a larger city nearby'}
          </BoardText>
        )}
        {places.length === 0 && (
          <BoardText size="lead" isSecondary>
            Places appear here once this TV is connected to a home. Sign in to one in TV Settings
          </BoardText>
        )}
      </View>
      <PagedGrid
        key={isSearching ? query : tab}
        items={shownPlaces}
        columnCount={4}
        rowCount={5}
        height={PAGE_HEIGHT - FILTERS_HEIGHT}
        hasPreferredFocus={false}
        getKey={({ name, latitude, longitude }) => `${name} ${latitude} ${longitude}`}
        renderTile={(place) => <PlaceTile place={place} onPress={() => saveLocation(place)} />}
      />
      <BoardText size="caption" isSecondary style={styles.credit}>
        Cities: GeoNames, CC BY 4.0
      </BoardText>
    </TvScreen>
  );
}

const useStyles = createScaledStyles({
  filters: { height: FILTERS_HEIGHT, gap: 26 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 36 },
  searchField: { width: 700 },
  credit: { position: 'absolute', right: 88, bottom: 72 },
});
