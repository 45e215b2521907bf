import { screen } from '@testing-library/react-native';
import { createUniqueEmail, TEST_PASSWORD } from '@mantel/dev-common/testLogins';
import { advanceTime, fillFields, pressButton } from '../../tests/support/renderRoutes';
import { createCloud } from '../../tests/support/testCloud';
import { layOutPreview, renderPhone, selectMenuItem } from './renderPhone';

async function submitSignIn(email: string, password = TEST_PASSWORD): Promise<void> {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('accepts an address in another case and with spaces, and leads to Welcome', async () => {
    const { cloud } = await renderPhone('fresh-install');

    await submitSignIn(` ${cloud.email.toUpperCase()} `);

    expect(await screen.findByText('Let’s fill your board')).toBeVisible();
  });

  it('keeps what was typed and names a wrong password', async () => {
    const { cloud } = await renderPhone('fresh-install');

    await submitSignIn(cloud.email, 'wrong-password');

    expect(
      await screen.findByText('Not signed in to cloud · Wrong email or password'),
    ).toBeVisible();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
  });

  it('is retried after a missing connection', async () => {
    const { cloud, phone } = await renderPhone('fresh-install');
    phone.setNetworkMode('refused');

    await submitSignIn(cloud.email);

    await screen.findByText('Offline — will retry · No connection');
    phone.setNetworkMode('online');
    await advanceTime(10_000);

    expect(await screen.findByText('Let’s fill your board')).toBeVisible();
  });

  it.each([
    ['', 'Enter your email address'],
    ['family.example.com', 'Enter an email address like name@example.com'],
    [`${'a'.repeat(300)}@example.com`, 'An email address has at most 254 characters'],
  ])('explains invalid address %#', async (email, expected) => {
    await renderPhone('fresh-install');

    await submitSignIn(email);

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe('registration', () => {
  async function submitRegistration(email: string, password = TEST_PASSWORD): Promise<void> {
    await pressButton('Create account');
    await fillFields({ Email: email, Password: password });
    await pressButton('Create account');
  }

  it('leads through Welcome to an empty Board Setup', async () => {
    await renderPhone('fresh-install');

    await submitRegistration(createUniqueEmail());
    await pressButton('Continue');

    expect(await screen.findByText('Ready to set up')).toBeVisible();
  });

  it('names an address that is taken', async () => {
    const { cloud } = await renderPhone('fresh-install');

    await submitRegistration(cloud.email);

    expect(await screen.findByText('An account with this email already exists')).toBeVisible();
  });

  it('names a short password', async () => {
    await renderPhone('fresh-install');

    await submitRegistration(createUniqueEmail(), 'short');

    expect(await screen.findByText('Use at least 8 characters')).toBeVisible();
  });
});

it.each([true, false])(
  'confirms a password reset in the same words (account exists: %s)',
  async (hasAccount) => {
    const { cloud } = await renderPhone('fresh-install');
    await pressButton('Forgot password?');

    await fillFields({ Email: hasAccount ? cloud.email : createUniqueEmail() });
    await pressButton('Send reset link');

    expect(await screen.findByText(/a link is on its way/)).toBeVisible();
  },
);

it('shows nothing of an account after another one signs in', async () => {
  const { cloud } = await renderPhone();
  const otherCloud = await createCloud({ isEmpty: true });

  await selectMenuItem('Sign out');
  await pressButton('Sign out of this device');
  await submitSignIn(otherCloud.email);
  await pressButton('Continue');
  await screen.findByText('Ready to set up');
  layOutPreview();

  expect(screen.root).not.toHaveTextContent(
    new RegExp(`${cloud.email}|Soccer|4 calendars|Front Porch`),
  );
});

it('warns about unsent changes before signing out', async () => {
  await renderPhone('offline');

  await selectMenuItem('Account');
  await pressButton(/^Sign out,/);

  expect(await screen.findByText(/have not been synced yet will be lost/)).toBeOnTheScreen();
});

describe('deleting the account', () => {
  async function submitDeletion(password: string) {
    const { cloud } = await renderPhone('two-tvs');
    await selectMenuItem('Account');
    await pressButton(/^Delete account/);
    await fillFields({ Password: password });
    await pressButton('Delete my account');
    return cloud;
  }

  it('deletes every document', async () => {
    const cloud = await submitDeletion(TEST_PASSWORD);
    await screen.findByText('Forgot password?');

    expect(await cloud.fetchRawDocuments()).toEqual([]);
  });

  it('deletes the login', async () => {
    const cloud = await submitDeletion(TEST_PASSWORD);

    await submitSignIn(cloud.email);

    expect(await screen.findByText(/Wrong email or password/)).toBeVisible();
  });

  it('deletes nothing with a wrong password', async () => {
    const cloud = await submitDeletion('wrong-password');
    await screen.findByText('Wrong email or password');

    expect(await cloud.fetchRawDocuments()).toHaveLength(5);
  });
});
