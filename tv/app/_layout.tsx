import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';
import { FONT_FILES } from '@mantel/common/constants/fonts';
import { useAppReady } from '@mantel/common/hooks/useAppReady';
import { SCREEN_OPTIONS } from '@/components/ScreenStack';
import { useServices } from '@/hooks/useServices';

const TRANSPARENT_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

export default function RootLayout() {
  const { isRestoring, session } = useStore(useServices().accountStore);
  if (!useAppReady(FONT_FILES, isRestoring)) return null;

  return (
    <ThemeProvider value={TRANSPARENT_THEME}>
      <StatusBar hidden />
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
