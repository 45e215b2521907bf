import { createStore, type StoreApi } from 'zustand/vanilla';
import { updateStore } from '@mantel/common/account/updateStore';
import type { BoardConfig } from '@mantel/common/board/config';
import { isPatchEmpty } from '@mantel/common/board/configPatch';
import type { Snapshot } from '@mantel/common/board/snapshot';
import type { WallpaperPhoto } from '@mantel/common/board/wallpaper';
import type { ReadFailures } from './buildSnapshot';
import type { SyncContext } from './syncContext';

export type CloudStatus = 'syncing' | 'synced' | 'offline' | 'refused';

export interface TvStatus {
  installationId: string;
  name: string;
  hasLatestSetup: boolean;
  acknowledgedAtMs: number;
}

/** What the screens show. A field keeps its identity until its content changes. */
export interface SettingsState {
  /** The server's copy with the pending edits applied; null until the server has first answered. */
  config: BoardConfig | null;
  snapshot: Snapshot | null;
  photo: WallpaperPhoto | null;
  isPhotoPending: boolean;
  /** The name of the source device when it is another phone or tablet. */
  otherSourceName: string | null;
  readFailures: ReadFailures;
  cloudStatus: CloudStatus;
  /** Null until the account's first publish. */
  lastPublishedAtMs: number | null;
  /** Null until the server has listed them. */
  tvStatuses: TvStatus[] | null;
}

function hasUnsentChanges({ transient, getPendingPatch }: SyncContext): boolean {
  return transient.getState().writeStatus !== 'idle' || !isPatchEmpty(getPendingPatch());
}

function getCloudStatus(context: SyncContext): CloudStatus {
  const { isRefused, isConnected, isListenerDisconnected, writeStatus } =
    context.transient.getState();
  if (isRefused) return 'refused';
  if (!isConnected || isListenerDisconnected || writeStatus === 'stalled') return 'offline';
  return hasUnsentChanges(context) || !context.getConfig() ? 'syncing' : 'synced';
}

function computeSettings(context: SyncContext): SettingsState {
  const { serverConfig, publishedSnapshot, photo, pendingEdit, lastPublishedAtMs } =
    context.stored.getState();
  const { latestSnapshot, readFailures, acknowledgements } = context.transient.getState();
  const config = context.getConfig();
  const isSource = context.isSourceDevice();
  const serverSnapshot = isSource ? publishedSnapshot : latestSnapshot;
  const serverTimesMs = [serverConfig?.updatedAt, serverSnapshot?.generatedAt].map((instant) =>
    instant ? Date.parse(instant) : 0,
  );
  const tvStatuses = acknowledgements?.map((acknowledgement) => ({
    installationId: acknowledgement.installationId,
    name: acknowledgement.name,
    acknowledgedAtMs: Date.parse(acknowledgement.updatedAt),
    hasLatestSetup:
      !hasUnsentChanges(context) &&
      acknowledgement.configUpdatedAt === serverConfig?.updatedAt &&
      acknowledgement.snapshotGeneratedAt === serverSnapshot?.generatedAt,
  }));

  return {
    config,
    snapshot: latestSnapshot,
    photo,
    isPhotoPending: pendingEdit.wallpaper?.photoAssetRef !== undefined,
    otherSourceName: isSource ? null : (config?.sourceDevice?.name ?? null),
    readFailures: isSource ? readFailures : {},
    cloudStatus: getCloudStatus(context),
    lastPublishedAtMs: Math.max(lastPublishedAtMs ?? 0, ...serverTimesMs) || null,
    tvStatuses: tvStatuses ?? null,
  };
}

export function createSettingsStore(context: SyncContext): StoreApi<SettingsState> {
  const store = createStore(() => computeSettings(context));
  const updateSettings = () => updateStore(store, computeSettings(context));
  context.stored.subscribe(updateSettings);
  context.transient.subscribe(updateSettings);
  return store;
}
