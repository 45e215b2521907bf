import { waitUntil } from '@mantel/dev-common/waitUntil';
import { createTvAccountStore } from '../../tv/sync/tvSession';
import type { TestCloud } from './testCloud';
import { startDevice, type DeviceOptions } from './testDevice';

export type TestTv = Awaited<ReturnType<typeof installTvApp>>;

export async function installTvApp({ household }: TestCloud, options?: DeviceOptions) {
  const device = await startDevice(household, createTvAccountStore, options);
  const getBoard = () => device.getSession().boardStore.getState();
  return Object.assign(device, {
    getBoard,
    hasEvent: (title: string) =>
      getBoard().snapshot?.events.some((event) => event.title === title) === true,
  });
}

/** Returns a TV that is signed in and has received the seeded board. */
export async function startTv(cloud: TestCloud, options?: DeviceOptions): Promise<TestTv> {
  const tv = await installTvApp(cloud, options);
  await tv.signIn(cloud.email);
  await waitUntil(() => tv.getBoard().snapshot && tv.getBoard().photo);
  return tv;
}
