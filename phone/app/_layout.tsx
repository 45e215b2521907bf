import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAppReady } from '@mantel/common/hooks/useAppReady';
import { DARK_THEME, LIGHT_THEME, PHONE_FONT_FILES } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

export default function RootLayout() {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { isRestoring, session } = useStore(useServices().accountStore);
  const isReady = useAppReady(PHONE_FONT_FILES, isRestoring);

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={theme}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={session !== null}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={session === null}>
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
        </Stack>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
