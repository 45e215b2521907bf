import '@expo/metro-runtime';
import { terminateDatabase } from '@mantel/common/firebase/database';
import { createDevServices, getScenario, IS_BROWSER } from '@mantel/dev-common/devServices';
import { SAMPLE_LOCATION } from '@mantel/dev-common/household';
import { registerDevApp } from '@mantel/dev-common/registerDevApp';
import { signInAs, signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { remoteControl } from '@/services/remoteControl';
import { getTvCoordinates } from '@/services/tvCoordinates';
import type { TvServices } from '@/services/tvServices';
import { createTvAccountStore } from '@/sync/tvSession';
import { TvApp } from '@/TvApp';
import { createKeyboardRemote } from './keyboardRemote';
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
  if (!email) return services;

  const { boardStore, preferences, home, database } = await signInAs(services, email);
  if (scenario.account === 'empty' || scenario.faultyCloud) return services;

  await waitUntil(() => boardStore.getState().hasServerAnswered);
  if (!scenario.isSignedOutOfHomes) await signInToHomes(home);
  if (!scenario.hasNoLocation && !preferences.getState().weatherLocation) {
    preferences.setState({ weatherLocation: SAMPLE_LOCATION });
  }
  if (scenario.offlineForMs) {
    await waitUntil(() => boardStore.getState().snapshot && boardStore.getState().photo);
    await terminateDatabase(database);
    boardStore.setState({ offlineSinceMs: Date.now() - scenario.offlineForMs });
    environment.setConnected(false);
  }
  return services;
}

registerDevApp(TvApp, startScenario(getScenario(SCENARIOS)));
