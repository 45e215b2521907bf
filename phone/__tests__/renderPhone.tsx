import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakePhotoLibrary } from '@mantel/dev-common/fakePhotoLibrary';
import { createHousehold } from '@mantel/dev-common/household';
import { preparePhoneSession } from '@mantel/dev-phone/preparePhoneSession';
import { SCENARIOS, type PhoneScenario } from '@mantel/dev-phone/scenarios';
import { NativeTimePicker } from '@/components/ui/NativeTimePicker';
import { ServicesContext } from '@/hooks/useServices';
import type { PhoneServices } from '@/services/phoneServices';
import { startClock } from '../../tests/support/clock';
import { pressButton, renderRoutes } from '../../tests/support/renderRoutes';
import { createCloud } from '../../tests/support/testCloud';
import { installPhoneApp } from '../../tests/support/testPhone';

/** Renders the phone app in a dev scenario, against the emulators, on Friday 14 May 2027 at 3:35 PM. */
export async function renderPhone(
  scenarioName: keyof typeof SCENARIOS = 'board',
  overrides: Partial<PhoneServices> = {},
) {
  const scenario: PhoneScenario = SCENARIOS[scenarioName];
  startClock();
  const household = createHousehold('UTC');
  const platform = scenario.platform ?? Platform.OS;
  if (platform === 'android') household.config.reminderListIds = [];
  scenario.editHousehold?.(household);
  const cloud = await createCloud({ household, isEmpty: scenario.account === 'empty' });
  const phone = await installPhoneApp(cloud, { emulator: scenario.faultyCloud, platform });
  scenario.editEnvironment?.(phone);
  if (scenario.account !== 'none') {
    await preparePhoneSession(await phone.signIn(cloud.email), scenario);
  }

  const services: PhoneServices = {
    ...phone.services,
    calendarSource: phone.calendarSource,
    photoLibrary: createFakePhotoLibrary(async () => null),
    decodeImage: () => Promise.reject(new Error('The image cannot be decoded')),
    TimePicker: NativeTimePicker,
    openSystemSettings: jest.fn(),
    ...overrides,
  };
  renderRoutes('phone', ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  ));
  await screen.findAllByRole('button');
  return { phone, cloud, services, getConfig: () => phone.getSettings().config };
}

/** Renders a scenario and opens the section of Board Setup with `title`. */
export async function renderSection(title: string, ...parameters: Parameters<typeof renderPhone>) {
  const rendered = await renderPhone(...parameters);
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title},`)));
  return rendered;
}

export async function selectMenuItem(label: string): Promise<void> {
  await pressButton('Open menu');
  await pressButton(label, 'menuitem');
}

/** Returns the preview, after the layout event that gives it a width. */
export function layOutPreview() {
  const preview = screen.getByLabelText(/^Preview of your board/);
  fireEvent(preview, 'layout', { nativeEvent: { layout: { width: 358 } } });
  return preview;
}
