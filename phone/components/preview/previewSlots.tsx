import { View } from 'react-native';
import type {
  BoardLinkProps,
  BoardSlots,
  DeviceTileProps,
} from '@mantel/common/components/boardSlots';
import { AccessoryTileView } from '@mantel/common/components/home/AccessoryTileView';
import { CameraTileView } from '@mantel/common/components/home/CameraTileView';
import { DEVICE_ICONS } from '@mantel/common/components/home/deviceIcons';
import { findDevice } from '@mantel/common/home/deviceSelection';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { useSession } from '@/hooks/useSession';

function useDevice(deviceId: string) {
  return findDevice(useHomeHub(useSession().home.homeHub).listing, deviceId);
}

function Link({ style, children }: BoardLinkProps) {
  return <View style={style}>{children}</View>;
}

function CameraTile({ deviceId }: DeviceTileProps) {
  return <CameraTileView name={useDevice(deviceId)?.name ?? 'Camera'} />;
}

function AccessoryTile({ deviceId, height }: DeviceTileProps) {
  const device = useDevice(deviceId);
  return (
    <AccessoryTileView
      name={device?.name ?? 'Accessory'}
      icon={device ? DEVICE_ICONS[device.kind] : 'home'}
      status={{ label: device?.roomName ?? '–', tone: 'idle' }}
      height={height}
    />
  );
}

/** Tiles carry only names: the phone reads no camera and invents no state. */
export const PREVIEW_SLOTS: BoardSlots = { Link, FocusRegion: View, CameraTile, AccessoryTile };
