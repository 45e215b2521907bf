import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { CONNECTION_LABELS } from '@mantel/common/home/hubMessages';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { TvButton } from '@/components/controls/TvButton';
import { InfoRow } from '@/components/InfoRow';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { TvScreen } from '@/components/TvScreen';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

/** Keeps the ring of a focused button inside the scroll view. */
const RING_CLEARANCE = 24;

export default function SettingsScreen() {
  const styles = useStyles();
  const { deviceName } = useServices();
  const session = useSession();
  const { tvName, weatherLocation } = useStore(session.preferences);
  const { statuses } = useHomeHub(session.home.homeHub);

  return (
    <TvScreen title="TV Settings">
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.rows}>
        <InfoRow icon="tv-outline" label="This TV’s name" value={tvName ?? deviceName}>
          <TvButton label="Rename" isPreferred onPress={() => router.navigate('/rename')} />
        </InfoRow>
        <InfoRow
          icon="location-outline"
          label="Weather location"
          value={weatherLocation?.name ?? 'Not set'}
        >
          <TvButton label="Set location" onPress={() => router.navigate('/location')} />
        </InfoRow>
        {statuses.map(({ home, connectionState }) => (
          <InfoRow
            key={home.id}
            icon="home-outline"
            label={home.name}
            value={CONNECTION_LABELS[connectionState]}
          >
            {connectionState === 'signedOut' && (
              <TvButton
                label={`Sign in to ${home.name}`}
                onPress={() =>
                  router.navigate({ pathname: '/hub-sign-in', params: { homeId: home.id } })
                }
              />
            )}
          </InfoRow>
        ))}
        {statuses.length === 0 && (
          <InfoRow
            icon="home-outline"
            label="Homes"
            value="Add your Home Assistant under Homes in the phone app, then sign in to it here"
          />
        )}
        <InfoRow icon="person-circle-outline" label="Account" value={session.account.email}>
          <SignOutButton />
        </InfoRow>
      </ScrollView>
    </TvScreen>
  );
}

const useStyles = createScaledStyles({
  scrollView: { marginHorizontal: -RING_CLEARANCE },
  rows: { paddingHorizontal: RING_CLEARANCE },
});
