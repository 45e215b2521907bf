export const AUTH_PORT = 9099;
export const FIRESTORE_PORT = 8080;
export const APP_PORTS = { phone: 8081, tv: 8082 };

export type AppName = keyof typeof APP_PORTS;

export const APP_NAMES: AppName[] = ['phone', 'tv'];

export function getAppUrl(app: AppName): string {
  return `http://localhost:${APP_PORTS[app]}`;
}
