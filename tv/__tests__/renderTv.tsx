import { act, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import type { PanelKey } from '@mantel/common/board/config';
import { createHousehold } from '@mantel/dev-common/household';
import { prepareTvSession } from '@mantel/dev-tv/prepareTvSession';
import { SCENARIOS, type TvScenario } from '@mantel/dev-tv/scenarios';
import { ServicesContext } from '@/hooks/useServices';
import { remoteControl } from '@/services/remoteControl';
import { getTvCoordinates } from '@/services/tvCoordinates';
import type { TvServices } from '@/services/tvServices';
import { startClock } from '../../tests/support/clock';
import type { NetworkMode } from '../../tests/support/faultProxy';
import { renderRoutes } from '../../tests/support/renderRoutes';
import { createCloud } from '../../tests/support/testCloud';
import { installTvApp } from '../../tests/support/testTv';

interface RenderOptions {
  time?: string;
  services?: Partial<TvServices>;
  /** Restarts the app with the network in this mode before it is rendered. */
  restartMode?: NetworkMode;
}

/** Renders the TV app in a dev scenario, against the emulators, on Friday 14 May 2027 at 3:35 PM. */
export async function renderTv(
  scenarioOrName: TvScenario | keyof typeof SCENARIOS = 'board',
  options: RenderOptions = {},
) {
  const scenario: TvScenario =
    typeof scenarioOrName === 'string' ? SCENARIOS[scenarioOrName] : scenarioOrName;
  startClock(options.time);
  const household = createHousehold('UTC');
  scenario.editHousehold?.(household);
  const cloud = await createCloud({ household, isEmpty: scenario.account === 'empty' });
  const tv = await installTvApp(cloud, {
    emulator: scenario.faultyCloud,
    services: options.services,
  });
  scenario.editEnvironment?.(tv);
  if (scenario.account !== 'none') {
    await prepareTvSession(await tv.signIn(cloud.email), scenario, tv);
  }

  if (options.restartMode) {
    await tv.killApp();
    tv.setNetworkMode(options.restartMode);
    await tv.launchApp();
  }

  const requestFocus = jest.fn();
  const onRender = jest.fn();
  const services = {
    getTvCoordinates,
    ...tv.services,
    remoteControl: { ...remoteControl, requestFocus },
  };
  renderRoutes('tv', ({ children }) => (
    <ServicesContext value={services}>
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    </ServicesContext>
  ));
  await screen.findAllByRole('button');
  return { tv, cloud, requestFocus, onRender };
}

/** Sends a key through react-native-tvos's own event handler. */
export function pressRemoteKey(eventType: string): void {
  act(() => DeviceEventEmitter.emit('onHWKeyEvent', { eventType }));
}

export function getPanel(panelKey: PanelKey) {
  return within(screen.getByTestId(`panel-${panelKey}`));
}
