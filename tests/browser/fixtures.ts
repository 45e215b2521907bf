import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import { createHousehold, type Household } from '@mantel/dev-common/household';
import { getAppUrl, type AppName } from '@mantel/dev-common/ports';
import { VIEWPORTS } from '../../dev/chromium';
import { runCleanup } from '../support/cleanup';
import { createCloud, type TestCloud } from '../support/testCloud';

interface Fixtures {
  household: Household;
  cloud: TestCloud;
  /** Opens `app` in a new page, by default signed in to the account of `cloud`. */
  openApp(app: AppName, query?: string): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  household: ({ timezoneId }, provideFixture) => provideFixture(createHousehold(timezoneId)),

  async cloud({ household }, provideFixture) {
    await provideFixture(await createCloud({ household }));
    await runCleanup();
  },

  async openApp({ context, cloud }, provideFixture) {
    const problems: string[] = [];
    context.on('weberror', (webError) => problems.push(webError.error().message));
    context.on('request', (request) => {
      if (/^https?:\/\/(?!localhost|127\.0\.0\.1)/.test(request.url())) {
        problems.push(`External request: ${request.url()}`);
      }
    });

    await provideFixture(async (app, query = `email=${cloud.email}`) => {
      const page = await context.newPage();
      await page.setViewportSize(VIEWPORTS[app]);
      await page.goto(`${getAppUrl(app)}/?${query}`);
      await page.getByRole('button').first().waitFor();
      return page;
    });
    expect(problems).toEqual([]);
  },
});

export async function getBoundingBox(locator: Locator) {
  await locator.hover();
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

/** Drags in small steps, as a finger does. */
export async function dragPointer(
  page: Page,
  from: [x: number, y: number],
  to: [x: number, y: number],
): Promise<void> {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(...to, { steps: 40 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}
