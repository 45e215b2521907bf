import type { Connection } from 'home-assistant-js-websocket';
import { createStore } from 'zustand/vanilla';
import type { HomeConnectionState } from '../homeHub';
import { HubError } from '../hubAuthenticator';
import {
  markUnreachable,
  type HubConnection,
  type HubConnectionData,
  type HubToken,
} from '../hubDriver';
import { trackEntities, type EntityTracker } from './entityTracker';
import { fetchHubWeather } from './forecastRequests';
import { fetchAccessToken, probeHub } from './httpApi';
import { applyHubTimeout, openSocket } from './socket';

/** With the 10 s timeout of a ping, a dead link is detected within 30 s. */
const PING_INTERVAL_MS = 20_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;
/** The hub scales a still only when it is given both dimensions. */
const STILL_SIZE_QUERY = 'width=960&height=540';

function getFailureState(error: unknown): HomeConnectionState {
  const code = error instanceof HubError ? error.code : null;
  if (code === 'invalidCredentials') return 'signedOut';
  return code === 'banned' ? 'banned' : 'unreachable';
}

export function openConnection(homeId: string, token: HubToken): HubConnection {
  const store = createStore<HubConnectionData>(() => ({
    connectionState: 'connecting',
    devices: [],
    isListingComplete: false,
    accessoryStates: new Map(),
  }));
  let socket: Connection | null = null;
  let tracker: EntityTracker | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let stillCount = 0;
  let isClosed = false;

  function closeSocket(): void {
    clearTimeout(timer);
    socket?.close();
    socket = null;
    tracker = null;
  }

  function handleFailure(error?: unknown): void {
    closeSocket();
    if (isClosed) return;
    const connectionState = getFailureState(error);
    if (connectionState !== 'signedOut') {
      timer = setTimeout(() => connectToHub().catch(handleFailure), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    if (connectionState !== store.getState().connectionState) {
      const accessoryStates = markUnreachable(store.getState().accessoryStates);
      store.setState({ connectionState, accessoryStates });
    }
  }

  function schedulePing(pingedSocket: Connection): void {
    timer = setTimeout(async () => {
      try {
        await applyHubTimeout(pingedSocket.ping());
        // Only an administrator may subscribe to the event that ends the hub's start.
        if (!store.getState().isListingComplete) await tracker?.reloadRegistry();
        if (socket === pingedSocket) schedulePing(pingedSocket);
      } catch (error) {
        if (socket === pingedSocket) handleFailure(error);
      }
    }, PING_INTERVAL_MS);
  }

  async function connectToHub(): Promise<void> {
    // The probe tells a ban from a rejected token, and keeps the token from other servers.
    await probeHub(token.url);
    if (isClosed) return;
    const newSocket = await openSocket(token.url, await fetchAccessToken(token));
    socket = newSocket;
    if (!isClosed) tracker = await trackEntities(homeId, newSocket, store);
    if (isClosed || !newSocket.connected) return handleFailure();

    newSocket.addEventListener('disconnected', () => handleFailure());
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    schedulePing(newSocket);
    store.setState({ connectionState: 'connected' });
  }

  connectToHub().catch(handleFailure);

  return {
    store,

    getStillUrl(cameraId) {
      // A request for a removed camera gives 401, which counts towards an IP ban.
      const { entity_picture, restored } = tracker?.findEntity(cameraId)?.attributes ?? {};
      if (restored || !entity_picture?.startsWith('/api/camera_proxy/')) return null;
      stillCount += 1;
      return `${token.url}${entity_picture}&${STILL_SIZE_QUERY}&sequence=${stillCount}`;
    },

    async getLiveUrl(cameraId) {
      const entity = tracker?.findEntity(cameraId);
      if (!socket || !entity) throw new Error(`cameraId ${cameraId} is not available`);
      const { url } = await applyHubTimeout(
        socket.sendMessagePromise<{ url: string }>({
          type: 'camera/stream',
          entity_id: entity.entity_id,
        }),
      );
      return { url: token.url + url, contentType: 'hls' };
    },

    async fetchWeather() {
      if (!socket || !tracker) throw new Error(`The hub of homeId ${homeId} is not connected`);
      return fetchHubWeather(socket, tracker.entities);
    },

    closeConnection() {
      isClosed = true;
      closeSocket();
    },
  };
}
