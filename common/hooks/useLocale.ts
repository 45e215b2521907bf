import { createContext } from 'react';
import type { BoardConfig } from '../board/config';
import { applyLocaleOverrides, type LocaleSettings } from '../board/locale';
import { useExternalValue } from './useExternalValue';
import { subscribeToAppState } from './useIsAppActive';
import { subscribeToMinute } from './useMinuteClock';
import { useRequiredContext } from './useRequiredContext';

export const LocaleContext = createContext<LocaleSettings | null>(null);

export function useLocale(): LocaleSettings {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

function subscribeToLocaleChecks(listener: () => void): () => void {
  const unsubscribeFromAppState = subscribeToAppState(listener);
  const unsubscribeFromMinute = subscribeToMinute(listener);
  return () => {
    unsubscribeFromAppState();
    unsubscribeFromMinute();
  };
}

/** Returns the value for LocaleContext, reread on foreground and each minute. */
export function useDeviceLocale(
  getLocaleSettings: () => LocaleSettings,
  overrides: Pick<BoardConfig, 'clockFormat' | 'temperatureUnit'>,
): LocaleSettings {
  return useExternalValue(subscribeToLocaleChecks, () =>
    applyLocaleOverrides(getLocaleSettings(), overrides),
  );
}
