import { createStore } from 'zustand/vanilla';
import type { ValueStorage } from '@mantel/common/account/storedValues';
import { createHomeServices } from '@mantel/common/home/homeServices';
import type { CommonServices } from '@mantel/common/services/commonServices';
import { createFakeHub } from './home/fakeHub';
import { createFakeHubDriver } from './home/fakeHubDriver';
import { createFakeWeatherSource } from './home/fakeWeather';
import type { Household } from './household';

export type FakeEnvironment = ReturnType<typeof createFakeEnvironment>;

/** Returns the fakes around one device, and the services through which the app uses them. */
export function createFakeEnvironment(
  household: Household,
  secureStorage: ValueStorage,
  liveVideoUrl: string,
) {
  const mainHub = createFakeHub(household.homes[0], liveVideoUrl);
  const secondHub = createFakeHub(household.homes[1], liveVideoUrl);
  const weatherSource = createFakeWeatherSource(household.timeZone);
  const connectivity = createStore(() => ({ isConnected: true }));

  const services: Pick<CommonServices, 'createHomeServices' | 'subscribeToConnectivity'> = {
    createHomeServices: (uid) => ({
      ...createHomeServices(uid, secureStorage, createFakeHubDriver([mainHub, secondHub])),
      weatherSource,
    }),
    subscribeToConnectivity(listener) {
      listener(connectivity.getState().isConnected);
      return connectivity.subscribe(({ isConnected }) => listener(isConnected));
    },
  };

  return {
    services,
    mainHub,
    secondHub,
    weatherSource,
    calendar: household.calendar,
    setConnected: (isConnected: boolean) => connectivity.setState({ isConnected }),
  };
}
