import type { HomeConnections } from './homeConnections';
import { listCandidateUrls } from './hubAddress';
import {
  HubError,
  type HubAuthenticator,
  type HubErrorCode,
  type HubSignInRequest,
  type HubSignInResult,
} from './hubAuthenticator';
import type { HubDriver, LoginStep } from './hubDriver';

/** The probe errors that say more than "not found", the most specific first. */
const SPECIFIC_PROBE_ERRORS: HubErrorCode[] = ['banned', 'hubNotSetUp', 'timeout'];

async function resolveHubUrl(driver: HubDriver, address: string): Promise<string> {
  const probes = listCandidateUrls(address).map((url) =>
    driver.probeHub(url).then(
      () => url,
      (error: HubError) => error,
    ),
  );
  const errorCodes = new Set<HubErrorCode>();
  for (const probe of probes) {
    const result = await probe;
    if (typeof result === 'string') return result;
    errorCodes.add(result.code);
  }
  const code = SPECIFIC_PROBE_ERRORS.find((candidate) => errorCodes.has(candidate));
  throw new HubError(code ?? 'hubNotFound', `All ${probes.length} candidate URLs failed the probe`);
}

export function createHubAuthenticator(
  driver: HubDriver,
  connections: HomeConnections,
): HubAuthenticator {
  async function continueSignIn(
    request: HubSignInRequest,
    login: LoginStep,
  ): Promise<HubSignInResult> {
    if (login.step === 'twoFactor') {
      return {
        step: 'twoFactor',
        submitCode: async (code) => continueSignIn(request, await login.submitCode(code)),
      };
    }
    await connections.addToken(request.homeId, { url: request.url, token: login.token });
    return { step: 'complete', hubName: login.hubName };
  }

  return {
    resolveHubUrl: (address) => resolveHubUrl(driver, address),
    signIn: async (request) =>
      continueSignIn(
        request,
        await driver.startLogin(request.url, request.username, request.password),
      ),
  };
}
