import type { ValueStorage } from '../account/storedValues';
import { createHomeHub } from './createHomeHub';
import { createHubAuthenticator } from './createHubAuthenticator';
import { createHubWeatherSource } from './createHubWeatherSource';
import { createHomeConnections } from './homeConnections';
import type { HomeHub } from './homeHub';
import type { HubAuthenticator } from './hubAuthenticator';
import type { HubDriver } from './hubDriver';
import type { WeatherSource } from './weatherSource';

/** The home connections of one account on one device. */
export interface HomeServices {
  homeHub: HomeHub;
  hubAuthenticator: HubAuthenticator;
  weatherSource: WeatherSource;
  /** Closes every connection and cancels every timer. Tokens stay stored. */
  closeConnections(): void;
  /** Erases the account's tokens and starts revoking them; it does not wait for any hub. */
  eraseTokens(): Promise<void>;
}

export function createHomeServices(
  uid: string,
  secureStorage: ValueStorage,
  driver: HubDriver,
): HomeServices {
  const connections = createHomeConnections(uid, secureStorage, driver);
  return {
    homeHub: createHomeHub(connections),
    hubAuthenticator: createHubAuthenticator(driver, connections),
    weatherSource: createHubWeatherSource(connections),
    closeConnections: connections.closeConnections,
    eraseTokens: connections.eraseTokens,
  };
}
