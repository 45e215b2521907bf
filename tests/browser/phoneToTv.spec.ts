import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { createUniqueEmail, TEST_PASSWORD } from '@mantel/dev-common/testLogins';
import { dragPointer, getBoundingBox, test } from './fixtures';

const THUMB_WIDTH = 20;

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillCredentials(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).last().fill(email);
  await page.getByLabel('Password', { exact: true }).last().fill(TEST_PASSWORD);
}

async function moveSlider(page: Page, label: string, fraction: number): Promise<void> {
  const { x, y, width, height } = await getBoundingBox(page.getByRole('slider', { name: label }));
  await dragPointer(
    page,
    [x + width / 2, y + height / 2],
    [x + THUMB_WIDTH / 2 + (width - THUMB_WIDTH) * fraction, y + height / 2],
  );
}

/** Returns what is drawn, with the blur converted to a board that is 1920 px wide. */
function readWallpaper(wallpaper: Locator) {
  return wallpaper.evaluate((element) => {
    const image = [...element.querySelectorAll('img')].at(-1);
    const blur = Number(/blur\(([\d.]+)px/.exec(image?.style.filter ?? '')?.[1]);
    return {
      source: image?.src,
      dim: element.querySelector<HTMLElement>('[data-testid="wallpaper-dim"]')?.style.opacity,
      blurPx: Math.round((blur * 1920) / element.clientWidth),
    };
  });
}

test('a new household gets its calendar onto the TV, and both apps stay signed in', async ({
  openApp,
}) => {
  const email = createUniqueEmail();
  const phone = await openApp('phone', 'scenario=fresh-install');
  await pressButton(phone, 'Create account');
  await phone.getByRole('button', { name: 'Back to sign in' }).waitFor();
  await fillCredentials(phone, email);
  for (const name of ['Create account', 'Allow Calendars', 'Continue', /^Calendars,/]) {
    await pressButton(phone, name);
  }

  const tv = await openApp('tv', 'scenario=fresh-install');
  await pressButton(tv, 'Open TV Settings');
  await fillCredentials(tv, email);
  await pressButton(tv, 'Sign in');
  await expect(tv.getByText('Your board appears here by itself.')).toBeVisible();

  await phone.getByRole('checkbox', { name: 'Household' }).click();
  await expect(tv.getByTestId('panel-agenda')).toContainText('Car service');

  await Promise.all(
    [phone, tv].map((page) => page.goto(new URL('/?scenario=fresh-install', page.url()).href)),
  );
  await expect(tv.getByTestId('panel-agenda')).toContainText('Car service');
  await expect(phone.getByText('1 calendar · 3 days')).toBeVisible();
});

test('unticking a calendar removes its events from the TV', async ({ openApp }) => {
  const agenda = (await openApp('tv')).getByTestId('panel-agenda');
  const phone = await openApp('phone');
  await expect(agenda).toContainText('Soccer practice');

  await pressButton(phone, /^Calendars,/);
  await phone.getByRole('checkbox', { name: 'Sports' }).click();

  await expect(agenda).not.toContainText('Soccer practice');
  await expect(agenda).toContainText('Piano lesson');
});

test('acceptance check 5: Weather off and Home dragged above Reminders reach the TV', async ({
  openApp,
}) => {
  const tv = await openApp('tv');
  const phone = await openApp('phone');
  await pressButton(phone, /^Panels,/);

  await phone.getByRole('switch', { name: 'Weather' }).click();
  const home = await getBoundingBox(phone.getByTestId('drag-home'));
  const reminders = await getBoundingBox(phone.getByTestId('drag-reminders'));
  await dragPointer(phone, [home.x + 20, home.y + 29], [reminders.x + 20, reminders.y + 15]);

  await expect(tv.getByTestId(/^panel-/)).toContainText([
    'Soccer practice',
    'Front Door',
    'Reminders',
    'Front Porch',
  ]);
  await expect(tv.getByTestId('panel-weather')).toHaveCount(0);
});

test('acceptance check 6: the TV draws the photo, dim and blur of the preview', async ({
  openApp,
  household,
}) => {
  const tv = await openApp('tv');
  const phone = await openApp('phone');
  const buffer = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await pressButton(phone, /^Wallpaper,/);

  const chooserPromise = phone.waitForEvent('filechooser');
  await pressButton(phone, 'Change photo');
  await (await chooserPromise).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  const preview = phone
    .getByRole('img', { name: 'Preview of your board' })
    .getByTestId('wallpaper');
  await expect
    .poll(async () => (await readWallpaper(preview)).source?.endsWith(household.photo.jpegBase64))
    .toBe(false);
  await moveSlider(phone, 'Dim', 60 / 80);
  await moveSlider(phone, 'Blur', 20 / 40);

  await expect.poll(() => readWallpaper(preview)).toMatchObject({ dim: '0.6', blurPx: 20 });
  await expect
    .poll(() => readWallpaper(tv.getByTestId('wallpaper')))
    .toEqual(await readWallpaper(preview));
});
