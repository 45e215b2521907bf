import { z } from 'zod/v3';
import { passwordSchema } from '../account/credentials';
import type { HomeConnectionState } from './homeHub';
import { HubError, type HubErrorCode } from './hubAuthenticator';

const MAX_USERNAME_LENGTH = 256;

const HUB_ERROR_MESSAGES: Record<HubErrorCode, string> = {
  invalidAddress: 'Enter an address like homeassistant.local',
  hubNotFound: 'No Home Assistant found at this address',
  hubNotSetUp: 'Finish setting up Home Assistant in a browser first',
  timeout: 'The hub took too long to answer. Check that you are on its network',
  banned: 'Home Assistant has blocked this device. Remove it from ip_bans.yaml and restart the hub',
  invalidCredentials: 'Wrong username or password',
  invalidCode: 'Wrong code. Try the newest one in your authenticator app',
  signInExpired: 'This sign-in has expired. Enter your password again',
};

export const CONNECTION_LABELS: Record<HomeConnectionState, string> = {
  connecting: 'Connecting…',
  connected: 'Connected',
  unreachable: 'No response',
  banned: 'Blocked by the hub',
  signedOut: 'Not signed in',
};

export function describeHubError(error: unknown): string {
  return error instanceof HubError
    ? HUB_ERROR_MESSAGES[error.code]
    : 'The sign-in could not be completed. Try again';
}

export const hubCredentialsSchema = z.object({
  username: z
    .string()
    .trim()
    .min(1, 'Enter your Home Assistant username')
    .max(MAX_USERNAME_LENGTH, `A username has at most ${MAX_USERNAME_LENGTH} characters`),
  password: passwordSchema,
});

export const twoFactorSchema = z.object({
  code: z
    .string()
    .transform((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6-digit code')),
});
