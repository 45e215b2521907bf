import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CameraTileView } from '@mantel/common/components/home/CameraTileView';
import { TILE_RADIUS } from '@mantel/common/constants/boardMetrics';
import { useCameraStill } from '@/hooks/useCameraStill';
import { useDevice } from '@/hooks/useDevice';
import { Focusable } from '../controls/Focusable';
import { StillImages } from './StillImages';

function RefreshingTile({ cameraId, name }: { cameraId: string; name: string }) {
  const still = useCameraStill(cameraId);
  return (
    <CameraTileView name={name} isUnreachable={still.isUnreachable} ageLabel={still.ageLabel}>
      <StillImages still={still} contentFit="cover" />
    </CameraTileView>
  );
}

export const CameraTile = memo(function CameraTile({ deviceId }: { deviceId: string }) {
  const { name } = useDevice(deviceId);
  return (
    <Focusable
      label={`${name} camera`}
      radius={TILE_RADIUS}
      style={StyleSheet.absoluteFill}
      onPress={() => router.navigate({ pathname: '/live-camera', params: { cameraId: deviceId } })}
    >
      <RefreshingTile cameraId={deviceId} name={name} />
    </Focusable>
  );
});
