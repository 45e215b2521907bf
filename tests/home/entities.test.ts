import { getAccessoryStatus } from '@mantel/common/board/accessoryStatus';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { startHubServer } from '../support/hubServer/hubServer';
import { createEntity } from '../support/hubServer/hubState';
import type { Entity } from '../support/hubServer/hubState';
import { waitForExpectation } from '../support/waitForExpectation';
import { connectHomeClient } from './homeClient';

async function connectWithEntity(
  entityId: string,
  state: string,
  attributes = {},
  registry?: Entity['registry'],
) {
  const server = await startHubServer({
    [entityId]: createEntity('Subject', state, attributes, registry),
  });
  return connectHomeClient(server.url);
}

it.each([
  ['switch.a', 'on', { device_class: 'outlet' }, { kind: 'plug', on: true }],
  ['switch.a', 'off', {}, { kind: 'switch', on: false }],
  ['light.a', 'off', { brightness: null }, { kind: 'light', on: false }],
  ['light.a', 'unavailable', {}, { kind: 'light', reachable: false }],
  ['cover.a', 'opening', { device_class: 'gate' }, { kind: 'door', doorState: 'opening' }],
  ['cover.a', 'closed', { device_class: 'garage' }, { kind: 'garage', doorState: 'closed' }],
  ['binary_sensor.a', 'on', { device_class: 'door' }, { kind: 'door', doorState: 'open' }],
  ['binary_sensor.a', 'on', { device_class: 'garage_door' }, { kind: 'garage', doorState: 'open' }],
  ['binary_sensor.a', 'off', { device_class: 'window' }, { kind: 'contact', doorState: 'closed' }],
  ['binary_sensor.a', 'on', { device_class: 'occupancy' }, { kind: 'motion', on: true }],
  [
    'sensor.a',
    '68',
    { device_class: 'temperature', unit_of_measurement: '°F' },
    { kind: 'temperature', tempC: 20 },
  ],
  ['sensor.a', '293.15', { device_class: 'temperature', unit_of_measurement: 'K' }, { tempC: 20 }],
  ['sensor.a', 'unknown', { device_class: 'temperature' }, { tempC: undefined, reachable: true }],
  ['climate.a', 'heat', { current_temperature: 19.5 }, { kind: 'temperature', tempC: 19.5 }],
])('maps %s in state %s with %j to %j', async (entityId, state, attributes, expected) => {
  const client = await connectWithEntity(entityId, state, attributes);

  expect(client.getState('Subject')).toMatchObject(expected);
});

it.each([
  ['locked', 'locked'],
  ['jammed', 'jammed'],
  ['unlocked', 'unlocked'],
  ['locking', 'unlocked'],
  ['unlocking', 'unlocked'],
  ['open', 'unlocked'],
  ['opening', 'unlocked'],
  ['unknown', 'unknown'],
])('maps the lock state %s to %s', async (state, expected) => {
  const client = await connectWithEntity('lock.a', state);

  expect(client.getState('Subject')?.lockState).toBe(expected);
});

it.each([
  [1, 'On · 1 %'],
  [102, 'On · 40 %'],
  [191, 'On · 75 %'],
  [255, 'On'],
])('shows brightness %d of 255 as "%s"', async (brightness, expected) => {
  const state = (await connectWithEntity('light.a', 'on', { brightness })).getState('Subject');

  expect(state && getAccessoryStatus(state, 'celsius').label).toBe(expected);
});

it.each<[string, Entity['registry']]>([
  ['switch.a', { hidden_by: 'user' }],
  ['switch.a', { disabled_by: 'user' }],
  ['switch.a', { entity_category: 'diagnostic' }],
  ['switch.a', { platform: 'mobile_app' }],
  ['media_player.a', {}],
])('does not list %s with registry fields %j', async (entityId, registry) => {
  const client = await connectWithEntity(entityId, 'on', {}, registry);

  expect(client.findDevice('Subject')).toBeUndefined();
});

it.each<[Entity['registry'], string]>([
  [{ area_id: 'hallway', device_id: 'lamp' }, 'Hallway'],
  [{ device_id: 'lamp' }, 'Living Room'],
  [{ device_id: 'lamp-socket' }, 'Living Room'],
])('finds the room of registry entry %j: %s', async (registry, expected) => {
  const client = await connectWithEntity('switch.a', 'on', {}, registry);

  expect(client.findDevice('Subject')?.roomName).toBe(expected);
});

it('never drops a device from the listing while its entity id changes', async () => {
  const server = await startHubServer();
  const client = await connectHomeClient(server.url);
  const listedIds = new Set([client.getDeviceId('Front Door')]);
  client.homeHub.subscribeToHomes(() => listedIds.add(client.getDeviceId('Front Door')));

  server.changeEntityId('lock.front_door', 'lock.main_door');
  server.updateEntity('lock.main_door', 'unlocked');
  await waitUntil(() => client.getState('Front Door')?.lockState === 'unlocked');

  expect([...listedIds]).toEqual(['home:registry-Front-Door']);
});

it('keeps the time of an unlock while the lock is briefly unavailable', async () => {
  const server = await startHubServer({
    'lock.a': { ...createEntity('Subject', 'unlocked'), changedAtMs: 5_000 },
  });
  const client = await connectHomeClient(server.url);

  server.updateEntity('lock.a', 'unavailable');
  await waitUntil(() => !client.getState('Subject')?.reachable);
  server.updateEntity('lock.a', 'open');

  await waitForExpectation(() =>
    expect(client.getState('Subject')).toMatchObject({ reachable: true, changedAtMs: 5_000 }),
  );
});

it('requests a still with the rotated camera token', async () => {
  const server = await startHubServer();
  const { homeHub, getDeviceId } = await connectHomeClient(server.url);

  server.updateEntity('camera.porch', 'idle', {
    entity_picture: '/api/camera_proxy/camera.porch?token=second',
  });

  await waitForExpectation(async () => {
    const response = await fetch(homeHub.getStillUrl(getDeviceId('Front Porch')) ?? '');
    expect(await response.text()).toBe('jpeg-bytes');
  });
});

it('gives no still URL for a camera whose integration is not loaded', async () => {
  const client = await connectWithEntity('camera.a', 'unavailable', {
    restored: true,
    entity_picture: '/api/camera_proxy/camera.a?token=old',
  });

  expect(client.homeHub.getStillUrl(client.getDeviceId('Subject'))).toBeNull();
});
