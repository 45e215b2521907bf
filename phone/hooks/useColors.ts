import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME, type AppTheme } from '@/constants/theme';

type Colors = AppTheme['colors'];

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

/** Like `StyleSheet.create` with the theme's colours: returns a hook that yields the styles. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
