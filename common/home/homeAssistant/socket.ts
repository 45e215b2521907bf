import {
  createConnection,
  createLongLivedTokenAuth,
  ERR_INVALID_AUTH,
  type Connection,
} from 'home-assistant-js-websocket';
import pTimeout from 'p-timeout';
import { HubError } from '../hubAuthenticator';
import { HUB_TIMEOUT_MS } from './httpApi';

/** The client library puts no timeout on authentication or on commands. */
export function applyHubTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return pTimeout(request, { milliseconds: HUB_TIMEOUT_MS });
}

/** Opens an authenticated WebSocket that stays closed once it is lost. */
export async function openSocket(url: string, accessToken: string): Promise<Connection> {
  const socketPromise = createConnection({ auth: createLongLivedTokenAuth(url, accessToken) });
  try {
    const socket = await applyHubTimeout(socketPromise);
    // The library would reconnect with an expired `accessToken`, which counts towards an IP ban.
    socket.addEventListener('disconnected', () => socket.close());
    return socket;
  } catch (error) {
    socketPromise.then((lateSocket) => lateSocket.close()).catch(() => undefined);
    const code = error === ERR_INVALID_AUTH ? 'invalidCredentials' : 'timeout';
    throw new HubError(code, `The WebSocket to ${url} failed: ${String(error)}`);
  }
}
