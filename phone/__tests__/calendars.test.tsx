import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, setAppState } from '../../tests/support/renderRoutes';
import { renderSection } from './renderPhone';

describe('Calendars', () => {
  it('publishes a ticked calendar', async () => {
    const { cloud } = await renderSection('Calendars');

    await pressButton('Work', 'checkbox');

    await waitFor(async () =>
      expect(JSON.stringify(await cloud.fetchSnapshot())).toContain('Budget review'),
    );
  });

  it('publishes without the debounce when the app leaves the foreground', async () => {
    const { cloud } = await renderSection('Calendars');
    await pressButton('Show more days');
    jest.clearAllTimers();

    setAppState('background');

    await waitFor(async () => expect((await cloud.fetchConfig())?.daysToShow).toBe(4));
  });

  it.each([
    ['Show more days', 14],
    ['Show fewer days', 1],
  ])('stops "%s" at %d', async (name, expected) => {
    const { getConfig } = await renderSection('Calendars');

    for (let pressCount = 0; pressCount < 12; pressCount += 1) await pressButton(name);

    expect(getConfig()?.daysToShow).toBe(expected);
  });

  it('offers "Show as Busy" for each selected calendar', async () => {
    await renderSection('Calendars');

    expect(await screen.findAllByRole('switch', { name: /Show as Busy/ })).toHaveLength(4);
  });

  it('keeps a calendar private after it is unticked and ticked again', async () => {
    await renderSection('Calendars');

    await pressButton('Sports, Show as Busy', 'switch');
    await pressButton('Sports', 'checkbox');
    await pressButton('Sports', 'checkbox');

    expect(screen.getByRole('switch', { name: 'Sports, Show as Busy' })).toBeChecked();
  });

  it('lists the calendars once access is allowed', async () => {
    await renderSection('Calendars', 'new-account');

    await pressButton('Allow');

    expect(await screen.findByRole('checkbox', { name: 'Family' })).not.toBeChecked();
  });

  it.each([
    ['no-calendars', 'No calendars on this device'],
    ['denied', 'Not allowed — open Settings'],
    ['read-error', 'Your calendars could not be read'],
    ['android', /Hidden or not synced/],
  ] as const)('in scenario %s, reads "%s"', async (scenario, expected) => {
    await renderSection('Calendars', scenario);

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe('Reminder lists', () => {
  if (Platform.OS === 'ios') {
    it('unticks a list', async () => {
      const { getConfig } = await renderSection('Reminders');

      await pressButton('Chores', 'checkbox');

      expect(getConfig()?.reminderListIds).toEqual(['homework', 'bills']);
    });
  } else {
    it('explains that Android has none', async () => {
      await renderSection('Reminders');

      expect(await screen.findByText('Android has no system reminders')).toBeVisible();
    });
  }
});
