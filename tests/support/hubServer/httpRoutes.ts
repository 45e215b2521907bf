import { createRandomId } from '@mantel/dev-common/randomId';
import { HUB_PASSWORD, HUB_TWO_FACTOR_CODE, HUB_USERNAME } from '@mantel/dev-common/testLogins';
import type { HubState } from './hubState';

const MAX_WRONG_CODE_COUNT = 5;
const HANDLER = ['homeassistant', null];

type Fields = Record<string, string | undefined>;
type HttpResponse = [status: number, body: object | string];

/** Returns the hub's HTTP API, with the shapes of Home Assistant 2026.9. */
export function createHttpRoutes(hub: HubState, onRevoke: (refreshToken: string) => void) {
  const flows = new Map<string, { stepId: string; wrongCodeCount: number }>();
  const authorizationCodes = new Set<string>();

  function createForm(flowId: string, errors = {}): HttpResponse {
    return [
      200,
      {
        type: 'form',
        flow_id: flowId,
        handler: HANDLER,
        step_id: flows.get(flowId)?.stepId,
        errors,
      },
    ];
  }

  function startFlow({ client_id, redirect_uri }: Fields): HttpResponse {
    if (!client_id?.startsWith('http') || redirect_uri !== client_id) {
      return [400, { message: 'Invalid client id' }];
    }
    const flowId = createRandomId();
    flows.set(flowId, { stepId: 'init', wrongCodeCount: 0 });
    return createForm(flowId);
  }

  function continueFlow(flowId: string, { username, password, code }: Fields): HttpResponse {
    const flow = flows.get(flowId);
    if (!flow) return [404, { message: 'Invalid flow specified' }];
    if (
      flow.stepId === 'init' &&
      (username?.toLowerCase() !== HUB_USERNAME || password !== HUB_PASSWORD)
    ) {
      hub.failedLoginCount += 1;
      return createForm(flowId, { base: 'invalid_auth' });
    }
    if (flow.stepId === 'init' && hub.requiresTwoFactor) {
      flow.stepId = 'mfa';
      return createForm(flowId);
    }
    if (flow.stepId === 'mfa' && code !== HUB_TWO_FACTOR_CODE) {
      flow.wrongCodeCount += 1;
      return flow.wrongCodeCount < MAX_WRONG_CODE_COUNT
        ? createForm(flowId, { base: 'invalid_code' })
        : [200, { type: 'abort', flow_id: flowId, handler: HANDLER, reason: 'too_many_retry' }];
    }
    flows.delete(flowId);
    authorizationCodes.add(flowId);
    return [200, { type: 'create_entry', flow_id: flowId, handler: HANDLER, result: flowId }];
  }

  function issueAccessToken(refreshToken: string) {
    const accessToken = `access-secret-${createRandomId()}`;
    hub.accessTokens.set(accessToken, refreshToken);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 1800 };
  }

  function grantTokens({ grant_type, code = '', refresh_token = '' }: Fields): HttpResponse {
    if (grant_type === 'authorization_code' && authorizationCodes.delete(code)) {
      const refreshToken = `refresh-secret-${createRandomId()}`;
      hub.refreshTokens.add(refreshToken);
      return [200, { ...issueAccessToken(refreshToken), refresh_token: refreshToken }];
    }
    if (grant_type === 'refresh_token' && hub.refreshTokens.has(refresh_token)) {
      return [200, issueAccessToken(refresh_token)];
    }
    hub.failedLoginCount += 1;
    return [400, { error: 'invalid_grant' }];
  }

  function getStill(entityId: string, path: string): HttpResponse {
    const picturePath = hub.entities.get(entityId)?.attributes.entity_picture;
    if (!picturePath) return [401, '401: Unauthorized'];
    return path.startsWith(`${picturePath}&`) ? [200, 'jpeg-bytes'] : [403, '403: Forbidden'];
  }

  return function handleRequest(path: string, fields: Fields): HttpResponse {
    const lastSegment = path.split('?')[0]?.split('/').at(-1) ?? '';
    hub.requestPaths.push(path);
    if (hub.isBanning) return [403, '403: Forbidden'];
    if (!hub.isOnboarded) {
      return [400, { message: 'Onboarding not finished', code: 'onboarding_required' }];
    }
    if (path === '/auth/providers') {
      return [
        200,
        { providers: [{ name: 'Home Assistant Local', id: null, type: 'homeassistant' }] },
      ];
    }
    if (path === '/auth/login_flow') return startFlow(fields);
    if (path.startsWith('/auth/login_flow/')) return continueFlow(lastSegment, fields);
    if (path === '/auth/token') return grantTokens(fields);
    if (path.startsWith('/api/camera_proxy/')) return getStill(lastSegment, path);
    if (path !== '/auth/revoke') return [404, '404: Not Found'];
    onRevoke(fields.token ?? '');
    return [200, ''];
  };
}
