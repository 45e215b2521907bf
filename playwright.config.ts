import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { APP_NAMES, getAppUrl } from './dev/common/ports';
import { EXPO_ENVIRONMENT, getServerCommand } from './dev/expoServer';

export default defineConfig({
  // With a cold cache, the first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
  },
  projects: [
    { name: 'browser', testDir: 'tests/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'dev/screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: APP_NAMES.map((app) => ({
    command: getServerCommand(app),
    url: `${getAppUrl(app)}/status`,
    env: EXPO_ENVIRONMENT,
    reuseExistingServer: true,
  })),
});
