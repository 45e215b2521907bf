import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setAppState } from '../../tests/support/renderRoutes';
import { renderPhone, selectMenuItem } from './renderPhone';

it('requests one permission at a time on Welcome', async () => {
  await renderPhone('welcome');
  expect(await screen.findAllByText('Allowed')).toHaveLength(1);

  await pressButton('Allow Photos');

  await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(2));
});

it('leads from the Home row of Welcome to adding a home', async () => {
  await renderPhone('welcome');

  await pressButton('Connect Home');

  expect(await screen.findByLabelText('Address')).toBeVisible();
});

it('opens Settings from a denied permission', async () => {
  const { services } = await renderPhone('denied');
  await selectMenuItem('Permissions');

  await pressButton('Calendars, Not allowed — open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('rechecks permissions on return from Settings', async () => {
  const { phone } = await renderPhone('denied');
  await selectMenuItem('Permissions');
  await screen.findAllByText('Not allowed — open Settings');

  setAppState('background');
  phone.calendar.permissions.event = 'granted';
  setAppState('active');

  expect(await screen.findByText('Allowed')).toBeVisible();
});

it('shows reminders as unavailable on Android, not as denied', async () => {
  await renderPhone('android');

  await selectMenuItem('Permissions');

  expect(await screen.findByText('Not available on Android')).toBeVisible();
});
