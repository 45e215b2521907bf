import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';
import {
  createAccountStore,
  waitForSession,
  type AccountScope,
  type AccountStore,
} from '@mantel/common/account/accountStore';
import { loadPersistedStore } from '@mantel/common/account/storedValues';
import { bindHomes } from '@mantel/common/home/bindHomes';
import { createBoardSync, type BoardSync } from './boardSync';
import type { SyncServices } from './syncContext';

export interface PhoneSession extends AccountScope {
  sync: BoardSync;
  preferences: StoreApi<{ hasCompletedWelcome: boolean }>;
}

export function createPhoneAccountStore(services: SyncServices): AccountStore<PhoneSession> {
  return createAccountStore(services, async (scope) => {
    const [sync, preferences] = await Promise.all([
      createBoardSync(services, scope),
      loadPersistedStore(scope.storage, { hasCompletedWelcome: z.boolean().catch(false) }),
    ]);
    bindHomes(scope.home.homeHub, sync.settingsStore);
    return { ...scope, sync, preferences };
  });
}

/** The body of the background task. It needs no React tree. */
export async function publishInBackground(accountStore: AccountStore<PhoneSession>): Promise<void> {
  const session = await waitForSession(accountStore);
  await session?.sync.publishChanges();
}
