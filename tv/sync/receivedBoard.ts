import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';
import { loadPersistedStore, type ValueStorage } from '@mantel/common/account/storedValues';
import { configSchema } from '@mantel/common/board/config';
import { snapshotSchema } from '@mantel/common/board/snapshot';
import { wallpaperPhotoSchema } from '@mantel/common/board/wallpaper';

const MAX_DATE_MS = 8.64e15;

const receivedBoardSchema = z.object({
  config: configSchema.nullable().catch(null),
  /** Tells "no config exists" from "not known yet". */
  hasServerAnswered: z.boolean().catch(false),
  snapshot: snapshotSchema.nullable().catch(null),
  photo: wallpaperPhotoSchema.nullable().catch(null),
  offlineSinceMs: z.number().min(0).max(MAX_DATE_MS).nullable().catch(null),
  /** The rules refused a read, which the TV treats as being signed out. */
  isRefused: z.boolean().catch(false),
});

export type ReceivedBoard = z.infer<typeof receivedBoardSchema>;
export type BoardStore = StoreApi<ReceivedBoard>;

export function loadBoardStore(storage: ValueStorage): Promise<BoardStore> {
  return loadPersistedStore(storage, receivedBoardSchema.shape);
}
