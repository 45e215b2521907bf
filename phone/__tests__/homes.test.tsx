import { screen, waitFor } from '@testing-library/react-native';
import { HUB_PASSWORD, HUB_TWO_FACTOR_CODE, HUB_USERNAME } from '@mantel/dev-common/testLogins';
import { fillFields, pressButton } from '../../tests/support/renderRoutes';
import { renderPhone, renderSection, selectMenuItem } from './renderPhone';

describe('Home devices', () => {
  it("acceptance check 10: lists each device under its home's name", async () => {
    await renderSection('Home devices');

    expect(screen.getByRole('heading', { name: 'Maple Street' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Lake Cabin' })).toBeVisible();
    expect(screen.root).toHaveTextContent(
      /Maple StreetCameras.*Garden.*Accessories.*Front DoorHallway · Maple Street.*Lake CabinAccessories.*Cabin DoorEntrance · Lake Cabin/,
    );
  });

  it('adds a ticked accessory to the config', async () => {
    const { getConfig } = await renderSection('Home devices');

    await pressButton(/^Cabin Door/, 'checkbox');

    expect(getConfig()?.accessoryIds).toContain('cabin:cabin-door');
  });

  it('renders only the first rows of 3,000 devices', async () => {
    await renderSection('Home devices', 'large-home');

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  it('finds one of 3,000 devices without case or accents', async () => {
    await renderSection('Home devices', 'large-home');

    await fillFields({ Search: ' CAFE 2990' });

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Café Lights 2990/);
  });

  it.each([
    ['no-home', 'No home found — set up a home with your TV as hub'],
    ['hub-offline', 'No response'],
  ] as const)('in scenario %s, reads "%s"', async (scenario, expected) => {
    await renderSection('Home devices', scenario);

    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('adding a home', () => {
  async function submitAddress(address: string) {
    const rendered = await renderPhone('no-home');
    await selectMenuItem('Homes');
    await pressButton('Add a home');
    await fillFields({ Address: address });
    await pressButton('Find my hub');
    return rendered;
  }

  async function submitFields(fields: Record<string, string>): Promise<void> {
    await fillFields(fields);
    await pressButton('Sign in');
  }

  it('stores its name and URL after a two-factor sign-in', async () => {
    const { getConfig } = await submitAddress(' Cabin.local/lovelace/0');

    await submitFields({ Username: HUB_USERNAME, Password: HUB_PASSWORD });
    await submitFields({ 'Two-factor code': ` ${HUB_TWO_FACTOR_CODE} ` });
    await screen.findByRole('checkbox', { name: /^Cabin Door/ });

    expect(getConfig()?.homes).toEqual([
      { id: expect.any(String), name: 'Lake Cabin', url: 'http://cabin.local:8123' },
    ]);
  });

  it.each([
    ['my hub', /^Enter an address like/],
    ['unknown.local', /^No Home Assistant found/],
    ['banned.local', /has blocked this device/],
    ['slow.local', /took too long to answer/],
  ])('explains the failure of address "%s"', async (address, expected) => {
    await submitAddress(address);

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
  });

  it('names a wrong password', async () => {
    await submitAddress('cabin.local');

    await submitFields({ Username: HUB_USERNAME, Password: 'wrong' });

    expect(await screen.findByText('Wrong username or password')).toBeVisible();
  });
});

describe('an existing home', () => {
  async function openHome(...parameters: Parameters<typeof renderPhone>) {
    const rendered = await renderPhone(...parameters);
    await selectMenuItem('Homes');
    await pressButton(/^Maple Street/);
    return rendered;
  }

  it('is renamed', async () => {
    await openHome();

    await fillFields({ Name: ' Town house ' });
    await pressButton('Save name');

    expect(await screen.findByRole('button', { name: 'Town house, Connected' })).toBeVisible();
  });

  it('is signed in to again', async () => {
    await openHome('hub-signed-out');

    await fillFields({ Username: HUB_USERNAME, Password: HUB_PASSWORD });
    await pressButton('Sign in');

    expect(await screen.findByText('Connected')).toBeVisible();
  });

  it('is removed together with its devices', async () => {
    const { cloud } = await openHome();

    await pressButton('Remove this home');
    await pressButton('Remove home');

    await waitFor(async () =>
      expect(await cloud.fetchConfig()).toMatchObject({
        homes: [{ id: 'cabin' }],
        cameraIds: [],
        accessoryIds: [],
      }),
    );
  });
});
