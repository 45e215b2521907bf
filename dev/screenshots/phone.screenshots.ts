import { test, type Page } from '@playwright/test';
import duskPhoto from '../common/assets/duskPhoto.json';
import { HUB_PASSWORD, HUB_USERNAME, TEST_EMAIL } from '../common/testLogins';
import { openScenario, saveScreenshot } from './capture';

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

/** A button to press, by the start of its label, or any other action. */
type Step = string | ((page: Page) => Promise<unknown>);

function selectMenuItem(name: string): Step {
  return async (page) => {
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('menuitem', { name }).click();
  };
}

function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

function pickPhoto(base64: string): Step {
  return async (page) => {
    const chooserPromise = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Change photo' }).click();
    const chooser = await chooserPromise;
    await chooser.setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(base64, 'base64'),
    });
  };
}

function stallImageEncoding(page: Page): Promise<void> {
  return page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => undefined;
  });
}

const ADD_HOME: Step[] = [selectMenuItem('Homes'), 'Add a home'];
const FIND_HUB: Step[] = [...ADD_HOME, fillField('Address', 'cabin.local'), 'Find my hub'];

const SCREENSHOTS: [name: string, scenario: string, ...steps: Step[]][] = [
  ['sign-in', 'fresh-install'],
  [
    'sign-in-error',
    'fresh-install',
    fillField('Email', TEST_EMAIL),
    fillField('Password', 'wrong-password'),
    'Sign in',
  ],
  ['register-errors', 'fresh-install', 'Create account', 'Create account'],
  [
    'reset-password',
    'fresh-install',
    'Forgot password',
    fillField('Email', TEST_EMAIL),
    'Send reset link',
  ],
  ['welcome', 'welcome'],
  ['setup', 'board'],
  ['setup-new-account', 'new-account'],
  ['setup-offline', 'offline'],
  ['setup-first-start-offline', 'first-start-offline'],
  ['setup-loading', 'first-start-offline'],
  ['setup-refused', 'refused'],
  ['setup-denied', 'denied'],
  ['setup-second-device', 'second-device'],
  ['takeover-dialog', 'second-device', 'Use this phone'],
  ['menu', 'board', 'Open menu'],
  ['calendars', 'board', 'Calendars'],
  [
    'calendars-private',
    'board',
    'Calendars',
    (page) => page.getByRole('switch', { name: 'Household' }).click(),
  ],
  ['calendars-undetermined', 'new-account', 'Calendars'],
  ['calendars-denied', 'denied', 'Calendars'],
  ['calendars-loading', 'loading', 'Calendars'],
  ['calendars-error', 'read-error', 'Calendars'],
  ['calendars-empty', 'no-calendars', 'Calendars'],
  ['calendars-android', 'android', 'Calendars'],
  ['reminders', 'board', 'Reminders'],
  ['reminders-android', 'android', 'Reminders'],
  ['panels', 'board', 'Panels'],
  ['wallpaper-photo', 'two-tvs', 'Wallpaper'],
  ['wallpaper-unreadable', 'board', 'Wallpaper', pickPhoto('AAAA')],
  ['wallpaper-progress', 'board', 'Wallpaper', stallImageEncoding, pickPhoto(duskPhoto.jpegBase64)],
  [
    'wallpaper-no-photo',
    'gradient',
    'Wallpaper',
    (page) => page.getByRole('radio', { name: 'Photo' }).click(),
  ],
  ['wallpaper-gradient', 'gradient', 'Wallpaper'],
  ['wallpaper-colour', 'gradient', 'Wallpaper', 'End colour'],
  ['devices', 'board', 'Home devices'],
  ['devices-search', 'board', 'Home devices', fillField('Search', 'door')],
  ['devices-no-match', 'large-home', 'Home devices', fillField('Search', 'sauna')],
  ['devices-no-home', 'no-home', 'Home devices'],
  ['devices-hub-offline', 'hub-offline', 'Home devices'],
  ['night-mode', 'board', 'Night mode'],
  ['formats', 'board', 'Clock and units'],
  ['sync-status', 'two-tvs', selectMenuItem('Sync status')],
  ['remove-tv-dialog', 'two-tvs', selectMenuItem('Sync status'), 'Remove Bedroom TV'],
  ['sync-status-offline', 'offline', selectMenuItem('Sync status')],
  ['homes', 'hub-offline', selectMenuItem('Homes')],
  ['edit-home', 'board', selectMenuItem('Homes'), 'Maple Street'],
  ['remove-home-dialog', 'board', selectMenuItem('Homes'), 'Maple Street', 'Remove this home'],
  ['edit-home-signed-out', 'hub-signed-out', selectMenuItem('Homes'), 'Maple Street'],
  ['add-home-banned', 'no-home', ...ADD_HOME, fillField('Address', 'banned.local'), 'Find my hub'],
  ['add-home-sign-in', 'no-home', ...FIND_HUB],
  [
    'add-home-two-factor',
    'no-home',
    ...FIND_HUB,
    fillField('Username', HUB_USERNAME),
    fillField('Password', HUB_PASSWORD),
    'Sign in',
  ],
  ['permissions', 'denied', selectMenuItem('Permissions')],
  ['account', 'board', selectMenuItem('Account')],
  ['sign-out-dialog', 'offline', selectMenuItem('Account'), 'Sign out'],
  ['delete-account', 'board', selectMenuItem('Account'), 'Delete account'],
];

async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string') {
      await page.getByRole('button', { name: new RegExp(`^${step}`) }).click();
    } else await step(page);
  }
  await page.mouse.move(0, 0);
}

test.use({ viewport: VIEWPORTS['390'], deviceScaleFactor: 2 });

for (const [name, scenario, ...steps] of SCREENSHOTS) {
  test(`phone ${name}`, async ({ page }) => {
    await openScenario(page, 'phone', {
      name,
      scenario,
      stallsCloud: name === 'setup-loading',
      openScreen: () => runSteps(page, steps),
    });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
        await page.setViewportSize(viewport);
        await saveScreenshot(page, 'phone', `${sizeName}-${colorScheme}/${name}`);
      }
    }
  });
}
