import type { WebSocket } from 'ws';
import type { Entity, HubState } from './hubState';

const VERSION = '2026.9.2';

const AREAS = [
  { area_id: 'hallway', name: 'Hallway' },
  { area_id: 'living_room', name: 'Living Room' },
];
const DEVICES = [
  { id: 'lamp', area_id: 'living_room', parent_device_id: null },
  { id: 'lamp-socket', area_id: null, parent_device_id: 'lamp' },
];
const REGISTRY_DEFAULTS = {
  platform: 'demo',
  area_id: null,
  device_id: null,
  disabled_by: null,
  hidden_by: null,
  entity_category: null,
};
const CONFIG = {
  location_name: 'Maple Street',
  latitude: 45.54,
  longitude: -122.65,
  time_zone: 'America/Los_Angeles',
  unit_system: { temperature: '°C' },
};

interface Command {
  id: number;
  type: string;
  access_token?: string;
  event_type?: string;
  forecast_type?: string;
}

export function compressEntity({ state, attributes, changedAtMs = 1_000 }: Entity) {
  return { s: state, a: attributes, c: 'context-id', lc: changedAtMs / 1000 };
}

function getResult(hub: HubState, type: string): unknown {
  if (type === 'get_config') return { ...CONFIG, state: hub.runState };
  if (type === 'config/area_registry/list') return AREAS;
  if (type === 'config/device_registry/list') return DEVICES;
  if (type === 'camera/stream') return { url: '/api/hls/stream-token/master_playlist.m3u8' };
  if (type !== 'config/entity_registry/list') return null;
  return [...hub.entities].flatMap(([entity_id, { registry }]) =>
    registry ? { ...REGISTRY_DEFAULTS, ...registry, entity_id } : [],
  );
}

export type SocketSession = ReturnType<typeof createSocketSession>;

/** Serves the hub's WebSocket API on `socket`, with the shapes of Home Assistant 2026.9. */
export function createSocketSession(hub: HubState, socket: WebSocket) {
  const subscriptionIds = new Map<string, number>();
  const sendMessage = (message: object) => socket.send(JSON.stringify(message));
  let refreshToken: string | undefined;

  /** Sends the events in one frame, each to the subscription of its topic. */
  function sendEvents(...events: [topic: string, event: object][]): void {
    sendMessage(
      events
        .filter(([topic]) => subscriptionIds.has(topic))
        .map(([topic, event]) => ({ id: subscriptionIds.get(topic), type: 'event', event })),
    );
  }

  function authenticateClient({ access_token = '' }: Command): void {
    refreshToken = hub.accessTokens.get(access_token);
    if (refreshToken) return sendMessage({ type: 'auth_ok', ha_version: VERSION });
    hub.failedLoginCount += 1;
    sendMessage({ type: 'auth_invalid', message: 'Invalid access token or password' });
    socket.close(1000);
  }

  function handleCommand({ id, type, event_type, forecast_type }: Command): void {
    hub.commandTypes.add(type);
    if (type === 'ping') return sendMessage({ id, type: 'pong' });
    subscriptionIds.set(event_type ?? type, id);
    sendMessage({ id, type: 'result', success: true, result: getResult(hub, type) });
    if (forecast_type) {
      sendEvents([type, { type: forecast_type, forecast: hub.forecasts[forecast_type] }]);
    }
    if (type === 'subscribe_entities') {
      const entities = [...hub.entities].map(([entityId, entity]) => [
        entityId,
        compressEntity(entity),
      ]);
      sendEvents([type, { a: Object.fromEntries(entities) }]);
    }
  }

  socket.on('message', (data) =>
    (refreshToken ? handleCommand : authenticateClient)(JSON.parse(String(data))),
  );
  sendMessage({ type: 'auth_required', ha_version: VERSION });
  return { socket, sendEvents, getRefreshToken: () => refreshToken };
}
