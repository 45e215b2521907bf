import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { deleteAllDocuments } from './boardWriteService';
import type { Database } from './database';
import { getFirebaseErrorCode } from './errors';
import type { FirebaseClient } from './firebaseClient';

export interface Account {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

async function getCurrentUser({ auth }: FirebaseClient) {
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('No user is signed in to Firebase Auth');
  return auth.currentUser;
}

export async function signIn(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function createAccount(
  { auth }: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}

/** Resolves for an unknown `email` too, so that the result does not reveal who has an account. */
export async function requestPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getFirebaseErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

export function signOut({ auth }: FirebaseClient): Promise<void> {
  return auth.signOut();
}

/** The first call of `listener` waits for a network request when a stored session is restored. */
export function subscribeToAccount(
  { auth }: FirebaseClient,
  listener: (account: Account | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) =>
    listener(user && { uid: user.uid, email: user.email ?? '' }),
  );
}

/** Rejects, and signs out, if the account was deleted. Its ID token stays valid for an hour. */
export async function verifyAccount(client: FirebaseClient): Promise<void> {
  const user = await getCurrentUser(client);
  await user.reload();
}

/** Deletes the documents first, because only their owner can. */
export async function deleteAccount(
  client: FirebaseClient,
  database: Database,
  password: string,
): Promise<void> {
  const user = await getCurrentUser(client);
  await reauthenticateWithCredential(
    user,
    EmailAuthProvider.credential(user.email ?? '', password),
  );
  await deleteAllDocuments(database);
  await deleteUser(user);
}
