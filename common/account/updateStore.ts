import isEqual from 'lodash.isequal';
import type { StoreApi } from 'zustand/vanilla';

/** Sets the fields of `update` whose content differs, so that equal data causes no render or write. */
export function updateStore<State extends object>(
  store: StoreApi<State>,
  update: Partial<State>,
): void {
  const changes: Partial<State> = {};
  for (const key in update) {
    if (!isEqual(update[key], store.getState()[key])) changes[key] = update[key];
  }
  if (Object.keys(changes).length > 0) store.setState(changes);
}
