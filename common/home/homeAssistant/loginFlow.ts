import { getConfig } from 'home-assistant-js-websocket';
import { z } from 'zod/v3';
import { HubError } from '../hubAuthenticator';
import type { LoginStep } from '../hubDriver';
import { CLIENT_ID, exchangeAuthorizationCode, parseResponse, postJson } from './httpApi';
import { applyHubTimeout, openSocket } from './socket';

const formSchema = z.object({
  type: z.literal('form'),
  flow_id: z.string(),
  step_id: z.string(),
  errors: z.object({ base: z.string().optional() }).nullish(),
});

const flowStepSchema = z.discriminatedUnion('type', [
  formSchema,
  z.object({ type: z.literal('create_entry'), result: z.string() }),
  z.object({ type: z.literal('abort'), reason: z.string() }),
]);

async function completeLogin(url: string, authorizationCode: string): Promise<LoginStep> {
  const tokens = await exchangeAuthorizationCode(url, authorizationCode);
  const socket = await openSocket(url, tokens.access_token);
  const config = await applyHubTimeout(getConfig(socket)).finally(() => socket.close());
  return { step: 'complete', token: tokens.refresh_token, hubName: config.location_name };
}

async function submitStep(url: string, flowId: string, fields: object): Promise<LoginStep> {
  const response = await postJson(`${url}/auth/login_flow/${flowId}`, fields);
  if (response.status === 404) throw new HubError('signInExpired', `Flow ${flowId} has ended`);
  // A ban has a plain-text body; a deactivated user gets the same status with JSON.
  if (response.status === 403 && response.body !== undefined) {
    throw new HubError('invalidCredentials', 'The hub blocked the login of this user');
  }

  const step = parseResponse(response, flowStepSchema);
  if (step.type === 'create_entry') return completeLogin(url, step.result);
  if (step.type === 'abort') throw new HubError('signInExpired', `Flow aborted: ${step.reason}`);
  if (step.errors?.base) {
    const code = step.step_id === 'mfa' ? 'invalidCode' : 'invalidCredentials';
    throw new HubError(code, `Step ${step.step_id} failed: ${step.errors.base}`);
  }
  if (step.step_id === 'select_mfa_module') {
    return submitStep(url, flowId, { multi_factor_auth_module: 'totp' });
  }
  return { step: 'twoFactor', submitCode: (code) => submitStep(url, flowId, { code }) };
}

export async function startLogin(
  url: string,
  username: string,
  password: string,
): Promise<LoginStep> {
  const response = await postJson(`${url}/auth/login_flow`, {
    redirect_uri: CLIENT_ID,
    handler: ['homeassistant', null],
  });
  return submitStep(url, parseResponse(response, formSchema).flow_id, { username, password });
}
