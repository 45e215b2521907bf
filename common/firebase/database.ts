import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { z } from 'zod/v3';
import type { FirestoreInstances } from './firebaseClient';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The Firestore instances of one sign-in. */
export interface Database extends FirestoreInstances {
  uid: string;
}

export const BOARD_DOCUMENT_IDS = ['config', 'snapshot', 'wallpaper'] as const;

export type BoardDocumentId = (typeof BOARD_DOCUMENT_IDS)[number];
export type DocumentSchema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export function getBoardPath({ uid }: Database, documentId: BoardDocumentId): string {
  return `users/${uid}/board/${documentId}`;
}

export function getAcknowledgementsPath({ uid }: Database): string {
  return `users/${uid}/acknowledgements`;
}

/** Returns null for a missing or invalid document. Accepts the Timestamp class of either SDK. */
export function parseDocument<Value>(
  schema: DocumentSchema<Value>,
  data: { updatedAt?: { toDate?(): Date } } | undefined,
): Value | null {
  if (!data) return null;
  const updatedAt = data.updatedAt?.toDate?.().toISOString();
  return schema.safeParse({ ...data, updatedAt }).data ?? null;
}

/** The lite SDK has no timeout of its own. The request itself is not cancelled. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  milliseconds = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(request, { milliseconds });
}

/** Reconnects at once, where the SDK would wait for its backoff. */
export async function restartNetwork({ firestore }: Database): Promise<void> {
  // Both calls are queued together, so that a sign-out cannot terminate the instance between them.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/**
 * Discards the SDK's memory cache and write queue, which would outlive the account. The lite
 * instance has neither and stays: once terminated, its SDK would return it again, unusable.
 */
export function terminateDatabase({ firestore }: Database): Promise<void> {
  return terminate(firestore);
}
