import '@expo/metro-runtime';
import * as Calendar from 'expo-calendar';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { createFakeCalendarApi } from '@mantel/dev-common/calendar/fakeCalendar';
import { createDevServices, getScenario, IS_BROWSER } from '@mantel/dev-common/devServices';
import { createFakePhotoLibrary } from '@mantel/dev-common/fakePhotoLibrary';
import { SOURCE_INSTALLATION_ID } from '@mantel/dev-common/household';
import { registerDevApp } from '@mantel/dev-common/registerDevApp';
import { signInAs } from '@mantel/dev-common/signInSteps';
import { NativeTimePicker } from '@/components/ui/NativeTimePicker';
import { PhoneApp } from '@/PhoneApp';
import { registerBackgroundTask } from '@/services/backgroundTask';
import { createCalendarSource } from '@/services/createCalendarSource';
import { decodeImage } from '@/services/decodeImage';
import type { PhoneServices } from '@/services/phoneServices';
import { photoLibrary } from '@/services/photoLibrary';
import { createPhoneAccountStore, publishInBackground } from '@/sync/phoneSession';
import { BrowserTimePicker } from './BrowserTimePicker';
import { preparePhoneSession } from './preparePhoneSession';
import { SCENARIOS, type PhoneScenario } from './scenarios';

async function startScenario(scenario: PhoneScenario): Promise<PhoneServices> {
  const {
    services: commonServices,
    environment,
    email,
  } = await createDevServices(scenario, 'Family iPhone');
  // The seeded selection names the fake calendars. A device has its own, so it must take over.
  if (IS_BROWSER && email) {
    await commonServices.storage.setItem('installationId', JSON.stringify(SOURCE_INSTALLATION_ID));
  }
  const syncServices = {
    ...commonServices,
    calendarSource: IS_BROWSER
      ? createCalendarSource(
          createFakeCalendarApi(environment.calendar),
          scenario.platform ?? 'ios',
        )
      : createCalendarSource(Calendar, Platform.OS),
  };
  const services: PhoneServices = {
    ...syncServices,
    accountStore: createPhoneAccountStore(syncServices),
    decodeImage,
    photoLibrary: IS_BROWSER ? createFakePhotoLibrary(photoLibrary.pickPhoto) : photoLibrary,
    TimePicker: IS_BROWSER ? BrowserTimePicker : NativeTimePicker,
    openSystemSettings: IS_BROWSER
      ? async () => alert('On a phone, this opens Settings.')
      : openSettings,
  };
  if (email) await preparePhoneSession(await signInAs(services, email), scenario);
  return services;
}

const servicesPromise = startScenario(getScenario(SCENARIOS));
if (!IS_BROWSER) {
  void registerBackgroundTask(async () =>
    publishInBackground((await servicesPromise).accountStore),
  );
}
registerDevApp(PhoneApp, servicesPromise);
