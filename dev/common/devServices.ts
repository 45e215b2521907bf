import { Asset } from 'expo-asset';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import type { BlurGeometry } from '@mantel/common/board/blurRadius';
import { BOARD_WIDTH } from '@mantel/common/constants/boardMetrics';
import type { CommonServices } from '@mantel/common/services/commonServices';
import { createDeviceServices } from '@mantel/common/services/deviceServices';
import { secureStorage } from '@mantel/common/services/secureStorage';
import porchVideo from './assets/porch.mp4';
import { createFakeControls, registerDevControls } from './devControls';
import { createEmulatorClient } from './emulatorClient';
import { createFakeEnvironment } from './fakeEnvironment';
import { createHousehold, resizeHousehold, type Household } from './household';
import { createMemoryStorage } from './memoryStorage';
import type { Scenario } from './scenario';
import { seedAccount } from './seedAccount';
import { TEST_EMAIL } from './testLogins';

export const IS_BROWSER = Platform.OS === 'web';

const urlParameters = new URLSearchParams(IS_BROWSER ? location.search : '');

export function getScenario<AppScenario>(scenarios: Record<string, AppScenario>): AppScenario {
  const name = urlParameters.get('scenario') ?? 'default';
  const scenario = scenarios[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(scenarios).join(', ')}`,
    );
  }
  return scenario;
}

/** In the browser, expo-image's radius is the standard deviation in CSS pixels. */
function convertBrowserBlurRadius({ blurPx, viewWidth }: BlurGeometry): number {
  return (blurPx * viewWidth) / BOARD_WIDTH;
}

async function prepareAccount({ account }: Scenario, household: Household): Promise<string | null> {
  if (account === 'none') return null;
  if (account === 'shared') return urlParameters.get('email') ?? TEST_EMAIL;
  return (await seedAccount(account === 'empty' ? null : household)).email;
}

/** Returns the services for `scenario`, and the address of the account to sign in to, if any. */
export async function createDevServices(scenario: Scenario, deviceName: string) {
  const household = createHousehold();
  const size = urlParameters.get('size');
  if (size) resizeHousehold(household, JSON.parse(size));
  scenario.editHousehold?.(household);
  const email = await prepareAccount(scenario, household);

  const deviceServices = createDeviceServices(deviceName);
  const isPersistent = scenario.account === 'shared' || scenario.account === 'none';
  const storage = isPersistent ? deviceServices.storage : createMemoryStorage();
  const persistence = IS_BROWSER ? browserLocalPersistence : getReactNativePersistence(storage);
  const environment = createFakeEnvironment(
    household,
    IS_BROWSER ? storage : secureStorage,
    Asset.fromModule(porchVideo).uri,
  );
  scenario.editEnvironment?.(environment);
  registerDevControls(createFakeControls(environment));

  const services: CommonServices = {
    ...deviceServices,
    ...environment.services,
    storage,
    firebase: createEmulatorClient(
      isPersistent ? { appName: 'mantel', persistence } : scenario.faultyCloud,
    ),
    ...(isPersistent && { subscribeToConnectivity: deviceServices.subscribeToConnectivity }),
    ...(IS_BROWSER && { convertBlurRadius: convertBrowserBlurRadius }),
  };
  return { services, environment, email };
}
