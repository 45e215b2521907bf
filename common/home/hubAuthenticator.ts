export type HubErrorCode =
  | 'invalidAddress'
  | 'hubNotFound'
  | 'hubNotSetUp'
  | 'timeout'
  | 'banned'
  | 'invalidCredentials'
  | 'invalidCode'
  | 'signInExpired';

export class HubError extends Error {
  constructor(
    readonly code: HubErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'HubError';
  }
}

export interface HubSignInRequest {
  homeId: string;
  url: string;
  username: string;
  password: string;
}

export type HubSignInResult =
  /** The token is stored. `hubName` is the name that the hub gives its home. */
  | { step: 'complete'; hubName: string }
  | { step: 'twoFactor'; submitCode(code: string): Promise<HubSignInResult> };

/** Every method rejects with a HubError. */
export interface HubAuthenticator {
  /** Returns the origin of the hub at `address`, which is text as the user typed it. */
  resolveHubUrl(address: string): Promise<string>;
  signIn(request: HubSignInRequest): Promise<HubSignInResult>;
}
