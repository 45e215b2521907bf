import type { DeviceRef } from '@mantel/common/board/devices';
import { createSearchMatcher, normalizeSearchText } from '@mantel/common/board/searchText';
import type { HomeStatus } from '@mantel/common/home/homeHub';

export interface IndexedDevice {
  device: DeviceRef;
  searchText: string;
}

export type PickerItem = { key: string } & (
  | { type: 'home'; name: string }
  | { type: 'homeStatus'; status: HomeStatus }
  | { type: 'section'; title: string }
  | { type: 'device'; device: DeviceRef; isFirst: boolean; isLast: boolean }
);

/** Returns `devices` by name, each with the text that a search matches. */
export function indexDevices(devices: DeviceRef[]): IndexedDevice[] {
  return devices
    .map((device) => ({
      device,
      searchText: normalizeSearchText(
        [device.name, device.roomName, device.homeName, device.kind].join(' '),
      ),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

function listSectionItems(homeId: string, title: string, devices: DeviceRef[]): PickerItem[] {
  if (devices.length === 0) return [];
  const rows = devices.map((device, index): PickerItem => ({
    key: device.id,
    type: 'device',
    device,
    isFirst: index === 0,
    isLast: index === devices.length - 1,
  }));
  return [{ key: `${homeId}/${title}`, type: 'section', title }, ...rows];
}

/** Flattens the homes, their sections and the devices that match `query` into one list. */
export function listPickerItems(
  statuses: HomeStatus[],
  devices: IndexedDevice[],
  query: string,
): PickerItem[] {
  const matchesQuery = createSearchMatcher(query);
  const matches = devices
    .filter(({ searchText }) => matchesQuery(searchText))
    .map(({ device }) => device);

  return statuses.flatMap((status) => {
    const { id, name } = status.home;
    const homeDevices = matches.filter(({ homeId }) => homeId === id);
    const items = [
      ...listSectionItems(
        id,
        'Cameras',
        homeDevices.filter(({ kind }) => kind === 'camera'),
      ),
      ...listSectionItems(
        id,
        'Accessories',
        homeDevices.filter(({ kind }) => kind !== 'camera'),
      ),
    ];
    if (status.connectionState !== 'connected') {
      items.unshift({ key: `${id}/status`, type: 'homeStatus', status });
    }
    if (statuses.length > 1 && items.length > 0) items.unshift({ key: id, type: 'home', name });
    return items;
  });
}
