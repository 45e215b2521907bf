import { act, fireEvent, screen } from '@testing-library/react-native';
import { HEAVY_SIZE, resizeHousehold } from '@mantel/dev-common/household';
import { HUB_PASSWORD, HUB_TWO_FACTOR_CODE, HUB_USERNAME } from '@mantel/dev-common/testLogins';
import { advanceTime, fillFields, pressButton } from '../../tests/support/renderRoutes';
import { getPanel, renderTv } from './renderTv';

describe('acceptance check 7: a selected lock', () => {
  async function unlockFrontDoor(durationMs: number) {
    const { tv } = await renderTv();
    act(() => tv.mainHub.setDeviceState('Front Door', { lockState: 'unlocked' }));
    await advanceTime(durationMs);
    return tv;
  }

  it('raises no banner after 45 s unlocked', async () => {
    await unlockFrontDoor(45_000);

    expect(screen.queryByTestId('alert-banner')).toBeNull();
  });

  it('raises an orange banner after 70 s unlocked', async () => {
    await unlockFrontDoor(70_000);

    expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Front Door unlocked · Hallway/);
    expect(screen.getByTestId('alert-banner')).toHaveStyle({ backgroundColor: '#FF9F2E' });
  });

  it('clears the banner when it is locked', async () => {
    const tv = await unlockFrontDoor(70_000);

    act(() => tv.mainHub.setDeviceState('Front Door', { lockState: 'locked' }));

    expect(screen.queryByTestId('alert-banner')).toBeNull();
  });
});

it('acceptance check 8: shows a light at 40 %', async () => {
  await renderTv();

  expect(getPanel('home').getByText('On · 40 %')).toBeVisible();
});

it.each([
  ['two-unlocked', '2 doors unlocked'],
  ['jammed', 'Lock jammed'],
  ['open-door', 'Garage open · Outside'],
] as const)('in scenario %s, the banner reads "%s"', async (scenario, expected) => {
  await renderTv(scenario);

  expect(screen.getByText(expected)).toBeVisible();
});

it('raises an alert while the Home panel is off', async () => {
  const { tv } = await renderTv('agenda-only');

  act(() => tv.mainHub.setDeviceState('Front Door', { lockState: 'jammed' }));

  expect(screen.getByText('Lock jammed')).toBeVisible();
});

it('raises no alert for an unselected lock', async () => {
  const { tv } = await renderTv();

  act(() => tv.mainHub.setDeviceState('Back Door', { lockState: 'jammed' }));

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

it('shows "No response" on every tile when the hub is lost', async () => {
  const { tv } = await renderTv();

  act(() => tv.mainHub.setOnline(false));

  expect(screen.getAllByText('No response')).toHaveLength(9);
});

it('does not render when one of 3,000 unselected accessories changes', async () => {
  const { tv, onRender } = await renderTv({
    editHousehold(household) {
      resizeHousehold(household, { ...HEAVY_SIZE, cameraCount: 0, accessoryCount: 3006 });
      household.config.accessoryIds.splice(6);
    },
  });
  await screen.findByText('Sample forecast');
  await advanceTime(0);
  onRender.mockClear();

  act(() => tv.mainHub.setDeviceState('Front Door 2991', { lockState: 'jammed' }));

  expect(
    tv.getSession().home.homeHub.getAccessoryStates().get('maple:front-door-2991')?.lockState,
  ).toBe('jammed');
  expect(onRender).not.toHaveBeenCalled();
});

describe('signing in to a home', () => {
  async function submitCredentials(password = HUB_PASSWORD): Promise<void> {
    await fillFields({ Username: HUB_USERNAME, Password: password });
    await pressButton('Sign in');
  }

  async function openSignInFromPanel(): Promise<void> {
    await renderTv('hub-signed-out');
    fireEvent.press(getPanel('home').getByRole('button', { name: 'Sign in to Maple Street' }));
  }

  it('fills the panel that offered it', async () => {
    await openSignInFromPanel();

    await submitCredentials();

    expect(await screen.findByText('On · 40 %')).toBeVisible();
  });

  it('names a wrong password', async () => {
    await openSignInFromPanel();

    await submitCredentials('wrong');

    expect(await screen.findByText('Wrong username or password')).toBeVisible();
  });

  it('asks for a two-factor code from TV Settings', async () => {
    await renderTv('hub-signed-out');
    for (const name of ['Status', 'TV Settings', 'Sign in to Lake Cabin']) await pressButton(name);

    await submitCredentials();
    await fillFields({ 'Two-factor code': HUB_TWO_FACTOR_CODE });
    await pressButton('Sign in');

    expect(await screen.findByText('Connected')).toBeVisible();
  });
});
