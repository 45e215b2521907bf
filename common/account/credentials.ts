import { z } from 'zod/v3';
import { getFirebaseErrorCode } from '../firebase/errors';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1024;
export const MIN_PASSWORD_LENGTH = 8;

export const NOT_SIGNED_IN_STATUS = 'Not signed in to cloud';
export const OFFLINE_STATUS = 'Offline — will retry';

const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';
const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(MAX_EMAIL_LENGTH, `An email address has at most ${MAX_EMAIL_LENGTH} characters`)
  .regex(/^[^\s@]+@[^\s@.]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters`);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const passwordResetSchema = z.object({ email: emailSchema });
export const passwordConfirmationSchema = z.object({ password: passwordSchema });

export const registrationSchema = signInSchema.extend({
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
});

const REFUSAL_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': INVALID_EMAIL_MESSAGE,
  'auth/user-disabled': 'This account has been disabled',
  'auth/email-already-in-use': 'An account with this email already exists',
  'auth/weak-password': 'Choose a stronger password',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, then try again',
};

/** An error that does not come from Auth is a Firestore request that failed or timed out. */
export function isNetworkFailure(error: unknown): boolean {
  const code = getFirebaseErrorCode(error);
  return !code?.startsWith('auth/') || code === 'auth/network-request-failed';
}

/** Returns the cause of a failed account request, for the user. */
export function describeAccountError(error: unknown): string {
  if (isNetworkFailure(error)) return 'No connection. Check your network, then try again';
  const code = getFirebaseErrorCode(error) ?? '';
  return REFUSAL_MESSAGES[code] ?? `The request was refused (${code})`;
}
