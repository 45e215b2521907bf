import {
  getEntityStatesStore,
  type Connection,
  type EntityStatesChange,
  type HassEntityState,
} from 'home-assistant-js-websocket';
import type { StoreApi } from 'zustand/vanilla';
import { updateStore } from '../../account/updateStore';
import type { AccessoryState } from '../../board/devices';
import type { HubConnectionData, HubDevice } from '../hubDriver';
import { mapAccessoryState } from './entityMapping';
import { fetchRegistry, mapDevices, REGISTRY_EVENT_TYPES, type Registry } from './registry';
import { applyHubTimeout } from './socket';

export type EntityTracker = Awaited<ReturnType<typeof trackEntities>>;

function affectsListing(previous?: HassEntityState, current?: HassEntityState): boolean {
  return (
    !previous ||
    !current ||
    previous.attributes.friendly_name !== current.attributes.friendly_name ||
    previous.attributes.device_class !== current.attributes.device_class
  );
}

/** Keeps the devices and accessory states in `store` current for the lifetime of `socket`. */
export async function trackEntities(
  homeId: string,
  socket: Connection,
  store: StoreApi<HubConnectionData>,
) {
  const entityStore = getEntityStatesStore(socket);
  const entities = entityStore.states;
  let registry: Registry | null = null;
  let devicesByEntityId = new Map<string, HubDevice>();
  let reloadPromise: Promise<void> | null = null;
  let isRegistryStale = false;

  function mapStates(entityIds: Iterable<string>, { config }: Registry): AccessoryState[] {
    const { accessoryStates } = store.getState();
    return [...entityIds].flatMap((entityId) => {
      const entity = entities.get(entityId);
      const { id, kind } = devicesByEntityId.get(entityId) ?? {};
      if (!entity || !id || !kind || kind === 'camera') return [];
      const unit = config.unit_system.temperature;
      return [mapAccessoryState({ id, kind }, entity, unit, accessoryStates.get(id))];
    });
  }

  function rebuildListing(currentRegistry: Registry): void {
    const { latitude, longitude, state } = currentRegistry.config;
    devicesByEntityId = mapDevices(homeId, entities.values(), currentRegistry);
    const states = mapStates(devicesByEntityId.keys(), currentRegistry);
    store.setState({ accessoryStates: new Map(states.map((item) => [item.id, item])) });
    updateStore(store, {
      coordinates: { latitude, longitude },
      devices: [...devicesByEntityId.values()],
      isListingComplete: state === 'RUNNING',
    });
  }

  function applyChange({ replace, changed }: EntityStatesChange): void {
    // A rename removes and adds the entity before the registry that links the two ids arrives.
    if (!registry || reloadPromise) return;
    if (
      replace ||
      [...changed].some(([id, previous]) => affectsListing(previous, entities.get(id)))
    ) {
      return rebuildListing(registry);
    }
    const { accessoryStates } = store.getState();
    const newEntries = mapStates(changed.keys(), registry)
      .filter((state) => state !== accessoryStates.get(state.id))
      .map((state) => [state.id, state] as const);
    if (newEntries.length > 0) {
      store.setState({ accessoryStates: new Map([...accessoryStates, ...newEntries]) });
    }
  }

  async function fetchUntilCurrent(): Promise<void> {
    do {
      isRegistryStale = false;
      registry = await fetchRegistry(socket);
    } while (isRegistryStale);
    reloadPromise = null;
    rebuildListing(registry);
  }

  function reloadRegistry(): Promise<void> {
    isRegistryStale = true;
    reloadPromise ??= fetchUntilCurrent();
    return reloadPromise;
  }

  function handleRegistryEvent(): void {
    reloadRegistry().catch(() => socket.reconnect(true));
  }

  const firstStatesPromise = new Promise<void>((resolve) => {
    entityStore.subscribe((_states, change) => {
      applyChange(change);
      resolve();
    });
  });
  await applyHubTimeout(
    Promise.all([
      firstStatesPromise,
      ...REGISTRY_EVENT_TYPES.map((type) => socket.subscribeEvents(handleRegistryEvent, type)),
    ]),
  );
  await reloadRegistry();

  return {
    entities,
    reloadRegistry,
    findEntity(deviceId: string): HassEntityState | undefined {
      const [entityId = ''] = [...devicesByEntityId].find(([, { id }]) => id === deviceId) ?? [];
      return entities.get(entityId);
    },
  };
}
