import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BoardText } from '@mantel/common/components/BoardText';
import { PanelColorContext } from '@mantel/common/components/Panel';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import {
  CONTENT_HEIGHT,
  HORIZONTAL_MARGIN,
  VERTICAL_MARGIN,
} from '@mantel/common/constants/boardMetrics';
import { createScaledStyles } from '@mantel/common/hooks/useScale';

const TITLE_HEIGHT = 116;

export const SCREEN_BODY_HEIGHT = CONTENT_HEIGHT - TITLE_HEIGHT;

interface TvScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The frame of every screen that opens from the board. */
export function TvScreen({ title, subtitle, children }: TvScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.titleRow}>
        <BoardText size="headline" weight="semibold" role="heading" style={styles.title}>
          {title}
        </BoardText>
        <BoardText size="lead" isSecondary style={styles.subtitle}>
          {subtitle}
        </BoardText>
        <BoardText size="label" isSecondary>
          Press Back to return
        </BoardText>
      </View>
      <PanelColorContext value={BOARD_COLORS.subtleFill}>{children}</PanelColorContext>
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: {
    flex: 1,
    paddingHorizontal: HORIZONTAL_MARGIN,
    paddingVertical: VERTICAL_MARGIN,
    backgroundColor: BOARD_COLORS.sheet,
  },
  titleRow: { height: TITLE_HEIGHT, flexDirection: 'row', alignItems: 'baseline', gap: 28 },
  title: { flexShrink: 1 },
  subtitle: { flexGrow: 1 },
});
