import { router, useLocalSearchParams } from 'expo-router';
import { VideoView } from 'expo-video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BoardIcon } from '@mantel/common/components/BoardIcon';
import { BoardText } from '@mantel/common/components/BoardText';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import {
  HORIZONTAL_MARGIN,
  PANEL_RADIUS,
  VERTICAL_MARGIN,
} from '@mantel/common/constants/boardMetrics';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { StillImages } from '@/components/camera/StillImages';
import { TvButton } from '@/components/controls/TvButton';
import { useCameraStill, type CameraStill } from '@/hooks/useCameraStill';
import { useDevice } from '@/hooks/useDevice';
import { useLiveVideo, type LiveStatus } from '@/hooks/useLiveVideo';

function describeStatus(status: LiveStatus, { isUnreachable, ageLabel }: CameraStill): string {
  if (status === 'playing') return 'Live';
  if (status === 'loading') return 'Starting live video…';
  if (isUnreachable) return 'Live video is unavailable · No response';
  return `Live video is unavailable · ${ageLabel ? `Still from ${ageLabel}` : 'Showing a still every 10 s'}`;
}

export default function LiveCameraScreen() {
  const styles = useStyles();
  const { cameraId } = useLocalSearchParams<{ cameraId: string }>();
  const { name } = useDevice(cameraId);
  const { player, status } = useLiveVideo(cameraId);
  const still = useCameraStill(cameraId, status !== 'playing');

  return (
    <View style={styles.screen}>
      {player && (
        <VideoView
          testID="live-video"
          player={player}
          nativeControls={false}
          style={styles.video}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.stills, status === 'playing' && styles.hidden]}>
        {still.isUnreachable && (
          <BoardIcon name="videocam-off" size={120} color={BOARD_COLORS.secondaryText} />
        )}
        <StillImages still={still} contentFit="contain" />
      </View>
      <View style={styles.caption}>
        <View style={styles.text}>
          <BoardText size="date" weight="semibold" role="heading">
            {name}
          </BoardText>
          <View style={styles.status}>
            {status === 'loading' && <ActivityIndicator color={BOARD_COLORS.text} />}
            {status === 'playing' && <View style={styles.liveDot} />}
            <BoardText isSecondary>{describeStatus(status, still)}</BoardText>
          </View>
        </View>
        <TvButton label="Close" isPreferred onPress={router.back} />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: { flex: 1, backgroundColor: BOARD_COLORS.black },
  video: { width: '100%', height: '100%' },
  stills: { alignItems: 'center', justifyContent: 'center' },
  hidden: { opacity: 0 },
  caption: {
    position: 'absolute',
    left: HORIZONTAL_MARGIN,
    bottom: VERTICAL_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 56,
    paddingHorizontal: 36,
    paddingVertical: 24,
    borderRadius: PANEL_RADIUS,
    backgroundColor: BOARD_COLORS.sheet,
  },
  text: { maxWidth: 1200 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  liveDot: { width: 16, height: 16, borderRadius: 8, backgroundColor: BOARD_COLORS.live },
});
