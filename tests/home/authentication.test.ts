import assert from 'node:assert';
import { HOUR_MS } from '@mantel/common/constants/time';
import { waitForDuration } from '@mantel/dev-common/waitUntil';
import { startClock } from '../support/clock';
import { startHubServer } from '../support/hubServer/hubServer';
import { waitForExpectation } from '../support/waitForExpectation';
import { connectHomeClient, createHomeClient } from './homeClient';

describe('resolving an address', () => {
  it('finds an HTTP hub without a scheme', async () => {
    const { url } = await startHubServer();

    expect(
      await createHomeClient(url).hubAuthenticator.resolveHubUrl(url.replace('http://', '')),
    ).toBe(url);
  });

  it.each([
    [{ isBanning: true }, 'banned'],
    [{ isOnboarded: false }, 'hubNotSetUp'],
  ])('reports a hub with %j as %s', async (fields, code) => {
    const { url, state } = await startHubServer();
    Object.assign(state, fields);

    await expect(createHomeClient(url).hubAuthenticator.resolveHubUrl(url)).rejects.toMatchObject({
      code,
    });
  });

  it('times out after 10 s', async () => {
    startClock();
    const { url, setNetworkMode } = await startHubServer();
    setNetworkMode('blackHole');

    const errorPromise = createHomeClient(url)
      .hubAuthenticator.resolveHubUrl(url)
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await errorPromise).toMatchObject({ code: 'timeout' });
  });
});

it('ends the sign-in at the fifth wrong code', async () => {
  const { url, state } = await startHubServer();
  state.requiresTwoFactor = true;
  const result = await createHomeClient(url).signIn();
  assert(result.step === 'twoFactor');

  await Promise.allSettled(['1', '2', '3', '4'].map(result.submitCode));

  await expect(result.submitCode('5')).rejects.toMatchObject({ code: 'signInExpired' });
});

describe('a stored token', () => {
  async function connectToNewHub() {
    const server = await startHubServer();
    return { server, client: await connectHomeClient(server.url) };
  }

  it('is refreshed after an app restart, without sending an expired access token', async () => {
    const { server, client } = await connectToNewHub();
    client.closeConnections();
    server.state.accessTokens.clear();

    await createHomeClient(server.url, { secureEntries: client.secureEntries }).waitForConnection(
      'connected',
    );

    expect(server.state.failedLoginCount).toBe(0);
  });

  it('is tried once after the hub revokes it, even across an app restart', async () => {
    startClock();
    const { server, client } = await connectToNewHub();

    server.revokeAllTokens();
    await client.waitForConnection('signedOut');
    createHomeClient(server.url, { secureEntries: client.secureEntries });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await waitForDuration(200);

    expect(server.state.failedLoginCount).toBe(1);
  });

  it('survives a ban', async () => {
    const { server, client } = await connectToNewHub();
    server.state.isBanning = true;
    server.setNetworkMode('refused');
    server.setNetworkMode('online');
    await client.waitForConnection('banned');

    server.state.isBanning = false;
    await client.waitForConnection('connected');

    expect(client.getState('Front Door')?.reachable).toBe(true);
  });

  it('is revoked and erased when its home is removed', async () => {
    const { server, client } = await connectToNewHub();

    client.homeHub.setHomes([]);

    await waitForExpectation(() =>
      expect([server.state.refreshTokens.size, client.secureEntries.size]).toEqual([0, 0]),
    );
  });

  it('is revoked and erased at sign-out', async () => {
    const { server, client } = await connectToNewHub();

    await client.eraseTokens();

    await waitForExpectation(() =>
      expect([server.state.refreshTokens.size, client.secureEntries.size]).toEqual([0, 0]),
    );
  });

  it('is replaced by a new sign-in', async () => {
    const { server, client } = await connectToNewHub();
    const [firstToken] = server.state.refreshTokens;

    await client.signIn();

    await waitForExpectation(() => expect(server.state.refreshTokens).not.toContain(firstToken));
  });

  it('is not sent to a changed URL', async () => {
    const { client } = await connectToNewHub();
    const otherServer = await startHubServer();

    client.homeHub.setHomes([{ ...client.home, url: otherServer.url }]);
    await client.waitForConnection('signedOut');
    await waitForDuration(200);

    expect(otherServer.state.requestPaths).toEqual([]);
  });
});
