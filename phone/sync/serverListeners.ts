import { updateStore } from '@mantel/common/account/updateStore';
import type { BoardConfig } from '@mantel/common/board/config';
import { subscribeToAcknowledgements } from '@mantel/common/firebase/acknowledgementService';
import { subscribeToConfig, subscribeToSnapshot } from '@mantel/common/firebase/boardReadService';
import { isPermissionDenied } from '@mantel/common/firebase/errors';
import type { SyncContext } from './syncContext';

export function applyServerConfig(
  { stored, installationId }: SyncContext,
  serverConfig: BoardConfig | null,
): void {
  const previousConfig = stored.getState().serverConfig;
  const sourceId = serverConfig?.sourceDevice?.installationId;
  const hasOtherNewSource =
    sourceId !== installationId && sourceId !== previousConfig?.sourceDevice?.installationId;
  const wasDeleted = previousConfig && !serverConfig;
  updateStore(stored, {
    serverConfig,
    ...((hasOtherNewSource || wasDeleted) && { publishedSnapshot: null, pendingSelection: null }),
    ...(wasDeleted && { photo: null, pendingEdit: {} }),
  });
}

/** Listens to config, to the acknowledgements and, on another device, to the source's snapshot. */
export function subscribeToServer(context: SyncContext): () => void {
  const { database, transient } = context;
  const connectionObserver = {
    onDisconnect: () => transient.setState({ isListenerDisconnected: true }),
    onError: (error: Error) =>
      transient.setState(
        isPermissionDenied(error) ? { isRefused: true } : { isListenerDisconnected: true },
      ),
  };
  let unsubscribeFromSnapshot: (() => void) | undefined;

  const unsubscribeFromConfig = subscribeToConfig(database, {
    ...connectionObserver,
    onServerValue(serverConfig) {
      applyServerConfig(context, serverConfig);
      transient.setState({ isListenerDisconnected: false });
      if (!serverConfig?.sourceDevice || context.isSourceDevice()) return;
      unsubscribeFromSnapshot ??= subscribeToSnapshot(database, {
        ...connectionObserver,
        onServerValue(latestSnapshot) {
          transient.setState({
            isListenerDisconnected: false,
            ...(!context.isSourceDevice() && { latestSnapshot }),
          });
        },
      });
    },
  });
  const unsubscribeFromAcknowledgements = subscribeToAcknowledgements(
    database,
    (acknowledgements) => transient.setState({ acknowledgements }),
    connectionObserver.onError,
  );

  return () => {
    unsubscribeFromConfig();
    unsubscribeFromSnapshot?.();
    unsubscribeFromAcknowledgements();
  };
}
