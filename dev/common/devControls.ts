import { DevSettings, Platform } from 'react-native';
import { MINUTE_MS } from '@mantel/common/constants/time';
import { createTimedEvent } from './calendar/sampleCalendar';
import type { FakeEnvironment } from './fakeEnvironment';

/** Offers controls for the fakes: `mantel.…()` in the browser's console, or the device's dev menu. */
export function registerDevControls(environment: FakeEnvironment): void {
  const { mainHub, weatherSource, calendar } = environment;
  const controls: Record<string, () => unknown> = {
    addEvent: () =>
      calendar.events.push(
        createTimedEvent('family', 'Call the plumber', Date.now() + 10 * MINUTE_MS),
      ),
    unlockDoor: () => mainHub.setDeviceState('Front Door', { lockState: 'unlocked' }),
    lockDoor: () => mainHub.setDeviceState('Front Door', { lockState: 'locked' }),
    jamLock: () => mainHub.setDeviceState('Front Door', { lockState: 'jammed' }),
    disconnectHub: () => mainHub.setOnline(false),
    reconnectHub: () => mainHub.setOnline(true),
    failWeather: () => (weatherSource.isFailing = true),
    restoreWeather: () => (weatherSource.isFailing = false),
  };

  if (Platform.OS === 'web') Object.assign(globalThis, { mantel: { ...controls, environment } });
  else
    Object.entries(controls).forEach(([name, runControl]) =>
      DevSettings.addMenuItem(name, runControl),
    );
}
