import isEqual from 'lodash.isequal';
import { createStore } from 'zustand/vanilla';
import { updateStore } from '@mantel/common/account/updateStore';
import { createDeviceId, type AccessoryState } from '@mantel/common/board/devices';
import {
  markUnreachable,
  type HubConnection,
  type HubConnectionData,
} from '@mantel/common/home/hubDriver';
import { waitIndefinitely } from '../waitUntil';
import { BROKEN_STILL_URL, createStillUrl } from './cameraStills';
import { createSampleWeather } from './fakeWeather';
import type { FakeDevice, FakeHome } from './sampleHomes';

export type FakeHub = ReturnType<typeof createFakeHub>;

/** One home's hub, in memory, with controls that change its devices. */
export function createFakeHub(home: FakeHome, liveVideoUrl: string) {
  const hubStore = createStore(() => ({
    isOnline: true,
    liveVideo: 'working',
    stills: 'working',
    devices: home.devices,
  }));

  function updateDevice(
    name: string,
    getUpdate: (device: FakeDevice) => Partial<FakeDevice>,
  ): void {
    hubStore.setState(({ devices }) => ({
      devices: devices.map((device) =>
        device.name === name ? { ...device, ...getUpdate(device) } : device,
      ),
    }));
  }

  function openConnection(homeId: string): HubConnection {
    const store = createStore<HubConnectionData>(() => ({
      connectionState: 'connecting',
      devices: [],
      isListingComplete: true,
      accessoryStates: new Map(),
    }));

    // A home that is added on the phone gets a new id, which its device ids carry.
    const listDevices = () =>
      hubStore.getState().devices.map((device) => ({
        ...device,
        id: createDeviceId(homeId, device.id.slice(home.id.length + 1)),
      }));

    function pushUpdate(): void {
      const { isOnline } = hubStore.getState();
      const previousStates = store.getState().accessoryStates;
      if (!isOnline) {
        return store.setState({
          connectionState: 'unreachable',
          accessoryStates: markUnreachable(previousStates),
        });
      }
      const accessoryStates = new Map<string, AccessoryState>();
      for (const { id, kind, state: values } of listDevices()) {
        if (kind === 'camera') continue;
        const state = { id, kind, reachable: true, changedAtMs: 0, ...values };
        const previous = previousStates.get(id);
        accessoryStates.set(id, previous && isEqual(previous, state) ? previous : state);
      }
      const devices = listDevices().map(({ state: _state, ...device }) => device);
      updateStore(store, {
        connectionState: 'connected',
        coordinates: home.coordinates,
        devices,
        accessoryStates,
      });
    }

    const unsubscribeFromHub = hubStore.subscribe(pushUpdate);
    void Promise.resolve().then(pushUpdate);

    return {
      store,
      closeConnection: unsubscribeFromHub,
      fetchWeather: async () =>
        createSampleWeather(home.coordinates.latitude, home.coordinates.longitude, 'UTC'),
      getStillUrl(cameraId) {
        const cameras = listDevices().filter(({ kind }) => kind === 'camera');
        const index = cameras.findIndex(({ id }) => id === cameraId);
        const { isOnline, stills } = hubStore.getState();
        if (stills === 'throwing') {
          throw new Error(`The still of cameraId ${cameraId} is set to throw`);
        }
        if (!isOnline || index === -1) return null;
        const isBroken = stills === 'failing' || cameras[index]?.state.reachable === false;
        return isBroken ? BROKEN_STILL_URL : createStillUrl(index);
      },
      async getLiveUrl(cameraId) {
        const { isOnline, liveVideo } = hubStore.getState();
        if (liveVideo === 'stalled') await waitIndefinitely();
        if (!isOnline || liveVideo === 'failing') {
          throw new Error(`cameraId ${cameraId} has no stream`);
        }
        return { url: liveVideoUrl, contentType: 'progressive' };
      },
    };
  }

  return {
    home,
    openConnection,
    isOnline: () => hubStore.getState().isOnline,
    setOnline: (isOnline: boolean) => hubStore.setState({ isOnline }),
    setLiveVideo: (liveVideo: 'failing' | 'stalled') => hubStore.setState({ liveVideo }),
    setStills: (stills: 'failing' | 'throwing') => hubStore.setState({ stills }),
    setDeviceState: (name: string, state: FakeDevice['state']) =>
      updateDevice(name, (device) => ({
        state: { ...device.state, changedAtMs: Date.now(), ...state },
      })),
    renameDevice: (name: string, newName: string) => updateDevice(name, () => ({ name: newName })),
    removeDevice: (name: string) =>
      hubStore.setState(({ devices }) => ({
        devices: devices.filter((device) => device.name !== name),
      })),
  };
}
