import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';

const KEYBOARD_KEYS: Record<string, string> = {
  up: 'ArrowUp',
  down: 'ArrowDown',
  left: 'ArrowLeft',
  right: 'ArrowRight',
  select: 'Enter',
  back: 'Escape',
};

/** The keys to press, and the label of the control that must then have focus. */
type Step = [keys: string, focusedLabel: string | RegExp];

async function followSteps(tv: Page, steps: Step[]): Promise<void> {
  for (const [keys, focusedLabel] of steps) {
    for (const key of keys.split(' ')) await tv.keyboard.press(KEYBOARD_KEYS[key] ?? key);
    await expect(tv.locator(':focus')).toHaveAttribute('aria-label', focusedLabel);
    await expect(tv.locator(':focus').getByTestId('focus-ring')).toHaveCSS('opacity', '1');
  }
}

test('the remote reaches every full list and returns', async ({ openApp }) => {
  await followSteps(await openApp('tv', 'scenario=overflow'), [
    ['down', /more through/],
    ['select', 'Page 1'],
    ['right', 'Page 2'],
    ['back', /more through/],
    ['right', '+55 more'],
    ['select', 'Page 1'],
    ['back', '+55 more'],
    ['up', '+10 more'],
    ['select', 'Page 1'],
    ['right up', /camera$/],
    ['down', 'Page 2'],
    ['back', '+10 more'],
    ['up', '+97 more'],
    ['select', 'Page 1'],
    ['back', '+97 more'],
    ['left', /^Status/],
  ]);
});

test('the remote reaches every settings screen and returns', async ({ openApp }) => {
  await followSteps(await openApp('tv', 'scenario=hub-signed-out'), [
    ['select', 'TV Settings'],
    ['select', 'Rename'],
    ['select', 'Edit Name'],
    ['down', 'Save'],
    ['back', 'Rename'],
    ['down select', 'Edit Search'],
    ['right', "Use this TV's location"],
    ['down', 'Places: All'],
    ['down', /China|Türkiye/],
    ['back', 'Set location'],
    ['down select', 'Edit Username'],
    ['down down', 'Sign in'],
    ['back', 'Sign in to Maple Street'],
    ['down down', 'Sign out'],
    ['back', 'TV Settings'],
    ['back', 'Status'],
  ]);
});

test('the remote reaches the sign-in form and returns', async ({ openApp }) => {
  await followSteps(await openApp('tv', 'scenario=fresh-install'), [
    ['select', 'Edit Email'],
    ['down', 'Edit Password'],
    ['down', 'Sign in'],
    ['back', 'Open TV Settings'],
  ]);
});

test('a key restores the board at night, with focus', async ({ openApp }) => {
  await followSteps(await openApp('tv', 'scenario=night'), [['left', 'Status']]);
});

test('acceptance check 9: Select plays a camera full screen, and Back returns to its tile', async ({
  openApp,
}) => {
  const tv = await openApp('tv', 'scenario=board');

  await followSteps(tv, [
    ['right down', 'Driveway camera'],
    ['select', 'Close'],
  ]);
  await expect
    .poll(() => tv.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  expect(await tv.locator('video').boundingBox()).toEqual({
    x: 0,
    y: 0,
    width: 1920,
    height: 1080,
  });

  await followSteps(tv, [['back', 'Driveway camera']]);
});
