import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceMinutes, fillFields, pressButton } from '../../tests/support/renderRoutes';
import { renderTv } from './renderTv';

async function renderWeather() {
  const rendered = await renderTv();
  await screen.findByText('Partly cloudy');
  return rendered;
}

it('shows six hours, seven days and the attribution', async () => {
  await renderWeather();

  expect(screen.getAllByTestId('forecast-hour')).toHaveLength(6);
  expect(screen.getAllByTestId('forecast-day')).toHaveLength(7);
  expect(screen.getByText('Sample forecast')).toBeVisible();
});

it('refetches every 15 minutes', async () => {
  const { tv } = await renderWeather();

  await advanceMinutes(31);

  expect(tv.weatherSource.requestCount).toBe(3);
});

describe('with the network down from 10:05, at 10:42', () => {
  async function renderOutage() {
    const { tv } = await renderTv('winter', { time: '2027-02-10T10:00:00Z' });
    await screen.findByText('Sample forecast');
    jest.setSystemTime(Date.parse('2027-02-10T10:05:00Z'));
    tv.weatherSource.isFailing = true;
    tv.setNetworkMode('refused');
    act(() => tv.setConnected(false));
    await advanceMinutes(37);
    return tv;
  }

  it('the board gives the start of the outage and the age of the forecast', async () => {
    await renderOutage();

    expect(screen.getByTestId('board')).toHaveTextContent(
      /Offline since 10:05.*-12°.*Updated 42 min ago/,
    );
  });

  it('everything resumes when the network returns', async () => {
    const tv = await renderOutage();

    tv.weatherSource.isFailing = false;
    tv.setNetworkMode('online');
    act(() => tv.setConnected(true));

    await waitFor(() => expect(screen.queryAllByText(/Offline since|Updated/)).toHaveLength(0));
  });

  it('the forecast survives a restart', async () => {
    const tv = await renderOutage();
    screen.unmount();

    await tv.killApp();
    await tv.launchApp();

    expect(tv.getSession().queryClient.getQueryData(['weather', 45.52, -122.68])).toMatchObject({
      current: { tempC: -12 },
    });
  });
});

it('offers to connect a home when the source needs one', async () => {
  await renderTv('no-home');

  await pressButton('Connect a home');

  expect(screen.getByText(/Add your Home Assistant/)).toBeVisible();
});

it('never shows a forecast under the name of another place', async () => {
  const { tv } = await renderWeather();
  tv.weatherSource.isFailing = true;

  for (const name of ['Status', 'Weather location', 'Mumbai, India', 'Close']) {
    await pressButton(name);
  }

  expect(await screen.findByText('Forecast unavailable')).toBeVisible();
});

describe('the location screen', () => {
  async function openLocationScreen(services = {}): Promise<void> {
    await renderTv({ hasNoLocation: true }, { services });
    await pressButton('Set location');
  }

  it('lists the homes first', async () => {
    await openLocationScreen();

    expect(screen.getAllByLabelText(/, /)[0]).toHaveAccessibleName('Maple Street, Your home');
  });

  it('saves a city that is found without its accents', async () => {
    await openLocationScreen();

    await fillFields({ Search: ' ZURICH ' });
    await pressButton('Zürich, Switzerland');

    await waitFor(() =>
      expect(screen.getByTestId('panel-weather')).toHaveTextContent(/Partly cloudy.*Zürich/),
    );
  });

  it('can be browsed by letter without typing', async () => {
    await openLocationScreen();

    fireEvent(screen.getByRole('tab', { name: 'Places: A' }), 'focus');

    expect(screen.getByRole('button', { name: 'Aachen, Germany' })).toBeVisible();
  });

  it("offers the TV's own location only on Android", async () => {
    await openLocationScreen();

    expect(screen.queryAllByText("Use this TV's location")).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it("saves the TV's own location", async () => {
    await openLocationScreen({ getTvCoordinates: async () => ({ latitude: 1, longitude: 2 }) });

    await pressButton("Use this TV's location");

    expect(await screen.findByText('Your location')).toBeVisible();
  });

  it('says when the TV cannot be located', async () => {
    await openLocationScreen({ getTvCoordinates: () => Promise.reject(new Error('No fix')) });

    await pressButton("Use this TV's location");

    expect(await screen.findByText('Location unavailable. Choose a place instead')).toBeVisible();
  });
});
