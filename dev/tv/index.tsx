import '@expo/metro-runtime';
import { createDevServices, getScenario, IS_BROWSER } from '@mantel/dev-common/devServices';
import { SAMPLE_LOCATION } from '@mantel/dev-common/household';
import { registerDevApp } from '@mantel/dev-common/registerDevApp';
import { signInAs } from '@mantel/dev-common/signInSteps';
import { remoteControl } from '@/services/remoteControl';
import { getTvCoordinates } from '@/services/tvCoordinates';
import type { TvServices } from '@/services/tvServices';
import { createTvAccountStore } from '@/sync/tvSession';
import { TvApp } from '@/TvApp';
import { createKeyboardRemote } from './keyboardRemote';
import { prepareTvSession } from './prepareTvSession';
import { SCENARIOS, type TvScenario } from './scenarios';

async function startScenario(scenario: TvScenario): Promise<TvServices> {
  const {
    services: commonServices,
    environment,
    email,
  } = await createDevServices(scenario, 'Living Room TV');
  const { latitude, longitude } = SAMPLE_LOCATION;
  const services: TvServices = {
    ...commonServices,
    accountStore: createTvAccountStore(commonServices),
    remoteControl: IS_BROWSER ? createKeyboardRemote() : remoteControl,
    getTvCoordinates: IS_BROWSER ? async () => ({ latitude, longitude }) : getTvCoordinates,
  };
  if (email) await prepareTvSession(await signInAs(services, email), scenario, environment);
  return services;
}

registerDevApp(TvApp, startScenario(getScenario(SCENARIOS)));
