import isEqual from 'lodash.isequal';
import type { AccountScope } from '@mantel/common/account/accountStore';
import type { DrawnBoard } from '@mantel/common/board/acknowledgement';
import { MINUTE_MS } from '@mantel/common/constants/time';
import { writeAcknowledgement } from '@mantel/common/firebase/acknowledgementService';
import { isPermissionDenied } from '@mantel/common/firebase/errors';
import type { BoardStore } from './receivedBoard';
import type { PreferencesStore } from './tvPreferences';

/** A publish changes config and then the snapshot; one acknowledgement covers both. */
const ACKNOWLEDGEMENT_DEBOUNCE_MS = 1_000;
const RETRY_DELAY_MS = MINUTE_MS;

/** Tells the account's phones which versions of the documents this TV has drawn. */
export function startAcknowledger(
  { database, installationId, signal }: AccountScope,
  boardStore: BoardStore,
  preferences: PreferencesStore,
  deviceName: string,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getUnacknowledgedBoard(): DrawnBoard | null {
    const { config, snapshot, photo, offlineSinceMs } = boardStore.getState();
    const { tvName, acknowledgedBoard } = preferences.getState();
    const isPhotoMissing = config?.wallpaper.photoAssetRef !== photo?.photoAssetRef;
    if (!config?.updatedAt || isPhotoMissing || offlineSinceMs !== null) return null;
    const drawnBoard = {
      name: tvName ?? deviceName,
      configUpdatedAt: config.updatedAt,
      ...(snapshot && { snapshotGeneratedAt: snapshot.generatedAt }),
    };
    return isEqual(drawnBoard, acknowledgedBoard) ? null : drawnBoard;
  }

  async function sendAcknowledgement(drawnBoard: DrawnBoard): Promise<void> {
    try {
      await writeAcknowledgement(database, installationId, drawnBoard);
      preferences.setState({ acknowledgedBoard: drawnBoard });
    } catch (error) {
      if (!isPermissionDenied(error)) scheduleAcknowledgement(RETRY_DELAY_MS);
    }
  }

  function scheduleAcknowledgement(delayMs = ACKNOWLEDGEMENT_DEBOUNCE_MS): void {
    clearTimeout(timer);
    const drawnBoard = getUnacknowledgedBoard();
    if (drawnBoard && !signal.aborted) {
      timer = setTimeout(() => sendAcknowledgement(drawnBoard), delayMs);
    }
  }

  scheduleAcknowledgement();
  boardStore.subscribe(() => scheduleAcknowledgement());
  preferences.subscribe(() => scheduleAcknowledgement());
  signal.addEventListener('abort', () => clearTimeout(timer));
}
