import type { KeyValueStorage } from '../services/commonServices';
import type { ValueStorage } from './storedValues';

const ACCOUNT_KEY_PREFIX = 'account/';

function getKeyPrefix(uid: string): string {
  return `${ACCOUNT_KEY_PREFIX}${uid}/`;
}

/** Returns storage under the keys of `uid`. It ignores writes once `signal` is aborted. */
export function createAccountStorage(
  storage: KeyValueStorage,
  uid: string,
  signal: AbortSignal,
): ValueStorage {
  const prefix = getKeyPrefix(uid);
  return {
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!signal.aborted) await storage.setItem(prefix + key, value);
    },
  };
}

/** Erases the entries of every account except `currentUid`. */
export async function eraseOtherAccounts(storage: KeyValueStorage, currentUid = ''): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(
        (key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !key.startsWith(getKeyPrefix(currentUid)),
      )
      .map((key) => storage.removeItem(key)),
  );
}
