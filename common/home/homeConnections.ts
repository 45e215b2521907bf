import { z } from 'zod/v3';
import { readStoredValue, type ValueStorage } from '../account/storedValues';
import type { Home } from '../board/config';
import type { HubConnection, HubDriver, HubToken } from './hubDriver';

const tokensSchema = z.record(z.object({ url: z.string(), token: z.string() })).catch({});

export interface HomeEntry {
  home: Home;
  /** Absent when this device has no token for the home's URL. */
  connection?: HubConnection;
}

export type HomeConnections = ReturnType<typeof createHomeConnections>;

/** Stores the hub tokens of account `uid`, and keeps a connection for each home that has one. */
export function createHomeConnections(uid: string, secureStorage: ValueStorage, driver: HubDriver) {
  const storageKey = `hubTokens.${uid}`;
  const tokens = new Map<string, HubToken>();
  const connections = new Map<string, HubConnection>();
  const listeners = new Set<() => void>();
  let homes: Home[] | null = null;
  let status: 'loading' | 'open' | 'closed' = 'loading';

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  function saveTokens(): Promise<void> {
    return tokens.size > 0
      ? secureStorage.setItem(storageKey, JSON.stringify(Object.fromEntries(tokens)))
      : secureStorage.removeItem(storageKey);
  }

  function deleteToken(homeId: string): Promise<void> {
    connections.get(homeId)?.closeConnection();
    connections.delete(homeId);
    tokens.delete(homeId);
    return saveTokens();
  }

  async function revokeToken(homeId: string): Promise<void> {
    const token = tokens.get(homeId);
    if (!token) return;
    // A hub that cannot be reached lets the token expire, 90 days after its last use.
    driver.revokeToken(token).catch(() => undefined);
    await deleteToken(homeId);
  }

  function openConnection(homeId: string, token: HubToken): void {
    const connection = driver.openConnection(homeId, token);
    connections.set(homeId, connection);
    connection.store.subscribe(({ connectionState }) => {
      // Sending a rejected token again counts towards the hub's IP ban.
      if (connectionState === 'signedOut') void deleteToken(homeId);
      notifyListeners();
    });
  }

  function reconcileHomes(): void {
    if (status !== 'open' || !homes) return;
    for (const [homeId, token] of tokens) {
      if (!homes.some(({ id, url }) => id === homeId && url === token.url)) {
        void revokeToken(homeId);
      } else if (!connections.has(homeId)) openConnection(homeId, token);
    }
    notifyListeners();
  }

  const loadPromise = readStoredValue(secureStorage, storageKey, tokensSchema).then((stored) => {
    Object.entries(stored).forEach(([homeId, token]) => tokens.set(homeId, token));
    if (status === 'loading') status = 'open';
    reconcileHomes();
  });

  return {
    isLoading: () => status === 'loading',
    listEntries: (): HomeEntry[] =>
      (homes ?? []).map((home) => ({ home, connection: connections.get(home.id) })),
    getConnection: (homeId: string) => connections.get(homeId),
    addListener: (listener: () => void) => void listeners.add(listener),

    setHomes(newHomes: Home[]): void {
      homes = newHomes;
      if (status === 'loading') notifyListeners();
      reconcileHomes();
    },

    async addToken(homeId: string, token: HubToken): Promise<void> {
      await loadPromise;
      await revokeToken(homeId);
      if (status === 'closed') return driver.revokeToken(token);
      tokens.set(homeId, token);
      openConnection(homeId, token);
      notifyListeners();
      await saveTokens();
    },

    closeConnections(): void {
      status = 'closed';
      connections.forEach((connection) => connection.closeConnection());
      connections.clear();
    },

    async eraseTokens(): Promise<void> {
      await loadPromise;
      for (const homeId of tokens.keys()) await revokeToken(homeId);
    },
  };
}
