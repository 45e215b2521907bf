import type { StoreApi } from 'zustand/vanilla';
import type { BoardConfig, Selection } from '@mantel/common/board/config';
import type { ConfigEdit } from '@mantel/common/board/configPatch';
import type { Snapshot } from '@mantel/common/board/snapshot';
import type { WallpaperPhoto } from '@mantel/common/board/wallpaper';
import type { EntityType } from '../services/calendarSource';

export type CloudStatus =
  /** A new installation is waiting for the server's config, or an edit is being published. */
  | 'syncing'
  | 'synced'
  | 'offline'
  /** The security rules refused a request. */
  | 'refused';

export type ReadFailures = Partial<Record<EntityType, 'denied' | 'failed'>>;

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
  tvStatuses: TvStatus[];
}

/** The board of one account, as the phone edits and publishes it. */
export interface BoardSync {
  settingsStore: StoreApi<SettingsState>;
  /** Saves `edit` locally and publishes it after the debounce. Throws a RangeError if invalid. */
  editConfig(edit: ConfigEdit): void;
  /** Like `editConfig`, and makes this the source device. */
  editSelection(edit: Partial<Selection>): void;
  /** Makes this the source device, with an empty selection. */
  claimSource(): void;
  setPhoto(jpegBase64: string): void;
  /** Rereads the calendars and publishes at once. Resolves on success, failure or timeout. */
  publishNow(): Promise<void>;
  /** Starts or stops the periodic calendar read; both transitions publish at once. */
  setAppActive(isActive: boolean): void;
  /** Rejects when the server cannot be reached. */
  removeTv(installationId: string): Promise<void>;
  stopSync(): void;
}
