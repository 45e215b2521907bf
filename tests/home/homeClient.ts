import { homeAssistantDriver } from '@mantel/common/home/homeAssistant/homeAssistantDriver';
import type { HomeConnectionState } from '@mantel/common/home/homeHub';
import { createHomeServices } from '@mantel/common/home/homeServices';
import { createMemoryStorage } from '@mantel/dev-common/memoryStorage';
import { HUB_PASSWORD, HUB_USERNAME } from '@mantel/dev-common/testLogins';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { registerCleanup } from '../support/cleanup';

/** Returns one device's home services for a single home at `url`, with lookups by device name. */
export function createHomeClient(
  url: string,
  { driver = homeAssistantDriver, secureEntries = new Map<string, string>() } = {},
) {
  const services = createHomeServices('uid', createMemoryStorage(secureEntries), driver);
  const { homeHub, hubAuthenticator } = services;
  const home = { id: 'home', name: 'Our home', url };
  homeHub.setHomes([home]);
  registerCleanup(services.closeConnections);

  function findDevice(name: string) {
    const listing = homeHub.listDevices();
    return listing.hub ? listing.devices.find((device) => device.name === name) : undefined;
  }
  const getDeviceId = (name: string) => findDevice(name)?.id ?? '';

  return {
    ...services,
    home,
    secureEntries,
    findDevice,
    getDeviceId,
    getState: (name: string) => homeHub.getAccessoryStates().get(getDeviceId(name)),
    signIn: (password = HUB_PASSWORD) =>
      hubAuthenticator.signIn({ homeId: home.id, url, username: HUB_USERNAME, password }),
    waitForConnection: (expected: HomeConnectionState, timeoutMs?: number) =>
      waitUntil(() => homeHub.getHomeStatuses()[0]?.connectionState === expected, timeoutMs),
  };
}

export async function connectHomeClient(...parameters: Parameters<typeof createHomeClient>) {
  const client = createHomeClient(...parameters);
  await client.signIn();
  await client.waitForConnection('connected');
  return client;
}
