import assert from 'node:assert';
import { homeAssistantDriver } from '@mantel/common/home/homeAssistant/homeAssistantDriver';
import type { HubDriver } from '@mantel/common/home/hubDriver';
import { createFakeHub } from '@mantel/dev-common/home/fakeHub';
import { createFakeHubDriver } from '@mantel/dev-common/home/fakeHubDriver';
import { createSampleHomes } from '@mantel/dev-common/home/sampleHomes';
import { HUB_TWO_FACTOR_CODE } from '@mantel/dev-common/testLogins';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { startHubServer } from '../support/hubServer/hubServer';
import { createEntity } from '../support/hubServer/hubState';
import { waitForExpectation } from '../support/waitForExpectation';
import { createHomeClient } from './homeClient';

/** A hub named Maple Street with a Front Door lock, a Floor Lamp and a Front Porch camera. */
interface HubUnderTest {
  driver: HubDriver;
  url: string;
  requireTwoFactor(): void;
  setOnline(isOnline: boolean): void;
  unlockFrontDoor(): void;
  renameFrontDoor(name: string): void;
  removeCamera(): void;
}

async function startFakeHub(): Promise<HubUnderTest> {
  const [home] = createSampleHomes();
  const hub = createFakeHub(home, 'live.mp4');
  return {
    driver: createFakeHubDriver([hub]),
    url: home.url,
    requireTwoFactor: () => (home.requiresTwoFactor = true),
    setOnline: hub.setOnline,
    unlockFrontDoor: () => hub.setDeviceState('Front Door', { lockState: 'unlocked' }),
    renameFrontDoor: (name) => hub.renameDevice('Front Door', name),
    removeCamera: () => hub.removeDevice('Front Porch'),
  };
}

async function startHomeAssistant(): Promise<HubUnderTest> {
  const server = await startHubServer({
    'weather.home': createEntity('Forecast', 'partlycloudy', { temperature: 22.2 }),
  });
  return {
    driver: homeAssistantDriver,
    url: server.url,
    requireTwoFactor: () => (server.state.requiresTwoFactor = true),
    setOnline: (isOnline) => server.setNetworkMode(isOnline ? 'online' : 'refused'),
    unlockFrontDoor: () => server.updateEntity('lock.front_door', 'unlocked'),
    renameFrontDoor: (name) =>
      server.updateEntity('lock.front_door', 'locked', { friendly_name: name }),
    removeCamera: () => server.removeEntity('camera.porch'),
  };
}

describe.each([
  ['the fake hub', startFakeHub],
  ['Home Assistant', startHomeAssistant],
])('%s', (_name, startHub) => {
  let hub: HubUnderTest;
  let client: ReturnType<typeof createHomeClient>;

  beforeEach(async () => {
    hub = await startHub();
    client = createHomeClient(hub.url, hub);
    await client.waitForConnection('signedOut');
  });

  it('lists no hub before sign-in', () => {
    expect(client.homeHub.listDevices()).toEqual({ hub: false });
  });

  it('resolves a pasted dashboard address', async () => {
    expect(
      await client.hubAuthenticator.resolveHubUrl(` ${hub.url.toUpperCase()}/lovelace/0 `),
    ).toBe(hub.url);
  });

  it('rejects an address at which no hub answers', async () => {
    hub.setOnline(false);

    await expect(client.hubAuthenticator.resolveHubUrl(hub.url)).rejects.toMatchObject({
      code: 'hubNotFound',
    });
  });

  it('signs in and reports the name of the home', async () => {
    expect(await client.signIn()).toEqual({ step: 'complete', hubName: 'Maple Street' });
  });

  it('rejects a wrong password', async () => {
    await expect(client.signIn('wrong')).rejects.toMatchObject({ code: 'invalidCredentials' });
  });

  it('accepts the two-factor code after a wrong one', async () => {
    hub.requireTwoFactor();
    const result = await client.signIn();
    assert(result.step === 'twoFactor');

    await expect(result.submitCode('000000')).rejects.toMatchObject({ code: 'invalidCode' });
    expect(await result.submitCode(HUB_TWO_FACTOR_CODE)).toMatchObject({ step: 'complete' });
  });

  describe('once connected', () => {
    beforeEach(async () => {
      await client.signIn();
      await client.waitForConnection('connected');
    });

    it('lists a device with its kind, room and home', () => {
      expect(client.findDevice('Front Door')).toMatchObject({
        kind: 'lock',
        roomName: 'Hallway',
        homeId: 'home',
        homeName: 'Our home',
      });
    });

    it('reports the state of an accessory', () => {
      expect(client.getState('Floor Lamp')).toMatchObject({
        on: true,
        brightness: 40,
        reachable: true,
      });
    });

    it('pushes a state change', async () => {
      const statePromise = new Promise((resolve) =>
        client.homeHub.subscribeToAccessoryStates(() => resolve(client.getState('Front Door'))),
      );

      hub.unlockFrontDoor();

      expect(await statePromise).toMatchObject({ lockState: 'unlocked' });
    });

    it('keeps the identity of the listing and of other states during a change', async () => {
      const [listing, lampState] = [client.homeHub.listDevices(), client.getState('Floor Lamp')];

      hub.unlockFrontDoor();
      await waitUntil(() => client.getState('Front Door')?.lockState === 'unlocked');

      expect(client.homeHub.listDevices()).toBe(listing);
      expect(client.getState('Floor Lamp')).toBe(lampState);
    });

    it('keeps the id of a renamed device', async () => {
      const expected = client.getDeviceId('Front Door');

      hub.renameFrontDoor('Main Door');

      await waitForExpectation(() => expect(client.getDeviceId('Main Door')).toBe(expected));
    });

    it('gives each still its own URL', () => {
      const cameraId = client.getDeviceId('Front Porch');

      expect(client.homeHub.getStillUrl(cameraId)).not.toBe(client.homeHub.getStillUrl(cameraId));
    });

    it('gives no still URL for a removed camera', async () => {
      const cameraId = client.getDeviceId('Front Porch');

      hub.removeCamera();

      await waitForExpectation(() => expect(client.homeHub.getStillUrl(cameraId)).toBeNull());
    });

    it('gives a live stream', async () => {
      expect((await client.homeHub.getLiveUrl(client.getDeviceId('Front Porch'))).url).toMatch(
        /\.(m3u8|mp4)$/,
      );
    });

    it('keeps the last values, as unreachable, while the hub is down', async () => {
      hub.setOnline(false);
      await client.waitForConnection('unreachable');

      expect(client.getState('Front Door')).toMatchObject({
        lockState: 'locked',
        reachable: false,
      });
    });

    it('resumes when the hub returns', async () => {
      hub.setOnline(false);
      await client.waitForConnection('unreachable');

      hub.unlockFrontDoor();
      hub.setOnline(true);
      await client.waitForConnection('connected');

      expect(client.getState('Front Door')).toMatchObject({
        lockState: 'unlocked',
        reachable: true,
      });
    });

    it.each([
      [45.98, true],
      [46, false],
    ])('forecasts for latitude %d only within 50 km (%s)', (latitude, expected) => {
      expect(client.weatherSource.supportsLocation(latitude, -122.65)).toBe(expected);
    });

    it('names the forecast after the home, not the requested place', async () => {
      expect(await client.weatherSource.fetchWeather(45.52, -122.68)).toMatchObject({
        placeName: 'Our home',
        current: { tempC: 22.2 },
      });
    });
  });
});
