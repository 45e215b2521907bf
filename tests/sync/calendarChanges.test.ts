import { getNextUp } from '@mantel/common/board/nextUp';
import { listNotices } from '@mantel/common/board/notices';
import { buildSchedule } from '@mantel/common/board/schedule';
import { HOUR_MS, MINUTE_MS } from '@mantel/common/constants/time';
import { createTimedEvent } from '@mantel/dev-common/calendar/sampleCalendar';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { publishInBackground } from '../../phone/sync/phoneSession';
import { startClock } from '../support/clock';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

beforeEach(() => startClock());

describe('acceptance check 3: an event added in 10 minutes becomes next up', () => {
  async function startDevices() {
    const cloud = await createCloud();
    const [phone, tv] = await Promise.all([startPhone(cloud), startTv(cloud)]);
    return {
      phone,
      addEvent: () =>
        phone.calendar.events.push(
          createTimedEvent('family', 'Plumber', Date.now() + 10 * MINUTE_MS),
        ),
      getNextTitle: () =>
        getNextUp(
          buildSchedule(cloud.household.config, tv.getBoard().snapshot),
          Date.now(),
          tv.locale,
        ).event?.title,
    };
  }

  it('while the app is active', async () => {
    const { addEvent, getNextTitle } = await startDevices();

    addEvent();
    await jest.advanceTimersByTimeAsync(20_000);

    await waitForExpectation(() => expect(getNextTitle()).toBe('Plumber'), 10_000);
  });

  it('when the app comes to the foreground', async () => {
    const { phone, addEvent, getNextTitle } = await startDevices();
    phone.getSync().setAppActive(false);
    await phone.getSync().publishChanges();

    addEvent();
    phone.getSync().setAppActive(true);

    await waitForExpectation(() => expect(getNextTitle()).toBe('Plumber'), 10_000);
  });

  it('when the background task runs in a new process', async () => {
    const { phone, addEvent, getNextTitle } = await startDevices();
    await phone.killApp();

    addEvent();
    void phone.launchApp();
    await publishInBackground(phone.services.accountStore);

    await waitForExpectation(() => expect(getNextTitle()).toBe('Plumber'));
  });
});

describe.each([
  ['a revoked permission', { permissions: { event: 'denied', reminder: 'denied' } }, 'denied'],
  ['a failed read', { isFailing: true }, 'failed'],
])('after %s', (_name, fault, expectedFailure) => {
  async function startFaultyPhone() {
    const cloud = await createCloud();
    const phone = await startPhone(cloud);
    const documentsBefore = await cloud.fetchRawDocuments();
    Object.assign(phone.calendar, fault);
    await phone.getSync().publishChanges();
    return { cloud, phone, documentsBefore };
  }

  it('the selection and the published items stay', async () => {
    const { cloud, documentsBefore } = await startFaultyPhone();

    expect(await cloud.fetchRawDocuments()).toEqual(documentsBefore);
  });

  it('they also stay when the phone signs out and in again', async () => {
    const { cloud, phone, documentsBefore } = await startFaultyPhone();

    await phone.signOut();
    (await phone.signIn(cloud.email)).sync.setAppActive(true);
    await waitUntil(() => phone.getSettings().config);
    await phone.getSync().publishChanges();

    expect(await cloud.fetchRawDocuments()).toEqual(documentsBefore);
  });

  it('the settings name the failure', async () => {
    const { phone } = await startFaultyPhone();

    expect(phone.getSettings().readFailures.event).toBe(expectedFailure);
  });

  it('unticking a calendar still removes the published events', async () => {
    const { cloud, phone } = await startFaultyPhone();

    phone.getSync().editSelection({ calendarIds: ['family'] });
    await phone.getSync().publishChanges();

    expect((await cloud.fetchSnapshot())?.events).toEqual([]);
  });
});

describe('with an unchanged calendar and only the background task', () => {
  async function startIdlePhone() {
    const cloud = await createCloud();

    const phone = await startPhone(cloud);
    phone.getSync().setAppActive(false);

    async function runTaskAfter(delayMs: number) {
      jest.setSystemTime(Date.now() + delayMs);
      await publishInBackground(phone.services.accountStore);
      return cloud.fetchSnapshot();
    }
    return { cloud, runTaskAfter, firstSnapshot: await cloud.fetchSnapshot() };
  }

  it('the snapshot is not rewritten within 6 h, though events end', async () => {
    const { runTaskAfter, firstSnapshot } = await startIdlePhone();

    expect(await runTaskAfter(5.9 * HOUR_MS)).toEqual(firstSnapshot);
  });

  it('the snapshot is rewritten after 6 h', async () => {
    const { runTaskAfter } = await startIdlePhone();

    expect((await runTaskAfter(6 * HOUR_MS))?.generatedAt).toMatch(/^2027-05-14T21:3/);
  });

  it('the stale notice never appears in three days', async () => {
    const { cloud, runTaskAfter } = await startIdlePhone();

    for (let runIndex = 0; runIndex < 36; runIndex += 1) {
      const snapshot = await runTaskAfter(2 * HOUR_MS);

      expect(listNotices(cloud.household.config, snapshot, Date.now() + 2 * HOUR_MS)).toEqual([]);
    }
  });
});
