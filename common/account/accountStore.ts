import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToAccount, type Account } from '../firebase/authService';
import { terminateDatabase, type Database } from '../firebase/database';
import type { HomeServices } from '../home/homeServices';
import type { CommonServices } from '../services/commonServices';
import { createAccountStorage, eraseOtherAccounts } from './accountStorage';
import { loadPersistedStore, type ValueStorage } from './storedValues';

/** The only entries that are not under an account's keys. */
const DEVICE_SCHEMAS = {
  installationId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullable()
    .catch(null),
  lastAccount: z
    .object({ uid: z.string().regex(/^[\w-]+$/), email: z.string() })
    .nullable()
    .catch(null),
};

/** Everything that belongs to one sign-in and is discarded at sign-out. */
export interface AccountScope {
  account: Account;
  /** Identifies this installation of the app, and survives sign-out. */
  installationId: string;
  database: Database;
  storage: ValueStorage;
  home: HomeServices;
  /** Aborted when the scope closes: timers and listeners stop on it. */
  signal: AbortSignal;
}

export interface AccountState<Session> {
  isRestoring: boolean;
  session: Session | null;
}

export interface AccountStore<Session> extends StoreApi<AccountState<Session>> {
  /** Stops all activity and keeps the stored data, as the end of the process does. */
  closeStore(): Promise<void>;
}

/** Opens a session for the signed-in account, and erases it when that account signs out. */
export function createAccountStore<Session extends AccountScope>(
  services: CommonServices,
  createSession: (scope: AccountScope) => Promise<Session>,
): AccountStore<Session> {
  const store = createStore<AccountState<Session>>(() => ({ isRestoring: true, session: null }));
  const deviceStorePromise = loadPersistedStore(services.storage, DEVICE_SCHEMAS);
  let sessionController = new AbortController();

  function openSession(account: Account, installationId: string): Promise<Session> {
    sessionController = new AbortController();
    const { signal } = sessionController;
    return createSession({
      account,
      installationId,
      database: { ...services.firebase.createFirestore(), uid: account.uid },
      storage: createAccountStorage(services.storage, account.uid, signal),
      home: services.createHomeServices(account.uid),
      signal,
    });
  }

  async function closeSession({ home, database }: Session): Promise<void> {
    sessionController.abort();
    home.closeConnections();
    await terminateDatabase(database);
  }

  async function switchAccount(account: Account | null): Promise<void> {
    const previousSession = store.getState().session;
    if (account && account.uid === previousSession?.account.uid) return;

    const deviceStore = await deviceStorePromise;
    const installationId = deviceStore.getState().installationId ?? services.createId();
    deviceStore.setState({ installationId, lastAccount: account });
    if (previousSession) {
      store.setState({ session: null });
      await closeSession(previousSession);
      await previousSession.home.eraseTokens();
    }
    await eraseOtherAccounts(services.storage, account?.uid);
    const session = account && (await openSession(account, installationId));
    store.setState({ isRestoring: false, session });
  }

  // Auth can take a minute to restore a session offline, so the last account opens without it.
  let lastSwitch = deviceStorePromise.then(async (deviceStore) => {
    const { lastAccount } = deviceStore.getState();
    if (lastAccount) await switchAccount(lastAccount);
  });
  const unsubscribeFromAccount = subscribeToAccount(services.firebase, (account) => {
    lastSwitch = lastSwitch.finally(() => switchAccount(account));
  });

  return {
    ...store,
    async closeStore() {
      unsubscribeFromAccount();
      await lastSwitch;
      const { session } = store.getState();
      if (session) await closeSession(session);
    },
  };
}

/** Resolves with the session, or null when signed out, once the store has been restored. */
export function waitForSession<Session>(store: AccountStore<Session>): Promise<Session | null> {
  return new Promise((resolve) => {
    function resolveIfRestored({ isRestoring, session }: AccountState<Session>): void {
      if (isRestoring) return;
      unsubscribeFromStore();
      resolve(session);
    }
    const unsubscribeFromStore = store.subscribe(resolveIfRestored);
    resolveIfRestored(store.getState());
  });
}
