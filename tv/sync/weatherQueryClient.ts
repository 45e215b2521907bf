import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { AccountScope } from '@mantel/common/account/accountStore';
import type { CommonServices } from '@mantel/common/services/commonServices';

/** Returns a query client for the forecast alone, with its cache restored from storage. */
export async function createWeatherQueryClient(
  services: CommonServices,
  { storage, signal }: AccountScope,
): Promise<QueryClient> {
  const queryClient = new QueryClient({
    // A hub on the local network can answer while the internet is down.
    defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
  });
  const [stopPersisting, restorePromise] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'weatherQueries' }),
    maxAge: Infinity,
    // By default, a query whose last refetch failed would be removed from storage.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  const unsubscribeFromConnectivity = services.subscribeToConnectivity((isConnected) => {
    if (isConnected) void queryClient.refetchQueries({ type: 'active', stale: true });
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromConnectivity();
    stopPersisting();
    queryClient.clear();
  });

  // The persister removes a cache that it cannot read.
  await restorePromise.catch(() => undefined);
  return queryClient;
}
