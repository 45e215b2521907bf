import { createFakeCalendarApi } from '@mantel/dev-common/calendar/fakeCalendar';
import { SOURCE_INSTALLATION_ID } from '@mantel/dev-common/household';
import { waitUntil } from '@mantel/dev-common/waitUntil';
import { createCalendarSource } from '../../phone/services/createCalendarSource';
import { createPhoneAccountStore } from '../../phone/sync/phoneSession';
import type { TestCloud } from './testCloud';
import { startDevice, type DeviceOptions } from './testDevice';

export interface PhoneOptions extends DeviceOptions {
  /** By default the phone is the source device of the seeded board. */
  installationId?: string;
  platform?: string;
}

export type TestPhone = Awaited<ReturnType<typeof installPhoneApp>>;

export async function installPhoneApp({ household }: TestCloud, options: PhoneOptions = {}) {
  const { installationId = SOURCE_INSTALLATION_ID, platform = 'ios' } = options;
  const calendarSource = createCalendarSource(createFakeCalendarApi(household.calendar), platform);
  const device = await startDevice(
    household,
    (services) => {
      void services.storage.setItem('installationId', JSON.stringify(installationId));
      return createPhoneAccountStore({ ...services, calendarSource });
    },
    options,
  );
  return Object.assign(device, {
    calendarSource,
    getSync: () => device.getSession().sync,
    getSettings: () => device.getSession().sync.settingsStore.getState(),
  });
}

/** Returns a phone that is signed in, in the foreground and synced. */
export async function startPhone(cloud: TestCloud, options?: PhoneOptions): Promise<TestPhone> {
  const phone = await installPhoneApp(cloud, options);
  const { sync } = await phone.signIn(cloud.email);
  sync.setAppActive(true);
  await waitUntil(() => phone.getSettings().config);
  await sync.publishChanges();
  return phone;
}
