import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export type NetworkMode =
  | 'online'
  /** Resets every connection. */
  | 'refused'
  /** Accepts connections and discards their data. */
  | 'blackHole'
  /** Serves new connections, while the existing ones stay silent. */
  | 'halfOpen';

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** Starts a TCP proxy on loopback, in front of `targetPort` on loopback. */
export async function startFaultProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let silentSockets = new Set<Socket>();
  let mode: NetworkMode = 'online';
  const byteCounts = { sent: 0, received: 0 };

  function forwardData(
    source: Socket,
    destination: Socket,
    direction: keyof typeof byteCounts,
  ): void {
    sockets.add(source);
    source.on('data', (data) => {
      if (mode === 'blackHole' || silentSockets.has(source)) return;
      byteCounts[direction] += data.length;
      destination.write(data);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function destroySockets(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refused') return void client.resetAndDestroy();
    const upstream = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    forwardData(client, upstream, 'sent');
    forwardData(upstream, client, 'received');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    byteCounts,
    setMode(newMode: NetworkMode): void {
      // A connection that has lost data cannot resume.
      if (newMode === 'halfOpen') silentSockets = new Set(sockets);
      else if (newMode === 'refused' || mode === 'blackHole') destroySockets();
      mode = newMode;
    },
    stopProxy(): void {
      server.close();
      destroySockets();
    },
  };
}
