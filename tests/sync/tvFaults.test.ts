import { MINUTE_MS } from '@mantel/common/constants/time';
import { writeConfigPatch } from '@mantel/common/firebase/boardWriteService';
import { waitForDuration, waitUntil } from '@mantel/dev-common/waitUntil';
import { startClock } from '../support/clock';
import { createCloud } from '../support/testCloud';
import { startTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

beforeEach(() => startClock());

it.each(['refused', 'blackHole'] as const)(
  'has the stored board and photo before Auth answers, with the network %s',
  async (mode) => {
    const tv = await startTv(await createCloud());
    const { config, snapshot, photo } = tv.getBoard();
    await tv.killApp();

    tv.setNetworkMode(mode);
    await tv.launchApp();

    expect(tv.services.firebase.auth.currentUser).toBeNull();
    expect(tv.getBoard()).toEqual(expect.objectContaining({ config, snapshot, photo }));
  },
);

it('keeps the stored board when the offline SDK reports its documents as missing', async () => {
  const tv = await startTv(await createCloud());
  await tv.killApp();

  tv.setNetworkMode('refused');
  await tv.launchApp();
  await waitUntil(() => tv.getBoard().offlineSinceMs);

  expect([tv.getBoard().config?.daysToShow, tv.hasEvent('Soccer practice')]).toEqual([3, true]);
});

describe('acceptance check 11', () => {
  async function startDisconnectedTv() {
    const cloud = await createCloud();
    const tv = await startTv(cloud);
    tv.setNetworkMode('refused');
    tv.setConnected(false);
    await writeConfigPatch(cloud.database, { daysToShow: 7 });
    return tv;
  }

  it('a disconnected TV keeps its data and records since when it is offline', async () => {
    const tv = await startDisconnectedTv();

    expect(tv.getBoard()).toMatchObject({
      config: { daysToShow: 3 },
      offlineSinceMs: expect.any(Number),
    });
  });

  it('a connectivity event clears the indicator and refreshes the board', async () => {
    const tv = await startDisconnectedTv();

    tv.setNetworkMode('online');
    tv.setConnected(true);

    await waitForExpectation(
      () =>
        expect(tv.getBoard()).toMatchObject({ config: { daysToShow: 7 }, offlineSinceMs: null }),
      10_000,
    );
  });

  it('the 15 s poll does the same without a connectivity event', async () => {
    const tv = await startDisconnectedTv();

    tv.setNetworkMode('online');
    await jest.advanceTimersByTimeAsync(15_000);

    await waitForExpectation(
      () =>
        expect(tv.getBoard()).toMatchObject({ config: { daysToShow: 7 }, offlineSinceMs: null }),
      10_000,
    );
  });
});

it('detects a black hole with the 5-minute poll', async () => {
  const tv = await startTv(await createCloud());

  tv.setNetworkMode('blackHole');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS + 10_000);

  expect(tv.getBoard().offlineSinceMs).toEqual(expect.any(Number));
});

it('downloads a photo once, across edits and a restart', async () => {
  const cloud = await createCloud();
  const tv = await startTv(cloud);
  const receivedBefore = tv.firestoreByteCounts.received;

  await tv.killApp();
  await tv.launchApp();
  await writeConfigPatch(cloud.database, { wallpaper: { dim: 0.6 } });
  await waitUntil(() => tv.getBoard().config?.wallpaper.dim === 0.6);
  await waitForDuration(300);

  expect(tv.firestoreByteCounts.received - receivedBefore).toBeLessThan(
    cloud.household.photo.jpegBase64.length,
  );
});
