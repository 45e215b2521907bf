import { act, screen, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { writeConfigPatch } from '@mantel/common/firebase/boardWriteService';
import { advanceMinutes, advanceTime, setAppState } from '../../tests/support/renderRoutes';
import { startPhone } from '../../tests/support/testPhone';
import { getPanel, renderTv } from './renderTv';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function getAgendaRow(title: string) {
  const [row] = screen
    .getAllByTestId('agenda-row')
    .filter((element) => within(element).queryByText(title));
  return within(row ?? screen.getByText(title));
}

describe('acceptance check 2: after two calendars are published for 3 days', () => {
  beforeEach(async () => {
    const { cloud } = await renderTv('waiting');
    const phone = await startPhone(cloud);
    phone.getSync().editSelection({ calendarIds: ['sports', 'household'] });
    await screen.findByText('Car service');
  });

  it('the agenda lists only their events in those days', () => {
    const titles = screen
      .getAllByTestId('agenda-row')
      .map((row) => within(row).getAllByText(/./)[1]?.props.children);

    expect(titles).toEqual([
      'Soccer practice',
      'Farmers market',
      'Car service',
      'Flight to Denver',
    ]);
  });

  it('each event has the colour of its calendar', () => {
    expect(getAgendaRow('Soccer practice').getByTestId('event-color')).toHaveStyle({
      backgroundColor: '#5FD68B',
    });
    expect(getAgendaRow('Car service').getByTestId('event-color')).toHaveStyle({
      backgroundColor: '#58AEFF',
    });
  });
});

it('acceptance check 4: lists a reminder that was due yesterday first, as overdue', async () => {
  await renderTv();

  expect(screen.getAllByTestId('reminder-row')[0]).toHaveTextContent('Return library booksOverdue');
});

it('acceptance check 12: keeps the screen awake for 30 minutes without input', async () => {
  await renderTv();
  await waitFor(() => expect(activateKeepAwakeAsync).toHaveBeenCalledWith('board'));
  jest.mocked(deactivateKeepAwake).mockClear();

  await advanceMinutes(30);

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('shows the clock, the date and the next event', async () => {
  await renderTv();

  expect(screen.getByTestId('board-header')).toHaveTextContent(
    /^3:35PMFriday, May 14Next upSoccer practicein 25 min/,
  );
});

describe('the clock', () => {
  it('changes within 1 s of a clock correction', async () => {
    await renderTv();

    jest.setSystemTime(Date.parse('2027-05-14T09:07:30Z'));
    await advanceTime(1_000);

    expect(screen.getByText('9:07')).toBeVisible();
  });

  it('changes with the minute, through a DST change', async () => {
    const { tv } = await renderTv();
    tv.locale.timeZone = 'America/New_York';
    jest.setSystemTime(Date.parse('2027-03-14T01:59:00-05:00'));

    await advanceMinutes(1);

    expect(screen.getByText('3:00')).toBeVisible();
  });
});

it('takes its formats from the locale of the TV on resume', async () => {
  const { tv } = await renderTv();

  Object.assign(tv.locale, {
    languageTag: 'en-GB',
    clockFormat: '24h',
    temperatureUnit: 'celsius',
  });
  setAppState('active');

  expect(screen.getByTestId('board')).toHaveTextContent(/^15:35Friday,? 14 May.*Nursery21°/);
});

it('applies the format overrides of the config', async () => {
  await renderTv('winter');

  expect(screen.getByTestId('board')).toHaveTextContent(/^15:35Friday, May 14.*Nursery21°/);
});

it('draws the enabled panels in the saved order', async () => {
  const { cloud } = await renderTv();

  await writeConfigPatch(cloud.database, {
    panels: { weather: false },
    rightColumnOrder: ['home', 'reminders', 'weather', 'cameras'],
  });

  await waitFor(() =>
    expect(screen.getAllByTestId(/^panel-/).map(({ props }) => props.testID)).toEqual([
      'panel-agenda',
      'panel-home',
      'panel-reminders',
      'panel-cameras',
    ]),
  );
});

it.each([
  ['nothing-selected', 'agenda', 'Nothing selected'],
  ['nothing-selected', 'reminders', 'Nothing selected'],
  ['nothing-selected', 'home', 'Nothing selected'],
  ['nothing-due', 'agenda', 'No events'],
  ['nothing-due', 'reminders', 'Nothing due'],
  ['not-synced', 'agenda', 'Not synced yet'],
  ['no-home', 'cameras', 'TV is not a home hub'],
  ['hub-signed-out', 'home', 'TV is not a home hub'],
  ['hub-offline', 'home', 'No response'],
] as const)('in scenario %s, the %s panel reads "%s"', async (scenario, panelKey, expected) => {
  await renderTv(scenario);

  expect(getPanel(panelKey).getAllByText(expected)[0]).toBeVisible();
});

it('shows the alert and every notice at once', async () => {
  await renderTv('overflow');

  expect(screen.getByTestId('board-header')).toHaveTextContent(
    /Back Door 37 unlocked.*Open the phone app to refresh.*Update the TV app.*Offline since Thu 10:35 AM/,
  );
});

it('acceptance check 11: shows "Offline since" over the data, until the network returns', async () => {
  const { tv } = await renderTv();

  act(() => tv.setConnected(false));
  expect(screen.getByTestId('board')).toHaveTextContent(/Offline since 3:35 PM.*Piano lesson/);

  act(() => tv.setConnected(true));
  await waitFor(() => expect(screen.queryByText(/Offline since/)).toBeNull());
});

describe('a panel that throws', () => {
  async function renderFailingCameras() {
    const { tv } = await renderTv();
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const stillSpy = jest
      .spyOn(tv.getSession().home.homeHub, 'getStillUrl')
      .mockImplementation(() => {
        throw new Error('Injected fault');
      });
    setAppState('background');
    setAppState('active');
    [consoleSpy, stillSpy].forEach((spy) => spy.mockRestore());
  }

  it('shows its own error between the working panels', async () => {
    await renderFailingCameras();

    expect(screen.getByTestId('board')).toHaveTextContent(
      /Piano lesson.*CamerasSomething went wrong.*Front DoorLocked/,
    );
  });

  it('recovers with the next minute', async () => {
    await renderFailingCameras();

    await advanceMinutes(1);

    expect(getPanel('cameras').getByText('Front Porch')).toBeVisible();
  });
});
