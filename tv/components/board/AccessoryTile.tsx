import { memo, useSyncExternalStore } from 'react';
import { getAccessoryStatus, NO_RESPONSE_STATUS } from '@mantel/common/board/accessoryStatus';
import type { DeviceTileProps } from '@mantel/common/components/boardSlots';
import { AccessoryTileView } from '@mantel/common/components/home/AccessoryTileView';
import { getAccessoryIcon } from '@mantel/common/components/home/deviceIcons';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { useDevice } from '@/hooks/useDevice';
import { useSession } from '@/hooks/useSession';

/** Subscribes to its own accessory, so that a state change renders no other tile. */
export const AccessoryTile = memo(function AccessoryTile({ deviceId, height }: DeviceTileProps) {
  const { homeHub } = useSession().home;
  const { temperatureUnit } = useLocale();
  const { name } = useDevice(deviceId);
  const state = useSyncExternalStore(homeHub.subscribeToAccessoryStates, () =>
    homeHub.getAccessoryStates().get(deviceId),
  );
  return (
    <AccessoryTileView
      name={name}
      icon={state ? getAccessoryIcon(state) : 'home'}
      status={state ? getAccessoryStatus(state, temperatureUnit) : NO_RESPONSE_STATUS}
      height={height}
    />
  );
});
