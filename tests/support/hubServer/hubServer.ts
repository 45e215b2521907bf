import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { WebSocket, WebSocketServer } from 'ws';
import { registerCleanup } from '../cleanup';
import { LOOPBACK_HOST, startFaultProxy } from '../faultProxy';
import { createHttpRoutes } from './httpRoutes';
import { createHubState, type Entity } from './hubState';
import { compressEntity, createSocketSession, type SocketSession } from './socketSession';

// Node 20 has no WebSocket client of its own.
Object.assign(globalThis, { WebSocket });

export type HubServer = Awaited<ReturnType<typeof startHubServer>>;

/** Starts a small Home Assistant server on loopback, behind a fault proxy. */
export async function startHubServer(extraEntities: Record<string, Entity> = {}) {
  const state = createHubState();
  Object.entries(extraEntities).forEach(([entityId, entity]) =>
    state.entities.set(entityId, entity),
  );
  const sessions: SocketSession[] = [];
  const broadcastEvents: SocketSession['sendEvents'] = (...events) =>
    sessions.forEach((session) => session.sendEvents(...events));

  function revokeToken(refreshToken: string): void {
    state.refreshTokens.delete(refreshToken);
    sessions
      .filter((session) => session.getRefreshToken() === refreshToken)
      .forEach(({ socket }) => socket.close(1000));
  }

  function getEntity(entityId: string): Entity {
    const entity = state.entities.get(entityId);
    if (!entity) throw new Error(`The hub has no entityId ${entityId}`);
    return entity;
  }

  const handleRequest = createHttpRoutes(state, revokeToken);
  const server = createServer(async (request, response) => {
    const content = await text(request);
    const isJson = request.headers['content-type'] === 'application/json';
    const [status, body] = handleRequest(
      request.url ?? '',
      isJson ? JSON.parse(content) : Object.fromEntries(new URLSearchParams(content)),
    );
    response
      .writeHead(status, { Connection: 'close' })
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  new WebSocketServer({ server, path: '/api/websocket' }).on('connection', (socket) =>
    sessions.push(createSocketSession(state, socket)),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const proxy = await startFaultProxy((server.address() as AddressInfo).port);
  registerCleanup(() => {
    proxy.stopProxy();
    server.close();
  });

  return {
    state,
    url: `http://${LOOPBACK_HOST}:${proxy.port}`,
    setNetworkMode: proxy.setMode,
    revokeAllTokens: () => state.refreshTokens.forEach(revokeToken),

    updateEntity(entityId: string, newState: string, attributes = {}): void {
      const entity = getEntity(entityId);
      Object.assign(entity, {
        state: newState,
        attributes: { ...entity.attributes, ...attributes },
        changedAtMs: Date.now(),
      });
      broadcastEvents([
        'subscribe_entities',
        { c: { [entityId]: { '+': { ...compressEntity(entity), a: attributes } } } },
      ]);
    },

    changeEntityId(oldId: string, newId: string): void {
      const entity = getEntity(oldId);
      state.entities.set(newId, entity).delete(oldId);
      broadcastEvents(
        [
          'entity_registry_updated',
          {
            event_type: 'entity_registry_updated',
            data: { action: 'update', entity_id: newId, old_entity_id: oldId },
          },
        ],
        ['subscribe_entities', { r: [oldId] }],
        ['subscribe_entities', { a: { [newId]: compressEntity(entity) } }],
      );
    },

    removeEntity(entityId: string): void {
      state.entities.delete(entityId);
      broadcastEvents(['subscribe_entities', { r: [entityId] }]);
    },
  };
}
