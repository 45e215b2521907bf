import type { Persistence } from 'firebase/auth';

/** Keeps the session in `entries`, as getReactNativePersistence, which Node's build lacks, would. */
export function createAuthPersistence(entries: Map<string, string>): Persistence {
  return class {
    static type = 'LOCAL' as const;
    type = 'LOCAL' as const;
    _isAvailable = async () => true;
    _set = async (key: string, value: unknown) => void entries.set(key, JSON.stringify(value));
    _get = async (key: string) => JSON.parse(entries.get(key) ?? 'null');
    _remove = async (key: string) => void entries.delete(key);
    _addListener = () => undefined;
    _removeListener = () => undefined;
  };
}
