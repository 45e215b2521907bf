import { z } from 'zod/v3';
import { HubError } from '../hubAuthenticator';
import type { HubToken } from '../hubDriver';

export const HUB_TIMEOUT_MS = 10_000;

/** The hub requires an HTTP URL, and does not fetch it when `redirect_uri` has the same origin. */
export const CLIENT_ID = 'http://mantel.invalid/';

const providersSchema = z.object({ providers: z.array(z.object({ type: z.string() })) });
const onboardingSchema = z.object({ code: z.literal('onboarding_required') });
const accessTokenSchema = z.object({ access_token: z.string() });
const tokenPairSchema = accessTokenSchema.extend({ refresh_token: z.string() });

interface HubResponse {
  status: number;
  /** Undefined when the body is not JSON. */
  body: unknown;
}

async function sendRequest(
  url: string,
  content?: { type: string; body: string },
): Promise<HubResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), HUB_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: content ? 'POST' : 'GET',
      headers: { 'Cache-Control': 'no-store', ...(content && { 'Content-Type': content.type }) },
      body: content?.body,
      // A redirect would carry a password or token to another URL.
      redirect: 'manual',
      signal: controller.signal,
    });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'hubNotFound';
    throw new HubError(code, `The request to ${url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export function postJson(url: string, fields: object): Promise<HubResponse> {
  const body = JSON.stringify({ client_id: CLIENT_ID, ...fields });
  return sendRequest(url, { type: 'application/json', body });
}

function postForm(url: string, fields: Record<string, string>): Promise<HubResponse> {
  const body = new URLSearchParams(fields).toString();
  return sendRequest(url, { type: 'application/x-www-form-urlencoded', body });
}

export function parseResponse<Body>({ status, body }: HubResponse, schema: z.ZodType<Body>): Body {
  if (status === 403) throw new HubError('banned', 'The hub answered with status 403');
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new HubError('hubNotFound', `The response with status ${status} has an unexpected body`);
  }
  return result.data;
}

/** Needs no token, and a failure does not count towards an IP ban. */
export async function probeHub(url: string): Promise<void> {
  const response = await sendRequest(`${url}/auth/providers`);
  if (onboardingSchema.safeParse(response.body).success) {
    throw new HubError('hubNotSetUp', `The hub at ${url} has not finished onboarding`);
  }
  parseResponse(response, providersSchema);
}

export async function exchangeAuthorizationCode(url: string, code: string) {
  const fields = { grant_type: 'authorization_code', code, client_id: CLIENT_ID };
  return parseResponse(await postForm(`${url}/auth/token`, fields), tokenPairSchema);
}

export async function fetchAccessToken({ url, token }: HubToken): Promise<string> {
  const fields = { grant_type: 'refresh_token', refresh_token: token, client_id: CLIENT_ID };
  const response = await postForm(`${url}/auth/token`, fields);
  if (response.status === 400) {
    throw new HubError('invalidCredentials', `The hub at ${url} rejected the refresh token`);
  }
  return parseResponse(response, accessTokenSchema).access_token;
}

export async function revokeToken({ url, token }: HubToken): Promise<void> {
  await postForm(`${url}/auth/revoke`, { token });
}
