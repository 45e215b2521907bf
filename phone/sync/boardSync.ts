import pTimeout from 'p-timeout';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountScope } from '@mantel/common/account/accountStore';
import { createPhotoLoader } from '@mantel/common/account/photoLoader';
import type { Selection } from '@mantel/common/board/config';
import type { ConfigEdit } from '@mantel/common/board/configPatch';
import { deleteAcknowledgement } from '@mantel/common/firebase/acknowledgementService';
import { restartNetwork } from '@mantel/common/firebase/database';
import { createCalendarReader } from './calendarReader';
import { saveEdit, savePhoto, saveSelection } from './edits';
import { createPublisher } from './publisher';
import { subscribeToServer } from './serverListeners';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSyncContext, type SyncServices } from './syncContext';

/** expo-calendar has no change listener, so the active app rereads at this interval. */
const CALENDAR_POLL_INTERVAL_MS = 20_000;
/** Shorter than the time that iOS gives a background task. */
const PUBLISH_TIMEOUT_MS = 25_000;

/** The board of one account, as the phone edits and publishes it. */
export interface BoardSync {
  settingsStore: StoreApi<SettingsState>;
  /** Saves `edit` locally and publishes it after the debounce. Throws a RangeError if invalid. */
  editConfig(edit: ConfigEdit): void;
  /** Like `editConfig`. On another device it takes over as the source, from an empty selection. */
  editSelection(edit: Partial<Selection>): void;
  setPhoto(jpegBase64: string): void;
  /** Publishes whatever has changed. Resolves on success, failure or timeout. */
  publishChanges(): Promise<void>;
  /** Like `publishChanges`, but reconnects first and also rewrites an identical snapshot. */
  syncNow(): Promise<void>;
  /** Listens to the server and rereads the calendars only while the app is active. */
  setAppActive(isActive: boolean): void;
  /** Rejects when the server cannot be reached. */
  removeTv(installationId: string): Promise<void>;
}

export async function createBoardSync(
  services: SyncServices,
  scope: AccountScope,
): Promise<BoardSync> {
  const context = await createSyncContext(services, scope);
  const { stored, transient, database, signal } = context;
  const settingsStore = createSettingsStore(context);
  const readCalendars = createCalendarReader(context);
  const publisher = createPublisher(context, readCalendars);
  const loadMissingPhoto = createPhotoLoader(database, {
    getBoard: settingsStore.getState,
    setPhoto: (photo) => stored.setState({ photo }),
  });
  let stopForegroundWork: (() => void) | undefined;

  function publishWithTimeout(options?: { isForced: boolean }): Promise<void> {
    return pTimeout(publisher.requestPublish(options), {
      milliseconds: PUBLISH_TIMEOUT_MS,
      message: false,
    });
  }

  function startForegroundWork(): () => void {
    const unsubscribeFromServer = subscribeToServer(context);
    const pollTimer = setInterval(() => {
      void loadMissingPhoto();
      if (!publisher.isPublishScheduled()) void publisher.requestPublish();
    }, CALENDAR_POLL_INTERVAL_MS);
    return () => {
      unsubscribeFromServer();
      clearInterval(pollTimer);
    };
  }

  function setAppActive(isActive: boolean): void {
    stopForegroundWork?.();
    stopForegroundWork = isActive && !signal.aborted ? startForegroundWork() : undefined;
    void publisher.requestPublish();
  }

  function editConfig(edit: ConfigEdit): void {
    saveEdit(context, edit);
    publisher.schedulePublish();
  }

  const unsubscribeFromConnectivity = services.subscribeToConnectivity((isConnected) => {
    const hasReconnected = isConnected && !transient.getState().isConnected;
    transient.setState({ isConnected });
    if (hasReconnected) void restartNetwork(database).then(() => publisher.requestPublish());
  });
  settingsStore.subscribe(({ config }, previous) => {
    void loadMissingPhoto();
    // After a sign-in, the calendars can be read as soon as the selection is known.
    if (config && !previous.config) void publisher.requestPublish();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromConnectivity();
    setAppActive(false);
  });

  return {
    settingsStore,
    editConfig,
    setAppActive,
    publishChanges: () => publishWithTimeout(),
    removeTv: (installationId) => deleteAcknowledgement(database, installationId),

    editSelection(edit) {
      saveSelection(context, edit);
      void readCalendars();
      // Titles that have just been made private leave the cloud without the debounce.
      if (edit.redactedCalendarIds) void publisher.requestPublish();
      else publisher.schedulePublish();
    },

    setPhoto(jpegBase64) {
      savePhoto(context, { photoAssetRef: services.createId(), jpegBase64 });
      publisher.schedulePublish();
    },

    async syncNow() {
      const { cloudStatus } = settingsStore.getState();
      transient.setState({ isRefused: false });
      if (cloudStatus === 'refused' || cloudStatus === 'offline') {
        await restartNetwork(database);
        // This replaces the listeners, which an error can have ended.
        setAppActive(true);
      }
      await publishWithTimeout({ isForced: true });
    },
  };
}
