import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { Logo } from '@mantel/common/components/Logo';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles, useScale } from '@mantel/common/hooks/useScale';
import { DuskScenery } from './DuskScenery';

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
      <DuskScenery />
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
