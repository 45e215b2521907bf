import { getHomeId } from '../board/devices';
import type { DeviceListing } from './homeHub';

/** Returns `deviceIds` without those that a complete listing of their home lacks. */
export function omitDeletedDevices(deviceIds: string[], listing: DeviceListing): string[] {
  if (!listing.hub) return deviceIds;
  const listedIds = new Set(listing.devices.map(({ id }) => id));
  return deviceIds.filter(
    (id) => listedIds.has(id) || !listing.completeHomeIds.includes(getHomeId(id)),
  );
}

export function findDevice(listing: DeviceListing, deviceId: string) {
  return listing.hub ? listing.devices.find(({ id }) => id === deviceId) : undefined;
}
