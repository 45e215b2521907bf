import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { getScrimColor } from '../../board/contrast';
import type { Wallpaper } from '../../board/wallpaper';
import { BOARD_COLORS } from '../../constants/boardColors';
import { BOARD_WIDTH, HEADER_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles, useScale } from '../../hooks/useScale';

const FADE_HEIGHT = 420;
const SCRIM_HEIGHT = HEADER_HEIGHT + 2 * FADE_HEIGHT;
const FADE_FRACTION = FADE_HEIGHT / SCRIM_HEIGHT;

interface HeaderScrimProps {
  wallpaper: Wallpaper;
  headerTop: number;
}

/** A soft band that keeps the header readable over a bright wallpaper. */
export const HeaderScrim = memo(function HeaderScrim({ wallpaper, headerTop }: HeaderScrimProps) {
  const styles = useStyles();
  const top = (headerTop - FADE_HEIGHT) * useScale();
  const color = getScrimColor(wallpaper);
  return (
    <LinearGradient
      colors={[BOARD_COLORS.transparentBacking, color, color, BOARD_COLORS.transparentBacking]}
      locations={[0, FADE_FRACTION, 1 - FADE_FRACTION, 1]}
      style={[styles.scrim, { top }]}
    />
  );
});

const useStyles = createScaledStyles({
  scrim: { position: 'absolute', width: BOARD_WIDTH, height: SCRIM_HEIGHT },
});
