import { waitForDuration, waitUntil } from '@mantel/dev-common/waitUntil';
import { startClock } from '../support/clock';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import type { TestPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

const PHOTO_LENGTH = 300_000;

describe('an edit reaches the TV after the phone app is killed and restarted', () => {
  async function expectDeliveryAfter(
    editAndWait: (phone: TestPhone) => Promise<unknown>,
  ): Promise<void> {
    const cloud = await createCloud();
    const [phone, tv] = await Promise.all([startPhone(cloud), startTv(cloud)]);

    await editAndWait(phone);
    await phone.killApp();
    expect((await cloud.fetchConfig())?.daysToShow).toBe(3);
    await phone.launchApp();
    phone.getSync().setAppActive(true);
    phone.setNetworkMode('online');
    phone.setConnected(true);

    await waitForExpectation(() => expect(tv.getBoard().config?.daysToShow).toBe(7));
  }

  it('when it was made offline', () =>
    expectDeliveryAfter(async (phone) => {
      phone.setNetworkMode('refused');
      phone.setConnected(false);
      phone.getSync().editConfig({ daysToShow: 7 });
      await phone.getSync().publishChanges();
    }));

  it('when it was made 100 ms before the kill', () =>
    expectDeliveryAfter(async (phone) => {
      phone.getSync().editConfig({ daysToShow: 7 });
      await waitForDuration(100);
    }));

  it('when it was made while a write was in flight', () =>
    expectDeliveryAfter(async (phone) => {
      phone.setNetworkMode('blackHole');
      phone.getSync().editConfig({ daysToShow: 5 });
      void phone.getSync().publishChanges();
      await waitForDuration(100);
      phone.getSync().editConfig({ daysToShow: 7 });
    }));
});

it('keeps an edit that is made while the previous value is being written', async () => {
  const cloud = await createCloud();
  const sync = (await startPhone(cloud)).getSync();

  sync.editConfig({ wallpaper: { dim: 0.5 } });
  const firstPublish = sync.publishChanges();
  await waitForDuration(0);
  sync.editConfig({ wallpaper: { dim: 0.6 } });
  await firstPublish;

  await waitForExpectation(async () =>
    expect((await cloud.fetchConfig())?.wallpaper.dim).toBe(0.6),
  );
});

it('uploads at most two of twenty photos that were chosen offline, and the last one wins', async () => {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);
  phone.setNetworkMode('refused');

  for (const letter of 'ABCDEFGHIJKLMNOPQRST') {
    phone.getSync().setPhoto(letter.repeat(PHOTO_LENGTH));
    void phone.getSync().publishChanges();
    await waitForDuration(10);
  }
  phone.setNetworkMode('online');
  await waitUntil(() => !phone.getSettings().isPhotoPending);

  expect((await cloud.fetchPhoto())?.jpegBase64[0]).toBe('T');
  expect(phone.firestoreByteCounts.sent).toBeLessThan(3 * PHOTO_LENGTH);
});

it('reads as offline once a write has had no answer for 10 s', async () => {
  startClock();
  const phone = await startPhone(await createCloud());

  phone.setNetworkMode('blackHole');
  phone.getSync().editConfig({ daysToShow: 7 });
  await jest.advanceTimersByTimeAsync(12_100);

  expect(phone.getSettings().cloudStatus).toBe('offline');
});

it('publishes when connectivity returns', async () => {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);
  phone.setConnected(false);
  phone.getSync().editConfig({ daysToShow: 7 });
  await phone.getSync().publishChanges();

  phone.setConnected(true);

  await waitForExpectation(
    async () => expect((await cloud.fetchConfig())?.daysToShow).toBe(7),
    10_000,
  );
});
