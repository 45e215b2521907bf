import * as fc from 'fast-check';
import { RIGHT_PANEL_KEYS } from '@mantel/common/board/config';
import type { ConfigEdit } from '@mantel/common/board/configPatch';
import { formatMinuteOfDay } from '@mantel/common/board/formatting';
import { sanitizeText } from '@mantel/common/board/publishedText';
import { MINUTE_MS } from '@mantel/common/constants/time';
import { REFUSING_CLOUD } from '@mantel/dev-common/scenario';
import { createGradientStops, GRADIENT_PRESETS } from '../../phone/constants/gradientPresets';
import type { BoardSync } from '../../phone/sync/boardSync';
import { startClock } from '../support/clock';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { installTvApp } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

const OVERSIZED_PHOTO = 'A'.repeat(950_000);

const colorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);
const timeArbitrary = fc.nat(1439).map((minute) => formatMinuteOfDay(minute, '24h'));
const calendarIdsArbitrary = fc.subarray(['family', 'work', 'school']);

/** Every value that a control of the phone app can produce. */
const configEditArbitrary = fc.oneof<fc.Arbitrary<ConfigEdit>[]>(
  fc.integer({ min: 1, max: 14 }).map((daysToShow) => ({ daysToShow })),
  fc
    .tuple(fc.constantFrom('agenda', ...RIGHT_PANEL_KEYS), fc.boolean())
    .map(([key, isOn]) => ({ panels: { [key]: isOn } })),
  fc
    .shuffledSubarray([...RIGHT_PANEL_KEYS], { minLength: 4 })
    .map((rightColumnOrder) => ({ rightColumnOrder })),
  fc.nat(80).map((percentage) => ({ wallpaper: { dim: percentage / 100 } })),
  fc.nat(40).map((blurPx) => ({ wallpaper: { blurPx } })),
  fc.nat(359).map((angleDeg) => ({ wallpaper: { angleDeg } })),
  fc.constantFrom('photo', 'gradient').map((kind) => ({ wallpaper: { kind } })),
  fc.constantFrom(...GRADIENT_PRESETS).map(({ name: _name, ...wallpaper }) => ({ wallpaper })),
  fc
    .tuple(colorArbitrary, colorArbitrary)
    .map((colors) => ({ wallpaper: { gradientStops: createGradientStops(...colors) } })),
  fc
    .tuple(fc.boolean(), timeArbitrary, timeArbitrary)
    .map(([enabled, startTime, endTime]) => ({ nightMode: { enabled, startTime, endTime } })),
  fc.constantFrom('auto', '12h', '24h').map((clockFormat) => ({ clockFormat })),
  fc.constantFrom('auto', 'celsius', 'fahrenheit').map((temperatureUnit) => ({ temperatureUnit })),
  fc
    .tuple(fc.constantFrom('cameraIds', 'accessoryIds'), fc.nat(500))
    .map(([key, length]) => ({ [key]: Array.from({ length }, (_, index) => `maple:${index}`) })),
  fc.array(fc.string({ unit: 'binary' }), { maxLength: 10 }).map((names) => ({
    homes: names.map((name, index) => ({
      id: `home-${index}`,
      name: sanitizeText(name),
      url: 'http://hub.local',
    })),
  })),
);

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: configEditArbitrary.map((edit) => (sync: BoardSync) => sync.editConfig(edit)),
  },
  calendarIdsArbitrary.map(
    (calendarIds) => (sync: BoardSync) => sync.editSelection({ calendarIds }),
  ),
  calendarIdsArbitrary.map(
    (redactedCalendarIds) => (sync: BoardSync) => sync.editSelection({ redactedCalendarIds }),
  ),
  fc
    .subarray(['chores', 'bills'])
    .map((reminderListIds) => (sync: BoardSync) => sync.editSelection({ reminderListIds })),
  fc.constant((sync: BoardSync) => sync.setPhoto('AAAA')),
  fc.constant((sync: BoardSync) => sync.publishChanges()),
);

it('gets no refusal for any sequence of edits', async () => {
  const phone = await startPhone(await createCloud({ isEmpty: true }));

  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { minLength: 1 }), async (actions) => {
      for (const applyAction of actions) await applyAction(phone.getSync());
      await phone.getSync().publishChanges();

      expect(phone.getSettings().cloudStatus).toBe('synced');
    }),
    { numRuns: 40, endOnFailure: true },
  );
});

it('rejects an out-of-range edit before it is stored', async () => {
  const phone = await startPhone(await createCloud());

  expect(() => phone.getSync().editConfig({ daysToShow: 15 })).toThrow(
    'Invalid config fields: {"daysToShow":15}',
  );
});

describe('a write that the rules refuse', () => {
  async function startRefusedPhone() {
    startClock();
    const phone = await startPhone(await createCloud());
    phone.getSync().setPhoto(OVERSIZED_PHOTO);
    await phone.getSync().publishChanges();
    return phone;
  }

  it('sets the status to refused', async () => {
    expect((await startRefusedPhone()).getSettings().cloudStatus).toBe('refused');
  });

  it('is not retried', async () => {
    const phone = await startRefusedPhone();

    phone.getSync().setAppActive(true);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    await phone.getSync().publishChanges();

    expect(phone.firestoreByteCounts.sent).toBeLessThan(2 * OVERSIZED_PHOTO.length);
  });

  it('stops publishing only until "Sync now"', async () => {
    const phone = await startRefusedPhone();

    phone.getSync().setPhoto('AAAA');
    await phone.getSync().syncNow();

    await waitForExpectation(() => expect(phone.getSettings().cloudStatus).toBe('synced'));
  });
});

it('treats a refused read on the TV as signed out, not offline', async () => {
  const cloud = await createCloud();
  const tv = await installTvApp(cloud, { emulator: REFUSING_CLOUD });

  await tv.signIn(cloud.email);

  await waitForExpectation(() =>
    expect(tv.getBoard()).toMatchObject({ isRefused: true, offlineSinceMs: null }),
  );
});
