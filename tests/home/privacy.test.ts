import { homeAssistantDriver } from '@mantel/common/home/homeAssistant/homeAssistantDriver';
import { createHomeServices } from '@mantel/common/home/homeServices';
import { createHousehold } from '@mantel/dev-common/household';
import { createMemoryStorage } from '@mantel/dev-common/memoryStorage';
import { signInToHomes } from '@mantel/dev-common/signInSteps';
import { HUB_PASSWORD } from '@mantel/dev-common/testLogins';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { startHubServer } from '../support/hubServer/hubServer';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';

const PRIVATE_DATA_PATTERN = new RegExp(
  `${HUB_PASSWORD}|-secret-|camera_proxy|jpeg-bytes|stream-token|locked|brightness`,
);

it('keeps tokens, passwords, images and accessory states out of Firestore and AsyncStorage', async () => {
  const server = await startHubServer();
  const [cameraId, lockId] = ['maple:camera.porch', 'maple:registry-Front-Door'];
  const household = createHousehold('UTC');
  Object.assign(household.config, {
    homes: [{ id: 'maple', name: 'Maple Street', url: server.url }],
    cameraIds: [cameraId],
    accessoryIds: [lockId],
  });
  const cloud = await createCloud({ household });
  const services = {
    createHomeServices: (uid: string) =>
      createHomeServices(uid, createMemoryStorage(), homeAssistantDriver),
  };
  const [phone, tv] = await Promise.all([
    startPhone(cloud, { services }),
    startTv(cloud, { services }),
  ]);
  const { homeHub } = tv.getSession().home;

  await Promise.all([phone, tv].map((device) => signInToHomes(device.getSession().home)));
  server.updateEntity('lock.front_door', 'unlocked');
  await waitUntil(() => homeHub.getAccessoryStates().get(lockId)?.lockState === 'unlocked');
  await fetch(await waitUntil(() => homeHub.getStillUrl(cameraId)));
  await homeHub.getLiveUrl(cameraId);
  await phone.getSync().syncNow();
  await waitUntil(() => phone.getSettings().tvStatuses?.[0]?.hasLatestSetup);

  expect(
    JSON.stringify([
      await cloud.fetchRawDocuments(),
      ...phone.storageEntries,
      ...tv.storageEntries,
    ]),
  ).not.toMatch(PRIVATE_DATA_PATTERN);
});
