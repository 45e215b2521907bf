import isEqual from 'lodash.isequal';
import type { StoreApi } from 'zustand/vanilla';
import type { BoardConfig } from '../board/config';
import type { HomeHub } from './homeHub';

interface ConfigHolder {
  config: BoardConfig | null;
}

/** Keeps `homeHub` connected to the homes in the config of `store`. */
export function bindHomes(
  homeHub: HomeHub,
  store: Pick<StoreApi<ConfigHolder>, 'getState' | 'subscribe'>,
): void {
  function applyHomes({ config }: ConfigHolder, previous?: ConfigHolder): void {
    // An unknown config must not read as "no homes", which would revoke every token.
    if (config && !isEqual(config.homes, previous?.config?.homes)) homeHub.setHomes(config.homes);
  }
  applyHomes(store.getState());
  store.subscribe(applyHomes);
}
