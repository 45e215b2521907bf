import { BlurView } from 'expo-blur';
import { router } from 'expo-router';
import { View } from 'react-native';
import { formatAge, formatPastTime } from '@mantel/common/board/formatting';
import { BoardText } from '@mantel/common/components/BoardText';
import { Panel } from '@mantel/common/components/Panel';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { CONNECTION_LABELS } from '@mantel/common/home/hubMessages';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { NO_HUB_TEXT } from '@/components/board/hubPanelMessages';
import { TvButton } from '@/components/controls/TvButton';
import { InfoRow } from '@/components/InfoRow';
import { useBoard } from '@/hooks/useBoard';
import { useSession } from '@/hooks/useSession';
import { useWeather } from '@/hooks/useWeather';

export default function StatusOverlay() {
  const styles = useStyles();
  const { snapshot, offlineSinceMs, nowMs, locale } = useBoard();
  const { statuses } = useHomeHub(useSession().home.homeHub);
  const weather = useWeather(nowMs, locale);

  const snapshotMs = snapshot && Date.parse(snapshot.generatedAt);
  const snapshotText = snapshotMs
    ? `${formatPastTime(snapshotMs, nowMs, locale)} · ${formatAge(nowMs - snapshotMs)}`
    : 'Not synced yet';
  const cloudText =
    offlineSinceMs === null
      ? 'Connected'
      : `Offline since ${formatPastTime(offlineSinceMs, nowMs, locale)}`;
  const hubText = statuses
    .map(({ home, connectionState }) => `${home.name}: ${CONNECTION_LABELS[connectionState]}`)
    .join(' · ');
  const weatherText =
    'text' in weather ? weather.text : `${weather.caption} · ${weather.attribution}`;

  return (
    <BlurView tint="dark" intensity={50} style={styles.backdrop}>
      <Panel style={styles.sheet}>
        <BoardText size="date" weight="semibold" role="heading" style={styles.title}>
          Status
        </BoardText>
        <InfoRow
          icon="phone-portrait-outline"
          label="Last update from your phone"
          value={snapshotText}
        />
        <InfoRow icon="cloud-outline" label="Cloud" value={cloudText} />
        <InfoRow icon="home-outline" label="Home hub" value={hubText || NO_HUB_TEXT} />
        <InfoRow icon="partly-sunny-outline" label="Weather" value={weatherText} />
        <View style={styles.buttons}>
          <TvButton
            icon="settings-outline"
            label="TV Settings"
            isPreferred
            onPress={() => router.navigate('/settings')}
          />
          <TvButton
            icon="location-outline"
            label="Weather location"
            onPress={() => router.navigate('/location')}
          />
          <TvButton label="Close" onPress={router.back} />
        </View>
      </Panel>
    </BlurView>
  );
}

const useStyles = createScaledStyles({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: {
    width: 1080,
    paddingHorizontal: 56,
    paddingVertical: 48,
    backgroundColor: BOARD_COLORS.sheet,
  },
  title: { marginBottom: 24 },
  buttons: { flexDirection: 'row', gap: 24, marginTop: 20 },
});
