import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { waitForDuration, waitUntil } from '@mantel/dev-common/waitUntil';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';
import { waitForExpectation } from '../support/waitForExpectation';

describe.each([
  ['phone', startPhone],
  ['TV', startTv],
] as const)('the %s', (_name, startApp) => {
  it('stays signed in across a restart', async () => {
    const cloud = await createCloud();
    const device = await startApp(cloud);

    await device.killApp();
    await device.launchApp();
    await device.services.firebase.auth.authStateReady();

    expect(device.services.firebase.auth.currentUser?.uid).toBe(cloud.uid);
  });

  it('stores nothing of an account after another one signs in', async () => {
    const [firstCloud, secondCloud] = await Promise.all([
      createCloud(),
      createCloud({ isEmpty: true }),
    ]);
    const device = await startApp(firstCloud);
    await signInToHomes(device.getSession().home);

    await device.signOut();
    await device.signIn(secondCloud.email);
    await waitForDuration(2_500);

    const storedText = JSON.stringify([...device.storageEntries, ...device.secureEntries]);
    expect(storedText).not.toMatch(
      new RegExp(`${firstCloud.uid}|${firstCloud.email}|Soccer|Maple|dusk|hub-token`),
    );
  });

  it('keeps its installationId across sign-out', async () => {
    const cloud = await createCloud();
    const device = await startApp(cloud);
    const { installationId } = device.getSession();

    await device.signOut();

    expect((await device.signIn(cloud.email)).installationId).toBe(installationId);
  });
});

it('never sends a write that was queued before sign-out', async () => {
  const [firstCloud, secondCloud] = await Promise.all([
    createCloud(),
    createCloud({ isEmpty: true }),
  ]);
  const phone = await startPhone(firstCloud);
  phone.setNetworkMode('refused');
  phone.getSync().editConfig({ daysToShow: 7 });
  void phone.getSync().publishChanges();
  await waitForDuration(100);

  await phone.signOut();
  phone.setNetworkMode('online');
  for (const { email } of [secondCloud, firstCloud]) {
    (await phone.signIn(email)).sync.setAppActive(true);
    await waitUntil(() => phone.getSettings().cloudStatus === 'synced');
  }

  expect(await secondCloud.fetchRawDocuments()).toEqual([]);
  expect((await firstCloud.fetchConfig())?.daysToShow).toBe(3);
});

it('gives the TV the board and photo of the next account', async () => {
  const [firstCloud, secondCloud] = await Promise.all([createCloud(), createCloud()]);
  const tv = await startTv(firstCloud);

  await tv.signOut();
  await tv.signIn(secondCloud.email);

  await waitForExpectation(() =>
    expect(tv.getBoard()).toMatchObject({
      config: { daysToShow: 3 },
      photo: { photoAssetRef: 'dusk' },
    }),
  );
});
