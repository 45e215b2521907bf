import type { HomeHub } from './homeHub';
import type { HubAuthenticator } from './hubAuthenticator';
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
