import '@expo/metro-runtime';
import type { PanelKey } from '@mantel/common/board/config';
import { registerDevControls } from '@mantel/dev-common/devControls';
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
import { SCENARIOS, selectPanels, type TvScenario } from './scenarios';

/** Tries a combination of panels on this TV alone, until the next publish. */
function showPanels({ accountStore }: TvServices, panelKeys: PanelKey[]): void {
  accountStore.getState().session?.boardStore.setState(({ config }) => ({
    config: config && { ...config, panels: selectPanels(panelKeys) },
  }));
}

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
  registerDevControls({ showPanels: (...keys) => showPanels(services, keys) });
  if (email) await prepareTvSession(await signInAs(services, email), scenario, environment);
  return services;
}

registerDevApp(TvApp, startScenario(getScenario(SCENARIOS)));
