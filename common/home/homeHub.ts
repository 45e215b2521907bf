import type { Home } from '../board/config';
import type { Coordinates } from '../board/coordinates';
import type { AccessoryState, DeviceRef } from '../board/devices';

export type HomeConnectionState =
  | 'connecting'
  | 'connected'
  /** The hub does not answer; the connection is retried. */
  | 'unreachable'
  /** The hub has banned this device's IP address. */
  | 'banned'
  /** This device has no valid token for the home's URL. */
  | 'signedOut';

export interface HomeStatus {
  home: Home;
  connectionState: HomeConnectionState;
  /** Known once the home has connected. */
  coordinates?: Coordinates;
}

export type DeviceListing =
  /** This device is signed in to no home. */
  | { hub: false }
  | {
      hub: true;
      /** Includes the last known devices of a home that has become unreachable. */
      devices: DeviceRef[];
      /** The homes whose listing is current and whole, so that a missing id was deleted. */
      completeHomeIds: string[];
    };

export interface LiveStream {
  url: string;
  contentType: 'hls' | 'progressive';
}

/**
 * Read-only access to every home of the account. A getter returns the same object until its
 * content changes, so that it and its `subscribe…` function can be passed to useSyncExternalStore.
 */
export interface HomeHub {
  /** Connects to `homes`, and revokes the token of each stored home that is not among them. */
  setHomes(homes: Home[]): void;
  getHomeStatuses(): HomeStatus[];
  listDevices(): DeviceListing;
  /** Calls `listener` when the result of `getHomeStatuses` or `listDevices` changes. */
  subscribeToHomes(listener: () => void): () => void;
  /** Keyed by device id. An accessory's object is replaced only when its own state changes. */
  getAccessoryStates(): ReadonlyMap<string, AccessoryState>;
  subscribeToAccessoryStates(listener: () => void): () => void;
  /** Returns a new URL on each call, or null when the camera must not be requested. */
  getStillUrl(cameraId: string): string | null;
  /** A stream URL expires when unused, so each viewing requests its own. */
  getLiveUrl(cameraId: string): Promise<LiveStream>;
}
