import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import {
  waitForSession,
  type AccountScope,
  type AccountStore,
} from '@mantel/common/account/accountStore';
import { convertAppleBlurRadius } from '@mantel/common/board/blurRadius';
import type { LocaleSettings } from '@mantel/common/board/locale';
import { signOut } from '@mantel/common/firebase/authService';
import type { CommonServices } from '@mantel/common/services/commonServices';
import { createEmulatorClient, type EmulatorOptions } from '@mantel/dev-common/emulatorClient';
import { createFakeEnvironment } from '@mantel/dev-common/fakeEnvironment';
import type { Household } from '@mantel/dev-common/household';
import { createMemoryStorage } from '@mantel/dev-common/memoryStorage';
import { AUTH_PORT, FIRESTORE_PORT } from '@mantel/dev-common/ports';
import { createRandomId } from '@mantel/dev-common/randomId';
import { signInAs } from '@mantel/dev-common/signInSteps';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { createAuthPersistence } from './authPersistence';
import { registerCleanup } from './cleanup';
import { startFaultProxy, type NetworkMode } from './faultProxy';

// The SDKs log every connection fault, and these tests cause many.
setLogLevel('silent');
setLiteLogLevel('silent');

export interface DeviceOptions {
  services?: Partial<CommonServices>;
  emulator?: EmulatorOptions;
}

/** Starts an app without its screens, with its own storage and its own route to the emulators. */
export async function startDevice<Session extends AccountScope>(
  household: Household,
  createAccountStore: (services: CommonServices) => AccountStore<Session>,
  options: DeviceOptions = {},
) {
  const storageEntries = new Map<string, string>();
  const secureEntries = new Map<string, string>();
  const authProxy = await startFaultProxy(AUTH_PORT);
  const firestoreProxy = await startFaultProxy(FIRESTORE_PORT);
  const environment = createFakeEnvironment(
    household,
    createMemoryStorage(secureEntries),
    'live.mp4',
  );
  const locale: LocaleSettings = {
    languageTag: 'en-US',
    timeZone: household.timeZone,
    clockFormat: '12h',
    temperatureUnit: 'fahrenheit',
  };
  const appName = createRandomId();

  function createApp() {
    const services: CommonServices = {
      ...environment.services,
      firebase: createEmulatorClient({
        appName,
        persistence: createAuthPersistence(storageEntries),
        authPort: authProxy.port,
        firestorePort: firestoreProxy.port,
        ...options.emulator,
      }),
      storage: createMemoryStorage(storageEntries),
      deviceName: 'Test device',
      createId: createRandomId,
      getLocaleSettings: () => locale,
      convertBlurRadius: convertAppleBlurRadius,
      ...options.services,
    };
    return { ...services, accountStore: createAccountStore(services) };
  }

  const device = {
    ...environment,
    services: createApp(),
    storageEntries,
    secureEntries,
    locale,
    firestoreByteCounts: firestoreProxy.byteCounts,

    getSession(): Session {
      const { session } = device.services.accountStore.getState();
      if (!session) throw new Error('The test device is not signed in');
      return session;
    },
    signIn: (email: string) => signInAs(device.services, email),
    async signOut(): Promise<void> {
      await signOut(device.services.firebase);
      await waitUntil(() => ![...storageEntries.keys()].some((key) => key.startsWith('account/')));
    },
    async killApp(): Promise<void> {
      await device.services.accountStore.closeStore();
      await deleteApp(device.services.firebase.auth.app);
    },
    async launchApp(): Promise<void> {
      device.services = createApp();
      await waitForSession(device.services.accountStore);
    },
    /** Changes the route to the emulators without a connectivity event. */
    setNetworkMode(mode: NetworkMode): void {
      [authProxy, firestoreProxy].forEach((proxy) => proxy.setMode(mode));
    },
  };

  registerCleanup(async () => {
    // Stopping the proxies ends any black-holed request, which would delay the kill.
    const killPromise = device.killApp();
    [authProxy, firestoreProxy].forEach((proxy) => proxy.stopProxy());
    await killPromise;
  });
  return device;
}
