import { HubError, type HubErrorCode } from '@mantel/common/home/hubAuthenticator';
import type { HubDriver, LoginStep } from '@mantel/common/home/hubDriver';
import { HUB_PASSWORD, HUB_TWO_FACTOR_CODE, HUB_USERNAME } from '../testLogins';
import type { FakeHub } from './fakeHub';

/** Addresses that show each failure of the connection screen. */
const FAILING_URLS: Record<string, HubErrorCode> = {
  'http://banned.local:8123': 'banned',
  'http://slow.local:8123': 'timeout',
};

export function createFakeHubDriver(hubs: FakeHub[]): HubDriver {
  function getHub(url: string): FakeHub {
    const hub = hubs.find(({ home }) => home.url === url);
    if (!hub) throw new HubError(FAILING_URLS[url] ?? 'hubNotFound', `No fake hub has url ${url}`);
    return hub;
  }

  return {
    async probeHub(url) {
      if (!getHub(url).isOnline()) {
        throw new HubError('hubNotFound', `The fake hub at ${url} is offline`);
      }
    },

    async startLogin(url, username, password) {
      const { home } = getHub(url);
      if (username.toLowerCase() !== HUB_USERNAME || password !== HUB_PASSWORD) {
        throw new HubError('invalidCredentials', `Wrong password for username ${username}`);
      }
      const completion: LoginStep = {
        step: 'complete',
        token: 'fake-hub-token',
        hubName: home.name,
      };
      if (!home.requiresTwoFactor) return completion;
      return {
        step: 'twoFactor',
        async submitCode(code) {
          if (code !== HUB_TWO_FACTOR_CODE) throw new HubError('invalidCode', `Wrong code ${code}`);
          return completion;
        },
      };
    },

    revokeToken: async () => undefined,
    openConnection: (homeId, { url }) => getHub(url).openConnection(homeId),
  };
}
