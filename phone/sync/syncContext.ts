import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import type { AccountScope } from '@mantel/common/account/accountStore';
import { loadPersistedStore } from '@mantel/common/account/storedValues';
import type { Acknowledgement } from '@mantel/common/board/acknowledgement';
import {
  configSchema,
  DEFAULT_CONFIG,
  selectionSchema,
  type BoardConfig,
} from '@mantel/common/board/config';
import {
  applyPatch,
  findInvalidFields,
  subtractPatch,
  type ConfigEdit,
  type ConfigPatch,
} from '@mantel/common/board/configPatch';
import { snapshotSchema, type Snapshot } from '@mantel/common/board/snapshot';
import { wallpaperPhotoSchema } from '@mantel/common/board/wallpaper';
import type { CommonServices } from '@mantel/common/services/commonServices';
import type { CalendarSource } from '../services/calendarSource';
import type { ReadFailures } from './buildSnapshot';

/** Pending changes come last, so that a kill between two writes never loses an edit. */
const STORED_SCHEMAS = {
  photo: wallpaperPhotoSchema.nullable().catch(null),
  /** Null when the server has confirmed that there is no config; undefined until it answers. */
  serverConfig: configSchema.nullish().catch(undefined),
  /** Null when the server has none for the current selection; undefined until that is known. */
  publishedSnapshot: snapshotSchema.nullish().catch(undefined),
  lastPublishedAtMs: z.number().nullable().catch(null),
  pendingEdit: z
    .record(z.unknown())
    .transform((edit): ConfigEdit => subtractPatch(edit, findInvalidFields(edit)))
    .catch({}),
  pendingSelection: selectionSchema.nullable().catch(null),
};

interface TransientState {
  isConnected: boolean;
  isListenerDisconnected: boolean;
  writeStatus: 'idle' | 'writing' | 'stalled';
  isRefused: boolean;
  /** The latest snapshot that this device built or, on another device, received. */
  latestSnapshot: Snapshot | null;
  readFailures: ReadFailures;
  acknowledgements: Acknowledgement[] | null;
}

export type SyncServices = CommonServices & { calendarSource: CalendarSource };
export type SyncContext = Awaited<ReturnType<typeof createSyncContext>>;

/** Loads the state that the editor, the publisher and the listeners share. */
export async function createSyncContext(services: SyncServices, scope: AccountScope) {
  const stored = await loadPersistedStore(scope.storage, STORED_SCHEMAS);
  const transient = createStore<TransientState>(() => ({
    isConnected: true,
    isListenerDisconnected: false,
    writeStatus: 'idle',
    isRefused: false,
    latestSnapshot: stored.getState().publishedSnapshot ?? null,
    readFailures: {},
    acknowledgements: null,
  }));

  const { pendingEdit: storedEdit, photo } = stored.getState();
  const photoAssetRef = storedEdit.wallpaper?.photoAssetRef;
  // Without its photo, the edit would make config name a photo that the server never gets.
  if (photoAssetRef && photoAssetRef !== photo?.photoAssetRef) {
    const lostPhotoEdit: ConfigEdit = { wallpaper: { kind: 'photo', photoAssetRef } };
    stored.setState({ pendingEdit: subtractPatch(storedEdit, lostPhotoEdit) });
  }

  /** A selection is always written whole, together with the device that it belongs to. */
  function getPendingPatch(): ConfigPatch {
    const { pendingEdit, pendingSelection } = stored.getState();
    if (!pendingSelection) return pendingEdit;
    const sourceDevice = { installationId: scope.installationId, name: services.deviceName };
    return { ...pendingEdit, ...pendingSelection, sourceDevice };
  }

  function getConfig(): BoardConfig | null {
    const { serverConfig } = stored.getState();
    if (serverConfig === undefined) return null;
    return applyPatch(serverConfig ?? DEFAULT_CONFIG, getPendingPatch());
  }

  function isSourceDevice(): boolean {
    return getConfig()?.sourceDevice?.installationId === scope.installationId;
  }

  return { ...scope, services, stored, transient, getPendingPatch, getConfig, isSourceDevice };
}
