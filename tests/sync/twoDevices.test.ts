import { deleteAccount } from '@mantel/common/firebase/authService';
import { createTimedEvent } from '@mantel/dev-common/calendar/sampleCalendar';
import { TEST_PASSWORD } from '@mantel/dev-common/testLogins';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { createCloud } from '../support/testCloud';
import type { CloudOptions } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { waitForExpectation } from '../support/waitForExpectation';

async function startTwoDevices(options?: CloudOptions) {
  const cloud = await createCloud(options);
  const phone = await startPhone(cloud);
  const tablet = await startPhone(cloud, { installationId: 'tablet' });
  const publishBoth = () =>
    Promise.all([phone, tablet].map((device) => device.getSync().publishChanges()));
  return { cloud, phone, tablet, publishBoth };
}

it('keeps a new photo and a simultaneous change of the dim', async () => {
  const { cloud, phone, tablet, publishBoth } = await startTwoDevices();

  phone.getSync().setPhoto('BBBB');
  tablet.getSync().editConfig({ wallpaper: { dim: 0.6 } });
  await publishBoth();

  const photo = await cloud.fetchPhoto();
  expect(photo?.jpegBase64).toBe('BBBB');
  expect((await cloud.fetchConfig())?.wallpaper).toMatchObject({
    dim: 0.6,
    photoAssetRef: photo?.photoAssetRef,
  });
});

it.each([false, true])(
  'keeps two simultaneous panel toggles (empty account: %s)',
  async (isEmpty) => {
    const { cloud, phone, tablet, publishBoth } = await startTwoDevices({ isEmpty });

    phone.getSync().editConfig({ panels: { weather: false } });
    tablet.getSync().editConfig({ panels: { cameras: false } });
    await publishBoth();

    await waitForExpectation(async () =>
      expect((await cloud.fetchConfig())?.panels).toMatchObject({
        weather: false,
        cameras: false,
        home: true,
      }),
    );
  },
);

it('shows a second or reinstalled device the whole setup and its source', async () => {
  const { tablet } = await startTwoDevices();

  await waitForExpectation(() =>
    expect(tablet.getSettings()).toMatchObject({
      otherSourceName: 'Family iPhone',
      config: { wallpaper: { blurPx: 14 } },
      photo: { photoAssetRef: 'dusk' },
      snapshot: { sourceInstallationId: 'dev-phone' },
    }),
  );
});

it('keeps the selection when a second device without those calendars publishes', async () => {
  const cloud = await createCloud();
  cloud.household.calendar.calendars = [];
  const tablet = await startPhone(cloud, { installationId: 'tablet' });

  tablet.getSync().editConfig({ daysToShow: 5 });
  await tablet.getSync().syncNow();

  expect(await cloud.fetchConfig()).toMatchObject({
    daysToShow: 5,
    calendarIds: ['family', 'sports', 'school', 'household'],
  });
});

it('keeps a takeover when the previous source, unaware of it, finds its calendars deleted', async () => {
  const { cloud, phone, tablet } = await startTwoDevices();
  await phone.killApp();
  tablet.getSync().editSelection({ calendarIds: ['work'] });
  await tablet.getSync().publishChanges();

  phone.calendar.calendars = phone.calendar.calendars.filter(({ id }) => id !== 'family');
  await phone.launchApp();
  await phone.getSync().publishChanges();

  expect((await cloud.fetchConfig())?.calendarIds).toEqual(['work']);
});

describe('a takeover while the previous source is offline', () => {
  async function runTakeover(queuedWrite: 'snapshot' | 'selection') {
    const { cloud, phone, tablet, publishBoth } = await startTwoDevices();
    phone.setNetworkMode('refused');
    if (queuedWrite === 'selection') phone.getSync().editSelection({ calendarIds: ['sports'] });
    else phone.calendar.events.push(createTimedEvent('family', 'Plumber', Date.now()));
    const queuedPublish = phone.getSync().publishChanges();

    tablet.getSync().editSelection({ calendarIds: ['work'] });
    await tablet.getSync().publishChanges();
    phone.setNetworkMode('online');
    await queuedPublish;
    await publishBoth();

    const [config, snapshot] = await Promise.all([cloud.fetchConfig(), cloud.fetchSnapshot()]);
    const outcome = {
      sources: [config?.sourceDevice?.installationId, snapshot?.sourceInstallationId],
      calendarIds: config?.calendarIds,
      titles: snapshot?.events.map(({ title }) => title),
    };
    return { phone, outcome };
  }

  it('stands when a snapshot was queued', async () => {
    const { outcome } = await runTakeover('snapshot');

    expect(outcome).toEqual({
      sources: ['tablet', 'tablet'],
      calendarIds: ['work'],
      titles: ['Budget review'],
    });
  });

  it('is not reported as an error on the previous source', async () => {
    const { phone } = await runTakeover('snapshot');

    await waitForExpectation(() =>
      expect(phone.getSettings()).toMatchObject({
        cloudStatus: 'synced',
        otherSourceName: 'Test device',
      }),
    );
  });

  it('is replaced whole when a selection was queued', async () => {
    const { outcome } = await runTakeover('selection');

    expect(outcome).toEqual({
      sources: ['dev-phone', 'dev-phone'],
      calendarIds: ['sports'],
      titles: ['Soccer practice', 'Farmers market', 'Swim meet'],
    });
  });
});

describe('after one device deletes the account, the other recreates no document', () => {
  it('with an edit made afterwards', async () => {
    const { cloud, phone, tablet } = await startTwoDevices();
    await deleteAccount(tablet.services.firebase, tablet.getSession().database, TEST_PASSWORD);
    await waitUntil(() => !phone.getSettings().config?.sourceDevice);

    const sync = phone.getSync();
    sync.editSelection({ calendarIds: ['family'] });
    await sync.publishChanges();

    expect(await cloud.fetchRawDocuments()).toEqual([]);
  });

  it('with a write that was queued offline', async () => {
    const { cloud, phone, tablet } = await startTwoDevices();
    phone.setNetworkMode('refused');
    phone.getSync().setPhoto('BBBB');
    const queuedPublish = phone.getSync().publishChanges();

    await deleteAccount(tablet.services.firebase, tablet.getSession().database, TEST_PASSWORD);
    phone.setNetworkMode('online');
    await queuedPublish;

    expect(await cloud.fetchRawDocuments()).toEqual([]);
  });
});
