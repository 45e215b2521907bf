import { router } from 'expo-router';
import { useMemo } from 'react';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { TvButton } from '@/components/controls/TvButton';
import { InfoRow } from '@/components/InfoRow';
import { PlaceBrowser } from '@/components/location/PlaceBrowser';
import { listPlaces } from '@/components/location/places';
import { TvScreen } from '@/components/TvScreen';
import { useSession } from '@/hooks/useSession';

export default function LocationScreen() {
  const { homeHub, weatherSource } = useSession().home;
  const { statuses } = useHomeHub(homeHub);
  const places = useMemo(() => listPlaces(statuses, weatherSource), [statuses, weatherSource]);

  return (
    <TvScreen title="Weather location">
      {places.length > 0 ? (
        <PlaceBrowser places={places} />
      ) : (
        <InfoRow
          icon="home-outline"
          label="No home connected"
          value="Forecasts come from your hub, so places appear here once this TV reaches one"
        >
          <TvButton
            label="Open TV Settings"
            isPreferred
            onPress={() => router.dismissTo('/settings')}
          />
        </InfoRow>
      )}
    </TvScreen>
  );
}
