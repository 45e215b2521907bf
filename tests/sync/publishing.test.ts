import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitForDuration, waitUntil } from '@mantel/dev-common/waitUntil';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

it('publishes a burst of edits once, 2 s after the last', async () => {
  const cloud = await createCloud();
  const sync = (await startPhone(cloud)).getSync();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  sync.editConfig({ daysToShow: 4 });
  await jest.advanceTimersByTimeAsync(1_999);
  sync.editConfig({ daysToShow: 5 });
  await jest.advanceTimersByTimeAsync(1_999);
  await waitForDuration(300);
  expect((await cloud.fetchConfig())?.daysToShow).toBe(3);

  await waitForExpectation(async () => {
    await jest.advanceTimersByTimeAsync(1);
    expect((await cloud.fetchConfig())?.daysToShow).toBe(5);
  });
});

it('writes the defaults with the first edit of a new account', async () => {
  const cloud = await createCloud({ isEmpty: true });
  const sync = (await startPhone(cloud)).getSync();

  sync.editConfig({ daysToShow: 7 });
  await sync.publishChanges();

  expect(await cloud.fetchConfig()).toEqual({
    ...DEFAULT_CONFIG,
    daysToShow: 7,
    updatedAt: expect.any(String),
  });
});

it.each([true, false])(
  'changes nothing from a fresh install (empty account: %s)',
  async (isEmpty) => {
    const cloud = await createCloud({ isEmpty });
    const documentsBefore = await cloud.fetchRawDocuments();

    const phone = await startPhone(cloud, { installationId: 'reinstalled' });
    await phone.getSync().syncNow();

    expect(await cloud.fetchRawDocuments()).toEqual(documentsBefore);
  },
);

it('drops a deleted calendar from the selection', async () => {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);

  phone.calendar.calendars = phone.calendar.calendars.filter(({ id }) => id !== 'sports');
  await phone.getSync().publishChanges();

  expect((await cloud.fetchConfig())?.calendarIds).toEqual(['family', 'school', 'household']);
});

it.each([
  [true, ['maple:front-porch', 'maple:driveway']],
  [false, ['maple:front-porch', 'maple:garden', 'maple:driveway']],
])('drops a deleted camera only while its hub is online (%s)', async (isOnline, expected) => {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);
  await signInToHomes(phone.getSession().home);

  phone.mainHub.removeDevice('Garden');
  phone.mainHub.setOnline(isOnline);
  await phone.getSync().publishChanges();

  expect((await cloud.fetchConfig())?.cameraIds).toEqual(expected);
});

describe('acknowledgements', () => {
  it('tell the phone that a TV has the latest setup', async () => {
    const cloud = await createCloud();
    const [phone] = await Promise.all([startPhone(cloud), startTv(cloud)]);

    phone.getSync().editConfig({ daysToShow: 7 });

    await waitForExpectation(() =>
      expect(phone.getSettings().tvStatuses).toMatchObject([
        { name: 'Test device', hasLatestSetup: true },
      ]),
    );
  });

  it('tell the phone that an offline TV lacks it', async () => {
    const cloud = await createCloud();
    const [phone, tv] = await Promise.all([startPhone(cloud), startTv(cloud)]);
    await waitUntil(() => phone.getSettings().tvStatuses?.[0]?.hasLatestSetup);

    tv.setNetworkMode('refused');
    phone.getSync().editConfig({ daysToShow: 7 });
    await phone.getSync().publishChanges();

    expect(phone.getSettings()).toMatchObject({
      cloudStatus: 'synced',
      tvStatuses: [{ hasLatestSetup: false }],
    });
  });
});
