import { useFonts, type FontSource } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Loads `fontFiles`, and hides the splash screen once they and the account are ready. */
export function useAppReady(fontFiles: Record<string, FontSource>, isRestoring: boolean): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady;
}
