import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/commonServices';

export type ValueStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** `schema` must have a `catch` value, which is returned for a missing or corrupt entry. */
export async function readStoredValue<Schema extends z.ZodTypeAny>(
  storage: ValueStorage,
  key: string,
  schema: Schema,
): Promise<z.infer<Schema>> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return schema.parse(undefined);
  }
}

/**
 * Returns a store with one field for each of `schemas`. Each field has its own storage key, so a
 * small change does not rewrite a photo. Changed fields are written in the order of `schemas`.
 */
export async function loadPersistedStore<Schemas extends Record<string, z.ZodTypeAny>>(
  storage: ValueStorage,
  schemas: Schemas,
): Promise<StoreApi<{ [Key in keyof Schemas]: z.infer<Schemas[Key]> }>> {
  const entries = await Promise.all(
    Object.entries(schemas).map(async ([key, schema]) => [
      key,
      await readStoredValue(storage, key, schema),
    ]),
  );
  const store = createStore(() => Object.fromEntries(entries));
  store.subscribe((state, previousState) => {
    for (const key of Object.keys(schemas)) {
      if (state[key] !== previousState[key]) void storage.setItem(key, JSON.stringify(state[key]));
    }
  });
  return store;
}
