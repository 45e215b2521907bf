import { useMemo } from 'react';
import { getHomeId, type DeviceKind } from '@mantel/common/board/devices';
import { findDevice } from '@mantel/common/home/deviceSelection';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { useSession } from './useSession';

/** Device names are not stored, so until its hub has answered a device takes its home's name. */
export function useDevice(deviceId: string): {
  name: string;
  kind?: DeviceKind;
  roomName?: string;
} {
  const { listing, statuses } = useHomeHub(useSession().home.homeHub);
  const device = useMemo(() => findDevice(listing, deviceId), [listing, deviceId]);
  const status = statuses.find(({ home }) => home.id === getHomeId(deviceId));
  return device ?? { name: status?.home.name ?? '' };
}
