import { APP_PORTS, type AppName } from './common/ports';

/** Keeps the Expo CLI from contacting the network or opening a browser. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function getServerCommand(app: AppName): string {
  return `npx expo start dev/${app} --localhost --port ${APP_PORTS[app]}`;
}
