import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';
import { loadPersistedStore, type ValueStorage } from '@mantel/common/account/storedValues';
import { drawnBoardSchema } from '@mantel/common/board/acknowledgement';
import { weatherLocationSchema } from '@mantel/common/board/weather';

const preferencesSchema = z.object({
  /** Null until the user replaces the device's own name. */
  tvName: z.string().nullable().catch(null),
  weatherLocation: weatherLocationSchema.nullable().catch(null),
  acknowledgedBoard: drawnBoardSchema.nullable().catch(null),
});

export type PreferencesStore = StoreApi<z.infer<typeof preferencesSchema>>;

export function loadPreferences(storage: ValueStorage): Promise<PreferencesStore> {
  return loadPersistedStore(storage, preferencesSchema.shape);
}
