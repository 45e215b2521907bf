import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS } from '@mantel/common/constants/fonts';
import { HEAVY_FONT } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type TextTone =
  'text' | 'secondaryText' | 'primary' | 'onPrimary' | 'error' | 'onMenu' | 'menuDanger';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  tone?: TextTone;
}

export function AppText({ variant = 'body', tone = 'text', style, ...textProps }: AppTextProps) {
  const color = useColors()[tone];
  return <Text style={[styles[variant], { color }, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  brand: { fontFamily: HEAVY_FONT, fontSize: 38, lineHeight: 46, letterSpacing: -1.2 },
  headline: { fontFamily: HEAVY_FONT, fontSize: 28, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: HEAVY_FONT, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: {
    fontFamily: HEAVY_FONT,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  title: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.15 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.15 },
  smallLabel: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});
