import type { Home } from '@mantel/common/board/config';
import type { Coordinates } from '@mantel/common/board/coordinates';
import { createDeviceId, type AccessoryState, type DeviceKind } from '@mantel/common/board/devices';
import type { HubDevice } from '@mantel/common/home/hubDriver';

export type FakeDevice = HubDevice & { state: Partial<AccessoryState> };

export interface FakeHome extends Home {
  coordinates: Coordinates;
  requiresTwoFactor: boolean;
  devices: FakeDevice[];
}

type DeviceRow = [kind: DeviceKind, name: string, roomName: string, state?: FakeDevice['state']];

export function createDevices(homeId: string, rows: DeviceRow[]): FakeDevice[] {
  return rows.map(([kind, name, roomName, state = {}]) => ({
    id: createDeviceId(homeId, name.toLowerCase().replaceAll(' ', '-')),
    kind,
    name,
    roomName,
    state,
  }));
}

/** Returns two homes that have every kind of device between them. */
export function createSampleHomes(): [FakeHome, FakeHome] {
  return [
    {
      id: 'maple',
      name: 'Maple Street',
      url: 'http://homeassistant.local:8123',
      coordinates: { latitude: 45.54, longitude: -122.65 },
      requiresTwoFactor: false,
      devices: createDevices('maple', [
        ['camera', 'Front Porch', 'Outside'],
        ['camera', 'Garden', 'Outside'],
        ['camera', 'Driveway', 'Outside'],
        ['lock', 'Front Door', 'Hallway', { lockState: 'locked' }],
        ['garage', 'Garage', 'Outside', { doorState: 'closed' }],
        ['light', 'Floor Lamp', 'Living Room', { on: true, brightness: 40 }],
        ['plug', 'Fish Tank', 'Living Room', { on: true }],
        ['temperature', 'Nursery', 'Upstairs', { tempC: 21 }],
        ['motion', 'Side Gate', 'Outside', { on: false }],
        ['lock', 'Back Door', 'Kitchen', { lockState: 'locked' }],
        ['door', 'Patio Door', 'Kitchen', { doorState: 'closed' }],
        ['contact', 'Skylight', 'Upstairs', { doorState: 'open' }],
        ['switch', 'Café Lights', 'Outside', { on: false }],
      ]),
    },
    {
      id: 'cabin',
      name: 'Lake Cabin',
      url: 'http://cabin.local:8123',
      coordinates: { latitude: 43.98, longitude: -121.8 },
      requiresTwoFactor: true,
      devices: createDevices('cabin', [
        ['lock', 'Cabin Door', 'Entrance', { lockState: 'locked' }],
        ['plug', 'Heater', 'Den', { on: false }],
      ]),
    },
  ];
}
