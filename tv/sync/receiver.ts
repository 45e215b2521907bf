import isEqual from 'lodash.isequal';
import type { AccountScope } from '@mantel/common/account/accountStore';
import { createPhotoLoader } from '@mantel/common/account/photoLoader';
import { updateStore } from '@mantel/common/account/updateStore';
import { MINUTE_MS } from '@mantel/common/constants/time';
import {
  fetchConfig,
  fetchSnapshot,
  subscribeToConfig,
  subscribeToSnapshot,
} from '@mantel/common/firebase/boardReadService';
import { restartNetwork } from '@mantel/common/firebase/database';
import { isPermissionDenied } from '@mantel/common/firebase/errors';
import type { CommonServices } from '@mantel/common/services/commonServices';
import type { BoardStore, ReceivedBoard } from './receivedBoard';

const ONLINE_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const OFFLINE_POLL_INTERVAL_MS = 15_000;

type ServerDocuments = Partial<Pick<ReceivedBoard, 'config' | 'snapshot'>>;

/** Keeps `store` current through listeners, and a poll that detects what they cannot. */
export function startReceiver(
  services: CommonServices,
  { database, signal }: AccountScope,
  store: BoardStore,
): void {
  const loadMissingPhoto = createPhotoLoader(database, {
    getBoard: store.getState,
    setPhoto: (photo) => store.setState({ photo }),
  });
  let unsubscribeFromDocuments: (() => void) | undefined;
  let hasListenerEnded = false;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  /** The only poll whose result may be applied: newer information resets it. */
  let currentPoll: Promise<unknown> | null = null;

  function isOffline(): boolean {
    return store.getState().offlineSinceMs !== null;
  }

  function schedulePoll(elapsedMs = 0): void {
    currentPoll = null;
    clearTimeout(pollTimer);
    const intervalMs = isOffline() ? OFFLINE_POLL_INTERVAL_MS : ONLINE_POLL_INTERVAL_MS;
    pollTimer = setTimeout(pollServer, intervalMs - elapsedMs);
  }

  function applyDocuments(documents: ServerDocuments): void {
    updateStore(store, {
      ...documents,
      ...('config' in documents && { hasServerAnswered: true }),
      ...(documents.config === null && { snapshot: null, photo: null }),
      offlineSinceMs: null,
      isRefused: false,
    });
    void loadMissingPhoto();
    schedulePoll();
  }

  function markOffline(elapsedMs?: number): void {
    if (!isOffline()) store.setState({ offlineSinceMs: Date.now() });
    schedulePoll(elapsedMs);
  }

  function handleFailure(error: unknown, elapsedMs?: number): void {
    if (!isPermissionDenied(error)) return markOffline(elapsedMs);
    updateStore(store, { isRefused: true, offlineSinceMs: null });
    schedulePoll();
  }

  function subscribeToDocuments(): void {
    unsubscribeFromDocuments?.();
    hasListenerEnded = false;
    const observer = {
      onDisconnect() {
        if (!currentPoll && !isOffline()) void pollServer();
      },
      onError(error: Error) {
        hasListenerEnded = true;
        handleFailure(error);
      },
    };
    const unsubscribeFromConfig = subscribeToConfig(database, {
      ...observer,
      onServerValue: (config) => applyDocuments({ config }),
    });
    const unsubscribeFromSnapshot = subscribeToSnapshot(database, {
      ...observer,
      onServerValue: (snapshot) => applyDocuments({ snapshot }),
    });
    unsubscribeFromDocuments = () => {
      unsubscribeFromConfig();
      unsubscribeFromSnapshot();
    };
  }

  async function pollServer(): Promise<void> {
    const startedAtMs = performance.now();
    const poll = Promise.all([fetchConfig(database), fetchSnapshot(database)]);
    currentPoll = poll;
    try {
      const [config, snapshot] = await poll;
      if (poll !== currentPoll) return;
      const board = store.getState();
      const hasMissedUpdate = !isEqual([config, snapshot], [board.config, board.snapshot]);
      // After an outage, a listener that has not ended waits for the SDK's backoff.
      if (hasListenerEnded) subscribeToDocuments();
      else if (isOffline() || hasMissedUpdate) void restartNetwork(database);
      applyDocuments({ config, snapshot });
    } catch (error) {
      if (poll !== currentPoll) return;
      handleFailure(error, performance.now() - startedAtMs);
    }
  }

  subscribeToDocuments();
  schedulePoll();
  const unsubscribeFromConnectivity = services.subscribeToConnectivity((isConnected) => {
    if (!isConnected) markOffline();
    else if (isOffline()) void pollServer();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromConnectivity();
    unsubscribeFromDocuments?.();
    clearTimeout(pollTimer);
    currentPoll = null;
  });
}
