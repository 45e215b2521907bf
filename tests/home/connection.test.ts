import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { startClock } from '../support/clock';
import { startHubServer } from '../support/hubServer/hubServer';
import { createEntity } from '../support/hubServer/hubState';
import { waitForExpectation } from '../support/waitForExpectation';
import { connectHomeClient, createHomeClient } from './homeClient';

beforeEach(() => startClock());

it('detects a dead link within 45 s', async () => {
  const server = await startHubServer();
  const client = await connectHomeClient(server.url);

  server.setNetworkMode('blackHole');
  await jest.advanceTimersByTimeAsync(45_000);

  expect(client.getState('Front Door')?.reachable).toBe(false);
});

it('resumes after a dead link', async () => {
  const server = await startHubServer();
  const client = await connectHomeClient(server.url);
  server.setNetworkMode('blackHole');
  await jest.advanceTimersByTimeAsync(45_000);

  server.setNetworkMode('online');

  await waitForExpectation(() => expect(client.getState('Front Door')?.reachable).toBe(true));
});

describe('during a hub restart', () => {
  async function connectToStartingHub() {
    const server = await startHubServer();
    const client = await connectHomeClient(server.url);
    server.setNetworkMode('refused');
    await client.waitForConnection('unreachable');
    server.state.runState = 'STARTING';
    server.state.accessTokens.clear();
    server.setNetworkMode('online');
    await client.waitForConnection('connected');
    return { server, client };
  }

  it('the listing is not complete, so no selection is dropped', async () => {
    const { client } = await connectToStartingHub();

    expect(client.homeHub.listDevices()).toMatchObject({ completeHomeIds: [] });
  });

  it('the listing completes once the hub is running', async () => {
    const { server, client } = await connectToStartingHub();

    server.state.runState = 'RUNNING';
    await jest.advanceTimersByTimeAsync(20_000);

    await waitForExpectation(() =>
      expect(client.homeHub.listDevices()).toMatchObject({ completeHomeIds: ['home'] }),
    );
  });
});

it('keeps one home current while another is down', async () => {
  const [server, otherServer] = await Promise.all([startHubServer(), startHubServer()]);
  const client = createHomeClient(server.url);
  client.homeHub.setHomes([client.home, { id: 'other', name: 'Cabin', url: otherServer.url }]);
  await signInToHomes(client);

  otherServer.setNetworkMode('refused');
  await waitUntil(() => client.homeHub.getHomeStatuses()[1]?.connectionState === 'unreachable');
  server.updateEntity('lock.front_door', 'unlocked');

  await waitForExpectation(() =>
    expect(client.getState('Front Door')).toMatchObject({ lockState: 'unlocked', reachable: true }),
  );
});

it('sends only commands that read', async () => {
  const server = await startHubServer({
    'weather.home': createEntity('Forecast', 'sunny', { temperature: 20, supported_features: 1 }),
  });
  const client = await connectHomeClient(server.url);

  await client.weatherSource.fetchWeather(45.54, -122.65);
  await client.homeHub.getLiveUrl(client.getDeviceId('Front Porch'));

  expect([...server.state.commandTypes].sort()).toEqual([
    'camera/stream',
    'config/area_registry/list',
    'config/device_registry/list',
    'config/entity_registry/list',
    'get_config',
    'subscribe_entities',
    'subscribe_events',
    'supported_features',
    'unsubscribe_events',
    'weather/subscribe_forecast',
  ]);
});
