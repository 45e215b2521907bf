import { useMemo } from 'react';
import { sortByAttention } from '@mantel/common/board/accessoryStatus';
import { getHomeId } from '@mantel/common/board/devices';
import type { TileContent } from '@mantel/common/components/boardContent';
import type { PanelMessage } from '@mantel/common/components/MessagePanel';
import { findDevice, omitDeletedDevices } from '@mantel/common/home/deviceSelection';
import type { DeviceListing, HomeStatus } from '@mantel/common/home/homeHub';
import { useExternalValue } from '@mantel/common/hooks/useExternalValue';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { describeMissingHub } from '@/components/board/hubPanelMessages';
import { useSession } from './useSession';

function getTileContent(
  selectedIds: string[],
  listing: DeviceListing,
  statuses: HomeStatus[],
): { deviceIds: string[] } | PanelMessage {
  if (!listing.hub) return describeMissingHub(statuses[0]);
  const findStatus = (deviceId: string) =>
    statuses.find(({ home }) => home.id === getHomeId(deviceId));
  const deviceIds = omitDeletedDevices(selectedIds, listing).filter(findStatus);
  const isAnyListed = deviceIds.some((id) => findDevice(listing, id));
  return deviceIds[0] && !isAnyListed
    ? describeMissingHub(findStatus(deviceIds[0]))
    : { deviceIds };
}

/** Returns the content of the Cameras or the Home panel for `selectedIds`. */
export function useTileContent(selectedIds: string[]): TileContent | PanelMessage {
  const { homeHub } = useSession().home;
  const { listing, statuses } = useHomeHub(homeHub);
  const content = useMemo(
    () => getTileContent(selectedIds, listing, statuses),
    [selectedIds, listing, statuses],
  );
  return useExternalValue(homeHub.subscribeToAccessoryStates, () =>
    'text' in content
      ? content
      : {
          ...content,
          overflowOrder: sortByAttention(content.deviceIds, homeHub.getAccessoryStates()),
        },
  );
}
