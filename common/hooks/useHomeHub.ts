import { useSyncExternalStore } from 'react';
import type { DeviceListing, HomeHub, HomeStatus } from '../home/homeHub';

export function useHomeHub(homeHub: HomeHub): { statuses: HomeStatus[]; listing: DeviceListing } {
  return {
    statuses: useSyncExternalStore(homeHub.subscribeToHomes, homeHub.getHomeStatuses),
    listing: useSyncExternalStore(homeHub.subscribeToHomes, homeHub.listDevices),
  };
}
