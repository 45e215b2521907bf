import type { QueryClient } from '@tanstack/react-query';
import {
  createAccountStore,
  type AccountScope,
  type AccountStore,
} from '@mantel/common/account/accountStore';
import { bindHomes } from '@mantel/common/home/bindHomes';
import type { CommonServices } from '@mantel/common/services/commonServices';
import { startAcknowledger } from './acknowledger';
import { loadBoardStore, type BoardStore } from './receivedBoard';
import { startReceiver } from './receiver';
import { loadPreferences, type PreferencesStore } from './tvPreferences';
import { createWeatherQueryClient } from './weatherQueryClient';

export interface TvSession extends AccountScope {
  boardStore: BoardStore;
  preferences: PreferencesStore;
  queryClient: QueryClient;
}

export function createTvAccountStore(services: CommonServices): AccountStore<TvSession> {
  return createAccountStore(services, async (scope) => {
    const [boardStore, preferences, queryClient] = await Promise.all([
      loadBoardStore(scope.storage),
      loadPreferences(scope.storage),
      createWeatherQueryClient(services, scope),
    ]);
    bindHomes(scope.home.homeHub, boardStore);
    startReceiver(services, scope, boardStore);
    startAcknowledger(scope, boardStore, preferences, services.deviceName);
    return { ...scope, boardStore, preferences, queryClient };
  });
}
