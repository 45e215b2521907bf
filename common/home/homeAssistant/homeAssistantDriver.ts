import type { HubDriver } from '../hubDriver';
import { openConnection } from './connection';
import { probeHub, revokeToken } from './httpApi';
import { startLogin } from './loginFlow';

export const homeAssistantDriver: HubDriver = { probeHub, startLogin, revokeToken, openConnection };
