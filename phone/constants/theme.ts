import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FILES, FONTS } from '@mantel/common/constants/fonts';

export const HEAVY_FONT = 'Inter_800ExtraBold';
export const PHONE_FONT_FILES = { ...FONT_FILES, Inter_800ExtraBold };

export const PAGE_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 620;
export const MIN_TABLET_WIDTH = 740;
export const MIN_TOUCH_SIZE = 44;
export const RADII = { card: 16, control: 10, pill: 20 };

const SHARED_COLORS = {
  menu: '#4C5D6B',
  menuHeader: '#414F5B',
  menuSelection: '#61707D',
  onMenu: '#FFFFFF',
  menuDanger: '#FFD6D3',
  thumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

const LIGHT_COLORS = {
  background: '#C1E0EC',
  surface: '#FFFFFF',
  text: '#1A2639',
  secondaryText: '#4C5D6B',
  primary: '#0069DB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F3FF',
  divider: '#E6EDF2',
  outline: '#8494A1',
  error: '#C0261B',
  success: '#23914E',
  doodle: '#DCEEF5',
  shadow: 'rgba(26, 38, 57, 0.1)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#1A1A1A',
  surface: '#2D2D2D',
  text: '#FFFFFF',
  secondaryText: '#C2C8CE',
  primary: '#4DA3FF',
  onPrimary: '#0B1B2E',
  primaryContainer: '#22364D',
  divider: '#404040',
  outline: '#7C848C',
  error: '#FF8A80',
  success: '#5FD68B',
  doodle: '#292929',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

/** Maps Mantel's colours onto every role that react-native-paper draws with. */
function createTheme(base: MD3Theme, colors: typeof LIGHT_COLORS) {
  const { surface, text, secondaryText, primary, primaryContainer, divider } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      ...SHARED_COLORS,
      ...colors,
      secondary: primary,
      tertiary: primary,
      inversePrimary: primary,
      secondaryContainer: primaryContainer,
      tertiaryContainer: primaryContainer,
      onPrimaryContainer: primary,
      onSecondaryContainer: primary,
      onBackground: text,
      onSurface: text,
      onSurfaceVariant: secondaryText,
      surfaceVariant: divider,
      outlineVariant: divider,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export type AppTheme = typeof LIGHT_THEME;
