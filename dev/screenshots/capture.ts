import { expect, type Page } from '@playwright/test';
import { getAppUrl, type AppName } from '../common/ports';
import { UNREACHABLE_CLOUD } from '../common/scenario';

/** Friday 14 May 2027, 3:35 PM in the browser's time zone. */
const SCREENSHOT_TIME = '2027-05-14T15:35:00-07:00';
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 700;

export interface Screenshot {
  name: string;
  /** Defaults to `name`. */
  scenario?: string;
  time?: string;
  /** Leaves the requests to an unreachable cloud unanswered, which holds the loading state. */
  stallsCloud?: boolean;
  /** Leads from the scenario's first screen to the one in the picture. */
  openScreen?(page: Page): Promise<unknown>;
}

export async function openScenario(
  page: Page,
  app: AppName,
  screenshot: Screenshot,
): Promise<void> {
  const { name, scenario = name, time = SCREENSHOT_TIME } = screenshot;
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.clock.setSystemTime(time);
  if (screenshot.stallsCloud) {
    await page.route(
      ({ port }) => Number(port) === UNREACHABLE_CLOUD.firestorePort,
      () => undefined,
    );
  }
  await page.goto(`${getAppUrl(app)}/?scenario=${scenario}`);
  await page.getByRole('button').first().waitFor();
  // In development, Expo reports even a caught error in a toast.
  await page.addStyleTag({ content: '#error-toast { display: none }' });
  await screenshot.openScreen?.(page);
  expect(pageErrors).toEqual([]);
}

export async function saveScreenshot(page: Page, app: AppName, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${app}/${fileName}.png` });
}
