import type { StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '../board/coordinates';
import type { AccessoryState, DeviceRef } from '../board/devices';
import type { WeatherCache } from '../board/weather';
import type { HomeConnectionState, LiveStream } from './homeHub';

/** A long-lived token, and the only URL to which it may be sent. */
export interface HubToken {
  url: string;
  token: string;
}

export type HubDevice = Omit<DeviceRef, 'homeId' | 'homeName'>;

/** A field keeps its identity until its content changes. */
export interface HubConnectionData {
  connectionState: HomeConnectionState;
  coordinates?: Coordinates;
  devices: HubDevice[];
  /** False while the hub is starting, when `devices` can lack some that exist. */
  isListingComplete: boolean;
  accessoryStates: ReadonlyMap<string, AccessoryState>;
}

/** A connection to one hub. It reconnects by itself until it is closed or signed out. */
export interface HubConnection {
  store: StoreApi<HubConnectionData>;
  getStillUrl(cameraId: string): string | null;
  getLiveUrl(cameraId: string): Promise<LiveStream>;
  fetchWeather(): Promise<WeatherCache>;
  closeConnection(): void;
}

export type LoginStep =
  | { step: 'complete'; token: string; hubName: string }
  | { step: 'twoFactor'; submitCode(code: string): Promise<LoginStep> };

/** The protocol of one kind of hub. The methods that return a promise reject with a HubError. */
export interface HubDriver {
  /** Resolves if a hub of this kind answers at `url`. */
  probeHub(url: string): Promise<void>;
  startLogin(url: string, username: string, password: string): Promise<LoginStep>;
  revokeToken(token: HubToken): Promise<void>;
  openConnection(homeId: string, token: HubToken): HubConnection;
}

export function markUnreachable(
  states: ReadonlyMap<string, AccessoryState>,
): Map<string, AccessoryState> {
  return new Map([...states].map(([id, state]) => [id, { ...state, reachable: false }]));
}
