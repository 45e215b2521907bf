import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { weatherLocationSchema, type WeatherLocation } from '@mantel/common/board/weather';
import { BoardText } from '@mantel/common/components/BoardText';
import { HORIZONTAL_MARGIN, VERTICAL_MARGIN } from '@mantel/common/constants/boardMetrics';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { FocusRegion } from '../controls/FocusRegion';
import { TabRow } from '../controls/TabRow';
import { TvTextInput } from '../controls/TvTextField';
import { PagedGrid } from '../lists/PagedGrid';
import { PAGE_HEIGHT } from '../lists/PagedView';
import { LocateButton } from './LocateButton';
import {
  ALL_PLACES_TAB,
  listInitials,
  searchPlaces,
  selectPlacesByTab,
  type Place,
} from './places';
import { PlaceTile } from './PlaceTile';

const FILTERS_HEIGHT = 180;

export function PlaceBrowser({ places }: { places: Place[] }) {
  const styles = useStyles();
  const { getTvCoordinates } = useServices();
  const { preferences, queryClient } = useSession();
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
    <>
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
        {!isSearching && (
          <TabRow tabs={tabs} selectedTab={tab} labelPrefix="Places:" onSelect={setTab} />
        )}
        {isSearching && (
          <BoardText size="lead" isSecondary>
            {shownPlaces.length > 0
              ? 'Best matches first'
              : 'No place has that name. Try a larger city nearby'}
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
    </>
  );
}

const useStyles = createScaledStyles({
  filters: { height: FILTERS_HEIGHT, gap: 26 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 36 },
  searchField: { width: 700 },
  credit: { position: 'absolute', right: HORIZONTAL_MARGIN, bottom: VERTICAL_MARGIN + 12 },
});
