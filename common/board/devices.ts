export type AccessoryKind =
  'light' | 'plug' | 'switch' | 'lock' | 'door' | 'garage' | 'contact' | 'motion' | 'temperature';

export type DeviceKind = 'camera' | AccessoryKind;
export type LockState = 'locked' | 'unlocked' | 'jammed' | 'unknown';
export type DoorState = 'open' | 'closed' | 'opening' | 'closing' | 'unknown';

export interface DeviceRef {
  /** Created by `createDeviceId`; it survives a rename on the hub. */
  id: string;
  name: string;
  kind: DeviceKind;
  homeId: string;
  homeName: string;
  roomName?: string;
}

/** While `reachable` is false, the other fields keep the last values that the hub reported. */
export interface AccessoryState {
  id: string;
  kind: AccessoryKind;
  reachable: boolean;
  /** When `lockState` or `doorState` took its current value, on this device's clock. */
  changedAtMs: number;
  /** Light, plug and switch: powered. Motion: detected. Absent when unknown. */
  on?: boolean;
  /** Light: 1 to 100. */
  brightness?: number;
  lockState?: LockState;
  /** Door, garage and contact. */
  doorState?: DoorState;
  tempC?: number;
}

export function createDeviceId(homeId: string, hubDeviceId: string): string {
  return `${homeId}:${hubDeviceId}`;
}

export function getHomeId(deviceId: string): string {
  return deviceId.slice(0, deviceId.indexOf(':'));
}
