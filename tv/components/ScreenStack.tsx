import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Wallpaper, WallpaperPhoto } from '@mantel/common/board/wallpaper';
import { BoardCanvas } from '@mantel/common/components/BoardCanvas';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { BOARD_ASPECT_RATIO } from '@mantel/common/constants/boardMetrics';
import { useRemoteIdle } from '@/hooks/useRemoteIdle';
import { useServices } from '@/hooks/useServices';
import { FocusRingContext } from './controls/focusContexts';
import { FocusScope } from './controls/FocusScope';

const FOCUS_RING_TIMEOUT_MS = 30_000;

export const SCREEN_OPTIONS = { headerShown: false, animation: 'none' } as const;

function FocusRingProvider({ children }: { children: ReactNode }) {
  const isIdle = useRemoteIdle(FOCUS_RING_TIMEOUT_MS);
  return <FocusRingContext value={!isIdle}>{children}</FocusRingContext>;
}

/** A stack of transparent screens over one wallpaper, which is therefore decoded only once. */
export function ScreenStack(wallpaperProps: {
  wallpaper: Wallpaper;
  photo: WallpaperPhoto | null;
}) {
  const { convertBlurRadius } = useServices();
  const window = useWindowDimensions();
  const width = Math.min(window.width, window.height * BOARD_ASPECT_RATIO);
  return (
    <View style={styles.window}>
      <BoardCanvas width={width} convertBlurRadius={convertBlurRadius} {...wallpaperProps}>
        <FocusRingProvider>
          <Stack
            screenOptions={SCREEN_OPTIONS}
            screenLayout={({ children }) => <FocusScope>{children}</FocusScope>}
          />
        </FocusRingProvider>
      </BoardCanvas>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BOARD_COLORS.black,
  },
});
