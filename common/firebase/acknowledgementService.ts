import { collection, onSnapshot } from 'firebase/firestore';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import {
  acknowledgementSchema,
  type Acknowledgement,
  type DrawnBoard,
} from '../board/acknowledgement';
import { applyTimeout, getAcknowledgementsPath, parseDocument, type Database } from './database';

function getReference(database: Database, installationId: string) {
  return doc(database.liteFirestore, getAcknowledgementsPath(database), installationId);
}

export function writeAcknowledgement(
  database: Database,
  installationId: string,
  drawnBoard: DrawnBoard,
): Promise<void> {
  const data = { ...drawnBoard, updatedAt: serverTimestamp() };
  return applyTimeout(setDoc(getReference(database, installationId), data));
}

export function deleteAcknowledgement(database: Database, installationId: string): Promise<void> {
  return applyTimeout(deleteDoc(getReference(database, installationId)));
}

export function subscribeToAcknowledgements(
  database: Database,
  listener: (acknowledgements: Acknowledgement[]) => void,
  onError: (error: Error) => void,
): () => void {
  return onSnapshot(
    collection(database.firestore, getAcknowledgementsPath(database)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      listener(
        docs.flatMap((result) => {
          const fields = parseDocument(acknowledgementSchema, result.data());
          return fields ? [{ ...fields, installationId: result.id }] : [];
        }),
      );
    },
    onError,
  );
}
