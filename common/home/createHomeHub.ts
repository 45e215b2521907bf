import { createStore } from 'zustand/vanilla';
import { updateStore } from '../account/updateStore';
import { getHomeId, type AccessoryState } from '../board/devices';
import type { HomeConnections, HomeEntry } from './homeConnections';
import type { DeviceListing, HomeHub, HomeStatus } from './homeHub';
import type { HubDevice } from './hubDriver';

/** The inputs of the statuses and the listing; they change far less often than accessory states. */
interface HomeSummary {
  status: HomeStatus;
  devices: HubDevice[];
  isComplete: boolean;
}

function summarizeHome({ home, connection }: HomeEntry, isLoading: boolean): HomeSummary {
  const data = connection?.store.getState();
  const connectionState = data?.connectionState ?? (isLoading ? 'connecting' : 'signedOut');
  return {
    status: { home, connectionState, coordinates: data?.coordinates },
    devices: data?.devices ?? [],
    isComplete: connectionState === 'connected' && data?.isListingComplete === true,
  };
}

function buildListing(summaries: HomeSummary[]): DeviceListing {
  if (summaries.every(({ status }) => status.connectionState === 'signedOut')) {
    return { hub: false };
  }
  return {
    hub: true,
    devices: summaries.flatMap(({ status: { home }, devices }) =>
      devices.map((device) => ({ ...device, homeId: home.id, homeName: home.name })),
    ),
    completeHomeIds: summaries
      .filter(({ isComplete }) => isComplete)
      .map(({ status }) => status.home.id),
  };
}

/** Presents the connections to all homes as one hub. */
export function createHomeHub(connections: HomeConnections): HomeHub {
  const summaryStore = createStore(() => ({ summaries: [] as HomeSummary[] }));
  const homeStore = createStore(() => ({
    statuses: [] as HomeStatus[],
    listing: buildListing([]),
  }));
  const stateStore = createStore(() => ({ states: new Map<string, AccessoryState>() }));

  summaryStore.subscribe(({ summaries }) =>
    updateStore(homeStore, {
      statuses: summaries.map(({ status }) => status),
      listing: buildListing(summaries),
    }),
  );

  connections.addListener(() => {
    const entries = connections.listEntries();
    const states = entries.flatMap(({ connection }) => [
      ...(connection?.store.getState().accessoryStates ?? []),
    ]);
    stateStore.setState({ states: new Map(states) });
    updateStore(summaryStore, {
      summaries: entries.map((entry) => summarizeHome(entry, connections.isLoading())),
    });
  });

  return {
    setHomes: connections.setHomes,
    getHomeStatuses: () => homeStore.getState().statuses,
    listDevices: () => homeStore.getState().listing,
    subscribeToHomes: homeStore.subscribe,
    getAccessoryStates: () => stateStore.getState().states,
    subscribeToAccessoryStates: stateStore.subscribe,
    getStillUrl: (cameraId) =>
      connections.getConnection(getHomeId(cameraId))?.getStillUrl(cameraId) ?? null,
    async getLiveUrl(cameraId) {
      const connection = connections.getConnection(getHomeId(cameraId));
      if (!connection) throw new Error(`The home of cameraId ${cameraId} has no connection`);
      return connection.getLiveUrl(cameraId);
    },
  };
}
