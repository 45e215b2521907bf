import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { FirebaseClient } from '@mantel/common/firebase/firebaseClient';
import { AUTH_PORT, FIRESTORE_PORT } from './ports';
import { createRandomId } from './randomId';

export const PROJECT_ID = 'demo-mantel';
export const EMULATOR_HOST = '127.0.0.1';

export interface EmulatorOptions {
  /** Auth stores its session under this name. */
  appName?: string;
  persistence?: Persistence;
  authPort?: number;
  firestorePort?: number;
  /** Makes Firestore requests as this user, whoever is signed in. */
  mockUserToken?: { sub: string };
}

/** Returns the real Firebase SDK, connected to the local emulators. */
export function createEmulatorClient({
  appName = createRandomId(),
  persistence = inMemoryPersistence,
  authPort = AUTH_PORT,
  firestorePort = FIRESTORE_PORT,
  mockUserToken,
}: EmulatorOptions = {}): FirebaseClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${authPort}`, { disableWarnings: true });
  const liteFirestore = lite.getFirestore(app);
  lite.connectFirestoreEmulator(liteFirestore, EMULATOR_HOST, firestorePort, { mockUserToken });

  return {
    auth,
    createFirestore() {
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, EMULATOR_HOST, firestorePort, { mockUserToken });
      return { firestore, liteFirestore };
    },
  };
}
