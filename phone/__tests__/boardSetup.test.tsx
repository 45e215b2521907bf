import { screen, waitFor } from '@testing-library/react-native';
import { advanceMinutes, pressButton } from '../../tests/support/renderRoutes';
import { layOutPreview, renderPhone, selectMenuItem } from './renderPhone';

it.each([
  'Calendars, 4 calendars · 3 days',
  'Panels, Reminders, Weather, Cameras, Home',
  'Wallpaper, Photo · Dim 30 % · Blur 14 px',
  'Home devices, 3 cameras · 6 accessories',
  'Night mode, 10:30 PM to 6:00 AM',
])('has the row "%s"', async (name) => {
  await renderPhone();

  expect(screen.getByRole('button', { name })).toBeVisible();
});

describe('the preview', () => {
  it("shows the user's events and the names of the chosen devices", async () => {
    await renderPhone();

    await waitFor(() =>
      expect(layOutPreview()).toHaveTextContent(/Piano lesson.*Front Porch.*Front Door/),
    );
  });

  it('shows no accessory state', async () => {
    await renderPhone();

    expect(layOutPreview()).not.toHaveTextContent(/Locked|40 %/);
  });

  it('shows sample text before a calendar is chosen', async () => {
    await renderPhone('new-account');

    expect(layOutPreview()).toHaveTextContent(/Your events appear here/);
  });
});

it('gives the age of the last publish', async () => {
  await renderPhone();
  await screen.findByText('Synced just now');

  await advanceMinutes(3);

  expect(screen.getByText('Synced 2 min ago')).toBeVisible();
});

it.each([
  ['offline', 'Offline — will retry'],
  ['refused', 'Not signed in to cloud'],
  ['denied', 'Mantel can’t read your calendars'],
  ['read-error', 'Mantel can’t read your calendars'],
  ['second-device', 'Calendars come from Kitchen iPad'],
] as const)('in scenario %s, reads "%s"', async (scenario, expected) => {
  await renderPhone(scenario);

  expect(await screen.findByText(expected)).toBeVisible();
});

it('offers no edits before the server has answered', async () => {
  await renderPhone('first-start-offline');
  await screen.findByText('Offline — will retry');

  expect(screen.queryByRole('button', { name: /^Calendars/ })).toBeNull();
});

it('opens an empty selection after a takeover', async () => {
  await renderPhone('second-device');

  await pressButton("Use this phone's calendars");
  await pressButton('Switch and choose calendars');

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(7);
});

describe('Sync status', () => {
  async function openSyncStatus() {
    const rendered = await renderPhone('two-tvs');
    await selectMenuItem('Sync status');
    await screen.findByText('Bedroom TV');
    return rendered;
  }

  it('lists each TV with whether it has the latest setup', async () => {
    await openSyncStatus();

    await waitFor(() =>
      expect(screen.root).toHaveTextContent(
        /Living Room TVHas your latest setup.*Bedroom TVWaiting/,
      ),
    );
  });

  it('removes an old TV', async () => {
    await openSyncStatus();

    await pressButton('Remove Bedroom TV');
    await pressButton('Remove TV');

    expect(await screen.findByText('Living Room TV has your latest setup')).toBeVisible();
  });

  it('publishes an unchanged snapshot on "Sync now"', async () => {
    const { cloud } = await openSyncStatus();
    const snapshotBefore = await cloud.fetchSnapshot();

    await pressButton('Sync now');

    await waitFor(async () =>
      expect((await cloud.fetchSnapshot())?.generatedAt).not.toBe(snapshotBefore?.generatedAt),
    );
  });
});
