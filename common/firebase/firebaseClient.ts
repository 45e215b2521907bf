import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';

export interface FirestoreInstances {
  /** Listens, and queues writes while offline. */
  firestore: Firestore;
  /** Sends one request for each call and has no cache. */
  liteFirestore: LiteFirestore;
}

export interface FirebaseClient {
  auth: Auth;
  /** Called for each sign-in, after `terminateDatabase` has ended the previous one. */
  createFirestore(): FirestoreInstances;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  storage: ReactNativeAsyncStorage,
): FirebaseClient {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(storage) }),
    createFirestore: () => ({ firestore: getFirestore(app), liteFirestore: getLiteFirestore(app) }),
  };
}
