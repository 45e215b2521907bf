import { DevSettings, Platform } from 'react-native';
import { MINUTE_MS } from '@mantel/common/constants/time';
import { createTimedEvent } from './calendar/sampleCalendar';
import type { FakeEnvironment } from './fakeEnvironment';

type DevControls = Record<string, () => unknown>;

const consoleControls: DevControls = {};

/** Offers `controls` as `mantel.<name>()` in the browser's console, or in a device's dev menu. */
export function registerDevControls(controls: DevControls): void {
  if (Platform.OS === 'web') {
    Object.assign(globalThis, { mantel: Object.assign(consoleControls, controls) });
  } else {
    Object.entries(controls).forEach(([name, runControl]) =>
      DevSettings.addMenuItem(name, runControl),
    );
  }
}

export function createFakeControls({
  mainHub,
  weatherSource,
  calendar,
}: FakeEnvironment): DevControls {
  return {
    addEvent: (title = 'Call the plumber') =>
      calendar.events.push(createTimedEvent('family', title, Date.now() + 10 * MINUTE_MS)),
    unlockDoor: () => mainHub.setDeviceState('Front Door', { lockState: 'unlocked' }),
    lockDoor: () => mainHub.setDeviceState('Front Door', { lockState: 'locked' }),
    jamLock: () => mainHub.setDeviceState('Front Door', { lockState: 'jammed' }),
    dimLight: (brightness = 75, name = 'Floor Lamp') =>
      mainHub.setDeviceState(name, { brightness }),
    failStills: () => mainHub.setStills('failing'),
    disconnectHub: () => mainHub.setOnline(false),
    reconnectHub: () => mainHub.setOnline(true),
    failWeather: () => (weatherSource.isFailing = true),
    restoreWeather: () => (weatherSource.isFailing = false),
  };
}
