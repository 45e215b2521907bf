import type { BlurRadiusConverter } from '../board/blurRadius';
import type { LocaleSettings } from '../board/locale';
import type { FirebaseClient } from '../firebase/firebaseClient';
import type { HomeServices } from '../home/homeServices';

/** The part of AsyncStorage that Mantel uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The services that the entry points of both apps construct. */
export interface CommonServices {
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  deviceName: string;
  createId(): string;
  getLocaleSettings(): LocaleSettings;
  /** Calls `listener` with the current state of the network interface, and on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
  convertBlurRadius: BlurRadiusConverter;
  createHomeServices(uid: string): HomeServices;
}
