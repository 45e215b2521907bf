import { doc, onSnapshot } from 'firebase/firestore';
import { getDoc, doc as liteDoc } from 'firebase/firestore/lite';
import { configSchema, type BoardConfig } from '../board/config';
import { snapshotSchema, type Snapshot } from '../board/snapshot';
import { wallpaperPhotoSchema, type WallpaperPhoto } from '../board/wallpaper';
import {
  applyTimeout,
  getBoardPath,
  parseDocument,
  type BoardDocumentId,
  type Database,
  type DocumentSchema,
} from './database';

const PHOTO_TIMEOUT_MS = 60_000;

export interface DocumentObserver<Value> {
  /** Receives only what the server has confirmed; null means that no valid document exists. */
  onServerValue(value: Value | null): void;
  /** The SDK has lost the server and answers from its cache. */
  onDisconnect(): void;
  /** The listener has ended, as it does when the rules refuse it. */
  onError(error: Error): void;
}

function subscribeToDocument<Value>(
  database: Database,
  documentId: BoardDocumentId,
  schema: DocumentSchema<Value>,
  observer: DocumentObserver<Value>,
): () => void {
  return onSnapshot(
    doc(database.firestore, getBoardPath(database, documentId)),
    { includeMetadataChanges: true },
    (result) => {
      // Offline, the SDK reports a document as missing, so a cached result carries no data.
      if (result.metadata.fromCache) observer.onDisconnect();
      else if (!result.metadata.hasPendingWrites) {
        observer.onServerValue(parseDocument(schema, result.data()));
      }
    },
    observer.onError,
  );
}

/** Uses the lite SDK, because the full SDK's getDoc sends nothing while a listener is attached. */
async function fetchDocument<Value>(
  database: Database,
  documentId: BoardDocumentId,
  schema: DocumentSchema<Value>,
  timeoutMs?: number,
): Promise<Value | null> {
  const reference = liteDoc(database.liteFirestore, getBoardPath(database, documentId));
  const result = await applyTimeout(getDoc(reference), timeoutMs);
  return parseDocument(schema, result.data());
}

export function subscribeToConfig(database: Database, observer: DocumentObserver<BoardConfig>) {
  return subscribeToDocument(database, 'config', configSchema, observer);
}

export function subscribeToSnapshot(database: Database, observer: DocumentObserver<Snapshot>) {
  return subscribeToDocument(database, 'snapshot', snapshotSchema, observer);
}

export function fetchConfig(database: Database): Promise<BoardConfig | null> {
  return fetchDocument(database, 'config', configSchema);
}

export function fetchSnapshot(database: Database): Promise<Snapshot | null> {
  return fetchDocument(database, 'snapshot', snapshotSchema);
}

export function fetchPhoto(database: Database): Promise<WallpaperPhoto | null> {
  return fetchDocument(database, 'wallpaper', wallpaperPhotoSchema, PHOTO_TIMEOUT_MS);
}
