import { createContext } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_CONFIG, type BoardConfig } from '@mantel/common/board/config';
import { useRequiredContext } from '@mantel/common/hooks/useRequiredContext';
import type { PhoneSession } from '@/sync/phoneSession';
import type { SettingsState } from '@/sync/settingsStore';

export const SessionContext = createContext<PhoneSession | null>(null);

export function useSession(): PhoneSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSetting<Key extends keyof SettingsState>(key: Key): SettingsState[Key] {
  return useStore(useSession().sync.settingsStore, (settings) => settings[key]);
}

/** Returns the defaults until the server has answered; `EditorScreen` hides controls until then. */
export function useConfig(): BoardConfig {
  return useSetting('config') ?? DEFAULT_CONFIG;
}
