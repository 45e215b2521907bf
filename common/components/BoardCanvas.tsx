import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPanelColor } from '../board/contrast';
import { BOARD_ASPECT_RATIO, BOARD_WIDTH } from '../constants/boardMetrics';
import { ScaleContext } from '../hooks/useScale';
import { PanelColorContext } from './Panel';
import { WallpaperView, type WallpaperViewProps } from './WallpaperView';

/** A 16:9 surface with the wallpaper. It gives `children` their scale and panel colour. */
export function BoardCanvas({
  children,
  ...wallpaperProps
}: WallpaperViewProps & { children?: ReactNode }) {
  const { width, wallpaper } = wallpaperProps;
  const panelColor = useMemo(() => getPanelColor(wallpaper), [wallpaper]);
  return (
    <View style={{ width, height: width / BOARD_ASPECT_RATIO, overflow: 'hidden' }}>
      <WallpaperView {...wallpaperProps} />
      <ScaleContext value={width / BOARD_WIDTH}>
        <PanelColorContext value={panelColor}>{children}</PanelColorContext>
      </ScaleContext>
    </View>
  );
}
