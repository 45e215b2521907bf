import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../tests/support/renderRoutes';
import { layOutPreview, renderSection } from './renderPhone';

describe('Panels', () => {
  it('removes a panel from the preview when it is turned off', async () => {
    await renderSection('Panels');
    layOutPreview();
    expect(screen.getByTestId('panel-weather')).toBeVisible();

    await pressButton('Weather', 'switch');

    expect(screen.queryByTestId('panel-weather')).toBeNull();
  });

  it.each([
    ['Home', 'moveUp', ['reminders', 'weather', 'home', 'cameras']],
    ['Reminders', 'moveDown', ['weather', 'reminders', 'cameras', 'home']],
    ['Reminders', 'moveUp', ['reminders', 'weather', 'cameras', 'home']],
  ])('applies to %s the accessibility action %s', async (name, actionName, expected) => {
    const { getConfig } = await renderSection('Panels');

    fireEvent(screen.getByRole('switch', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getConfig()?.rightColumnOrder).toEqual(expected);
  });
});

describe('Night mode', () => {
  async function pickStartTime(date: Date): Promise<void> {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    if (Platform.OS === 'ios') {
      return fireEvent(screen.getByLabelText('Start time'), 'change', event);
    }
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, date));
    await pressButton('10:30 PM Start time');
  }

  it('is turned on with its default hours', async () => {
    const { getConfig } = await renderSection('Night mode', 'gradient');

    await pressButton(/^Night mode/, 'switch');

    expect(getConfig()?.nightMode).toEqual({ enabled: true, startTime: '22:30', endTime: '06:00' });
  });

  it("takes its start from the platform's time picker", async () => {
    const { getConfig } = await renderSection('Night mode');

    await pickStartTime(new Date('2000-01-01T21:05Z'));

    expect(getConfig()?.nightMode.startTime).toBe('21:05');
  });
});

it.each([
  ['24-hour', { clockFormat: '24h' }],
  ['°C', { temperatureUnit: 'celsius' }],
])('Clock and units overrides the format with %s', async (name, expected) => {
  const { getConfig } = await renderSection('Clock and units');

  await pressButton(name, 'radio');

  expect(getConfig()).toMatchObject(expected);
});
