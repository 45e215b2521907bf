import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';
import { BOARD_COLORS } from '../constants/boardColors';
import { PANEL_RADIUS } from '../constants/boardMetrics';
import { createScaledStyles } from '../hooks/useScale';

/** The backing that keeps text readable over the current wallpaper. */
export const PanelColorContext = createContext<string>(BOARD_COLORS.sheet);

export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const backgroundColor = use(PanelColorContext);
  return <View style={[styles.panel, { backgroundColor }, style]} {...viewProps} />;
}

const useStyles = createScaledStyles({
  panel: { borderRadius: PANEL_RADIUS, borderWidth: 1, borderColor: BOARD_COLORS.border },
});
