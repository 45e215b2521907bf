import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BoardText } from '@mantel/common/components/BoardText';
import { Logo } from '@mantel/common/components/Logo';
import { BOARD_COLORS, RIDGE_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles, useScale } from '@mantel/common/hooks/useScale';

const RIDGE_PATHS = [
  'M0 700 240 560 430 660 700 540 980 720 1200 660 1500 780 1750 620 1920 700V1080H0z',
  'M0 800 300 700 620 820 900 760 1250 880 1600 790 1920 870V1080H0z',
  'M0 930 380 860 800 960 1300 920 1920 1000V1080H0z',
];

export const SIGN_IN_PROMPT = 'Sign in to your cloud account in TV Settings';

interface WaitingScreenProps {
  title?: string;
  subtitle: string;
  children: ReactNode;
}

/** The screen that the TV shows while it has no board. */
export function WaitingScreen({
  title = 'Waiting for setup from your phone',
  subtitle,
  children,
}: WaitingScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Svg viewBox="0 0 1920 1080" style={StyleSheet.absoluteFill} aria-hidden>
        {RIDGE_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={RIDGE_COLORS[index]} />
        ))}
      </Svg>
      <View style={styles.heading}>
        <Logo size={152 * useScale()} color={BOARD_COLORS.text} />
        <BoardText size="headline" weight="semibold" role="heading" style={styles.title}>
          {title}
        </BoardText>
        <BoardText size="lead" isSecondary>
          {subtitle}
        </BoardText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: { flex: 1, alignItems: 'center', paddingTop: 168, gap: 64 },
  heading: { alignItems: 'center' },
  title: { marginTop: 28, marginBottom: 10 },
});
