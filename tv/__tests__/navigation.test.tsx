import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../tests/support/renderRoutes';
import { startPhone } from '../../tests/support/testPhone';
import { getPanel, pressRemoteKey, renderTv } from './renderTv';

describe('overflow', () => {
  it.each([
    ['reminders', 'reminder-row', 3, '+97 more'],
    ['cameras', 'camera-tile', 2, '+10 more'],
    ['home', 'accessory-tile', 5, '+55 more'],
  ] as const)(
    'the %s panel counts exactly what it hides',
    async (panelKey, testId, visibleCount, expected) => {
      await renderTv('overflow');

      expect(getPanel(panelKey).getAllByTestId(testId)).toHaveLength(visibleCount);
      expect(getPanel(panelKey).getByText(expected)).toBeVisible();
    },
  );

  it('the agenda makes space for a banner', async () => {
    await renderTv('jammed');

    expect(getPanel('agenda').getByText('+2 more through Sunday')).toBeVisible();
  });

  it('an accessory that needs attention comes first', async () => {
    await renderTv('overflow');

    expect(screen.getAllByTestId('accessory-tile')[0]).toHaveTextContent(/Back Door 37Unlocked/);
  });

  it('moving focus to the last page shows the last item', async () => {
    await renderTv('overflow');
    await pressButton('+55 more');

    fireEvent(screen.getByRole('tab', { name: 'Page 3' }), 'focus');

    expect(screen.getByText('Café Lights 60')).toBeVisible();
  });
});

it.each([
  [[/^Status/], 'TV Settings'],
  [[/^Status/, 'TV Settings'], 'Rename'],
  [[/^Status/, 'TV Settings', 'Rename'], 'Edit Name'],
  [[/^Status/, 'Weather location'], 'Edit Search'],
  [[/more through/], 'Page 1'],
  [['+97 more'], 'Page 1'],
  [['+10 more'], 'Page 1'],
  [['Garden 2 camera'], 'Close'],
])('the screen behind %p gives focus to "%s"', async (buttonNames, expected) => {
  await renderTv('overflow');

  for (const name of buttonNames) await pressButton(name);

  const preferredControls = screen
    .getAllByLabelText(/./)
    .filter(({ props }) => props.hasTVPreferredFocus);
  expect(preferredControls.map(({ props }) => props.accessibilityLabel)).toEqual([expected]);
});

it('moves focus to the status button when the focused control is removed', async () => {
  const { tv, requestFocus } = await renderTv();
  fireEvent(screen.getByRole('button', { name: 'Garden camera' }), 'focus');

  act(() => tv.mainHub.removeDevice('Garden'));

  expect(requestFocus.mock.lastCall[0].props.accessibilityLabel).toBe('Status');
});

it('turns on the focus guide only of a panel that has a control', async () => {
  await renderTv();

  expect(
    ['panel-cameras', 'panel-home'].map((testId) => screen.getByTestId(testId).props.autoFocus),
  ).toEqual([true, false]);
});

it.each(['menu', 'playPause'])('opens the status overlay with the %s key', async (key) => {
  await renderTv();
  await screen.findByText('Sample forecast');

  pressRemoteKey(key);

  expect(screen.root).toHaveTextContent(
    /3:35 PM · just now.*Maple Street: Connected.*Portland · Sample forecast/,
  );
});

it('tells the phone the new name of the TV', async () => {
  const { cloud } = await renderTv();
  const phone = await startPhone(cloud);
  for (const name of ['Status', 'TV Settings', 'Rename']) await pressButton(name);

  await fillFields({ Name: ' Kitchen TV ' });
  await pressButton('Save');

  await waitFor(() =>
    expect(phone.getSettings().tvStatuses).toMatchObject([{ name: 'Kitchen TV' }]),
  );
});
