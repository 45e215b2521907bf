import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@mantel/dev-common/testLogins';
import { fillFields, pressButton } from '../../tests/support/renderRoutes';
import { createCloud } from '../../tests/support/testCloud';
import { renderTv } from './renderTv';

const WAITING_TEXT = 'Waiting for setup from your phone';

async function submitSignIn(email: string, password: string): Promise<void> {
  await pressButton('Open TV Settings');
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

it.each(['fresh-install', 'waiting'] as const)(
  'acceptance check 1: waits for setup without a config (%s)',
  async (scenario) => {
    await renderTv(scenario);

    expect(await screen.findByText(WAITING_TEXT)).toBeVisible();
  },
);

it.each(['fresh-install', 'refused'] as const)(
  'asks for a sign-in, with the button focused (%s)',
  async (scenario) => {
    await renderTv(scenario);

    expect(await screen.findByText('Sign in to your cloud account in TV Settings')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open TV Settings' })).toHaveProp(
      'hasTVPreferredFocus',
      true,
    );
  },
);

it('does not claim that there is no setup before the server has answered', async () => {
  await renderTv('first-start-offline');

  expect(await screen.findByText('Offline — will retry')).toBeVisible();
  expect(screen.queryByText(WAITING_TEXT)).toBeNull();
});

it.each(['refused', 'blackHole'] as const)(
  'draws the stored board and wallpaper after a restart with the network %s',
  async (restartMode) => {
    await renderTv('board', { restartMode });

    expect(screen.getByText('Piano lesson')).toBeVisible();
    expect(screen.getByTestId('wallpaper-photo')).toBeVisible();
  },
);

it('signs in with an address in another case and with spaces', async () => {
  const { cloud } = await renderTv('fresh-install');

  await submitSignIn(` ${cloud.email.toUpperCase()} `, TEST_PASSWORD);

  expect(await screen.findByText('Piano lesson')).toBeVisible();
});

it('keeps what was typed and gives the cause of a failed sign-in', async () => {
  const { cloud } = await renderTv('fresh-install');

  await submitSignIn(cloud.email, 'wrong-password');

  expect(await screen.findByText('Not signed in to cloud · Wrong email or password')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(cloud.email);
});

it('shows nothing of an account after another one signs in', async () => {
  await renderTv();
  const otherCloud = await createCloud({ isEmpty: true });

  for (const name of ['Status', 'TV Settings', 'Sign out', 'Sign out and clear this TV']) {
    await pressButton(name);
  }
  await submitSignIn(otherCloud.email, TEST_PASSWORD);
  await screen.findByText(`Sign in as ${otherCloud.email}`);

  expect(
    screen.queryAllByText(/Soccer|Portland|Front Door/, { includeHiddenElements: true }),
  ).toEqual([]);
  expect(screen.queryByTestId('wallpaper-photo')).toBeNull();
});
