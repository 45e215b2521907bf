import { test, type Page } from '@playwright/test';
import { HUB_PASSWORD, HUB_USERNAME, TEST_EMAIL } from '../common/testLogins';
import { SCENARIOS } from '../tv/scenarios';
import { openScenario, saveScreenshot, type Screenshot } from './capture';

async function selectControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const name of labels) {
    await page.getByRole('button', { name, exact: true }).first().press('Enter');
  }
}

function openFullList(page: Page, panelKey: string): Promise<void> {
  return page.getByTestId(`panel-${panelKey}`).getByRole('button', { name: /more/ }).press('Enter');
}

async function submitSignIn(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
  await selectControls(page, 'Sign in');
}

const SCREENSHOTS: Screenshot[] = [
  ...Object.keys(SCENARIOS)
    .filter((name) => name !== 'default')
    .map((name) => ({
      name,
      time: /night|overflow/.test(name) ? '2027-05-14T22:48:00-07:00' : undefined,
    })),
  {
    name: 'camera-focused',
    scenario: 'board',
    openScreen: (page) => page.getByLabel('Front Porch camera').focus(),
  },
  {
    name: 'live-camera',
    scenario: 'board',
    openScreen: (page) => selectControls(page, 'Front Porch camera'),
  },
  {
    name: 'live-camera-failed',
    scenario: 'no-live-video',
    openScreen: (page) => selectControls(page, 'Garden camera'),
  },
  {
    name: 'live-camera-loading',
    scenario: 'loading',
    openScreen: (page) => selectControls(page, 'Driveway camera'),
  },
  { name: 'first-start-loading', scenario: 'first-start-offline', stallsCloud: true },
  {
    name: 'old-stills',
    scenario: 'board',
    async openScreen(page) {
      await page.waitForTimeout(2_000);
      await page.evaluate('mantel.failStills()');
      await page.clock.fastForward('00:40');
      await page.getByText(/s ago/).first().waitFor();
    },
  },
  { name: 'status', scenario: 'alerts', openScreen: (page) => selectControls(page, /^Status/) },
  {
    name: 'settings',
    scenario: 'hub-signed-out',
    openScreen: (page) => selectControls(page, 'Status', 'TV Settings'),
  },
  {
    name: 'settings-sign-out',
    scenario: 'no-home',
    openScreen: (page) => selectControls(page, 'Connect a home', 'Sign out'),
  },
  {
    name: 'rename',
    scenario: 'board',
    openScreen: (page) => selectControls(page, 'Status', 'TV Settings', 'Rename'),
  },
  {
    name: 'location',
    scenario: 'nothing-selected',
    openScreen: (page) => selectControls(page, 'Set location'),
  },
  {
    name: 'location-no-home',
    scenario: 'no-home',
    openScreen: (page) => selectControls(page, 'Status', 'Weather location'),
  },
  {
    name: 'location-search',
    scenario: 'nothing-selected',
    async openScreen(page) {
      await selectControls(page, 'Set location');
      await page.getByLabel('Search', { exact: true }).fill('sao j');
    },
  },
  ...['agenda', 'reminders', 'cameras', 'home'].map((panelKey) => ({
    name: `full-${panelKey}`,
    scenario: 'overflow',
    openScreen: (page: Page) => openFullList(page, panelKey),
  })),
  {
    name: 'sign-in-error',
    scenario: 'fresh-install',
    async openScreen(page) {
      await selectControls(page, 'Open TV Settings');
      await submitSignIn(page, { Email: TEST_EMAIL, Password: 'wrong-password' });
    },
  },
  {
    name: 'hub-sign-in',
    scenario: 'hub-signed-out',
    openScreen: (page) => selectControls(page, 'Sign in to Maple Street'),
  },
  {
    name: 'hub-two-factor',
    scenario: 'hub-signed-out',
    async openScreen(page) {
      await selectControls(page, 'Status', 'TV Settings', 'Sign in to Lake Cabin');
      await submitSignIn(page, { Username: HUB_USERNAME, Password: HUB_PASSWORD });
    },
  },
];

test.use({ viewport: { width: 1920, height: 1080 } });

for (const screenshot of SCREENSHOTS) {
  test(`tv ${screenshot.name}`, async ({ page }) => {
    await openScenario(page, 'tv', screenshot);
    await saveScreenshot(page, 'tv', `1920/${screenshot.name}`);
    await page.setViewportSize({ width: 960, height: 540 });
    await saveScreenshot(page, 'tv', `960/${screenshot.name}`);
  });
}
