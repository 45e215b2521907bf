import { doc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { DEFAULT_CONFIG } from '../board/config';
import type { ConfigPatch } from '../board/configPatch';
import type { Snapshot } from '../board/snapshot';
import type { WallpaperPhoto } from '../board/wallpaper';
import {
  applyTimeout,
  BOARD_DOCUMENT_IDS,
  getAcknowledgementsPath,
  getBoardPath,
  type Database,
} from './database';

/** Writes the defaults in a transaction, so that they never replace another device's config. */
export function createConfigIfMissing(database: Database): Promise<void> {
  const reference = lite.doc(database.liteFirestore, getBoardPath(database, 'config'));
  return applyTimeout(
    lite.runTransaction(database.liteFirestore, async (transaction) => {
      const existingConfig = await transaction.get(reference);
      if (existingConfig.exists()) return;
      transaction.set(reference, { ...DEFAULT_CONFIG, updatedAt: lite.serverTimestamp() });
    }),
  );
}

/** Offline, the promise stays pending while the SDK retries. */
export function writeConfigPatch(
  database: Database,
  patch: ConfigPatch,
  newPhoto: WallpaperPhoto | null = null,
): Promise<void> {
  const { firestore } = database;
  const batch = writeBatch(firestore);
  batch.set(
    doc(firestore, getBoardPath(database, 'config')),
    { ...patch, updatedAt: serverTimestamp() },
    { merge: true },
  );
  if (newPhoto) batch.set(doc(firestore, getBoardPath(database, 'wallpaper')), newPhoto);
  return batch.commit();
}

/** Offline, the promise stays pending while the SDK retries. */
export function writeSnapshot(database: Database, snapshot: Snapshot): Promise<void> {
  return setDoc(doc(database.firestore, getBoardPath(database, 'snapshot')), snapshot);
}

export async function deleteAllDocuments(database: Database): Promise<void> {
  const { liteFirestore } = database;
  const acknowledgements = await applyTimeout(
    lite.getDocs(lite.collection(liteFirestore, getAcknowledgementsPath(database))),
  );
  const batch = lite.writeBatch(liteFirestore);
  for (const documentId of BOARD_DOCUMENT_IDS) {
    batch.delete(lite.doc(liteFirestore, getBoardPath(database, documentId)));
  }
  acknowledgements.forEach(({ ref }) => batch.delete(ref));
  await applyTimeout(batch.commit());
}
