import { createEvent, createSnapshot } from '@mantel/common/board/__tests__/fixtures';
import type { EventItem } from '@mantel/common/board/snapshot';
import { writeSnapshot } from '@mantel/common/firebase/boardWriteService';
import { createHousehold, SOURCE_INSTALLATION_ID } from '@mantel/dev-common/household';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import type { TestPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';
import type { TestTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

async function restartWithEntries(
  device: TestPhone | TestTv,
  keyPattern: RegExp,
  text: string,
): Promise<void> {
  await device.killApp();
  for (const key of device.storageEntries.keys()) {
    if (keyPattern.test(key)) device.storageEntries.set(key, text);
  }
  await device.launchApp();
}

describe.each(['{"truncated', 'null', '[1]', '{"wallpaper":7,"daysToShow":"x"}'])(
  'with %s in every stored entry',
  (text) => {
    it('the TV reloads its board', async () => {
      const tv = await startTv(await createCloud());

      await restartWithEntries(tv, /^(account\/|installationId|lastAccount)/, text);

      await waitForExpectation(() =>
        expect(tv.getBoard()).toMatchObject({
          config: { wallpaper: { blurPx: 14 } },
          photo: { photoAssetRef: 'dusk' },
        }),
      );
    });

    it('the phone reloads the setup and leaves it unchanged', async () => {
      const cloud = await createCloud();
      const phone = await startPhone(cloud);
      const expected = await cloud.fetchConfig();

      await restartWithEntries(phone, /^account\//, text);
      phone.getSync().setAppActive(true);

      await waitForExpectation(() =>
        expect(phone.getSettings()).toMatchObject({ config: expected, cloudStatus: 'synced' }),
      );
    });
  },
);

it.each([
  ['phone', startPhone],
  ['TV', startTv],
] as const)('starts the %s signed out after its storage is purged', async (_name, startApp) => {
  const device = await startApp(await createCloud());
  await device.killApp();

  device.storageEntries.clear();
  await device.launchApp();

  expect(device.services.accountStore.getState()).toEqual({ isRestoring: false, session: null });
});

it('keeps the previous photo when the pending one was lost from storage', async () => {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);
  phone.getSync().setPhoto('BBBB');

  await restartWithEntries(phone, /\/photo$/, '{"truncated');
  await phone.getSync().publishChanges();

  expect((await cloud.fetchConfig())?.wallpaper.photoAssetRef).toBe('dusk');
});

it('gives the TV the valid items of a snapshot with malformed ones', async () => {
  const cloud = await createCloud();
  const tv = await startTv(cloud);
  const event = createEvent('Lunch', 0, 1);
  const events = [7, { title: null }, event] as EventItem[];

  await writeSnapshot(
    cloud.database,
    createSnapshot({ sourceInstallationId: SOURCE_INSTALLATION_ID, events }),
  );

  await waitForExpectation(() => expect(tv.getBoard().snapshot?.events).toEqual([event]));
});

it('edits and receives a config with a newer schemaVersion', async () => {
  const household = createHousehold('UTC');
  household.config.schemaVersion = 2;
  const cloud = await createCloud({ household });
  const [phone, tv] = await Promise.all([startPhone(cloud), startTv(cloud)]);

  phone.getSync().editConfig({ daysToShow: 7 });

  await waitForExpectation(() =>
    expect(tv.getBoard().config).toMatchObject({ daysToShow: 7, schemaVersion: 2 }),
  );
});
