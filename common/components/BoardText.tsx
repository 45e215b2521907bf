import { Text, type TextProps } from 'react-native';
import { BOARD_COLORS } from '../constants/boardColors';
import { FONTS } from '../constants/fonts';
import { createScaledStyles } from '../hooks/useScale';

interface BoardTextProps extends TextProps {
  size?:
    'clock' | 'display' | 'headline' | 'date' | 'lead' | 'title' | 'body' | 'label' | 'caption';
  weight?: keyof typeof FONTS;
  isSecondary?: boolean;
}

/** One line by default. It ignores the system text size, because rows have fixed heights. */
export function BoardText({
  size = 'body',
  weight = 'regular',
  isSecondary = false,
  style,
  ...textProps
}: BoardTextProps) {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.base, styles[size], styles[weight], isSecondary && styles.secondary, style]}
      {...textProps}
    />
  );
}

const useStyles = createScaledStyles({
  base: { flexShrink: 0, color: BOARD_COLORS.text, textAlign: 'left', includeFontPadding: false },
  secondary: { color: BOARD_COLORS.secondaryText },
  clock: { fontSize: 204, lineHeight: 248, letterSpacing: -8, fontVariant: ['tabular-nums'] },
  display: { fontSize: 84, lineHeight: 102, letterSpacing: -3 },
  headline: { fontSize: 68, lineHeight: 84, letterSpacing: -2.2 },
  date: { fontSize: 44, lineHeight: 56, letterSpacing: -1.1 },
  lead: { fontSize: 31, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontSize: 29, lineHeight: 38, letterSpacing: -0.6 },
  body: { fontSize: 26, lineHeight: 34, letterSpacing: -0.5 },
  label: { fontSize: 24, lineHeight: 30, letterSpacing: -0.45 },
  caption: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  light: { fontFamily: FONTS.light },
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
});
