import { FirebaseError } from 'firebase/app';

export function getFirebaseErrorCode(error: unknown): string | null {
  return error instanceof FirebaseError ? error.code : null;
}

/** Returns whether the security rules refused the request. */
export function isPermissionDenied(error: unknown): boolean {
  return getFirebaseErrorCode(error) === 'permission-denied';
}
