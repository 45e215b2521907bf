import { createFirebaseClient } from '../firebase/firebaseClient';
import { getFirebaseOptions } from '../firebase/firebaseOptions';
import { homeAssistantDriver } from '../home/homeAssistant/homeAssistantDriver';
import { createHomeServices } from '../home/homeServices';
import type { CommonServices } from './commonServices';
import { createDeviceServices } from './deviceServices';
import { secureStorage } from './secureStorage';

/** Returns the services that both release entry points use. */
export function createReleaseServices(defaultDeviceName: string): CommonServices {
  const deviceServices = createDeviceServices(defaultDeviceName);
  return {
    ...deviceServices,
    firebase: createFirebaseClient(getFirebaseOptions(), deviceServices.storage),
    createHomeServices: (uid) => createHomeServices(uid, secureStorage, homeAssistantDriver),
  };
}
