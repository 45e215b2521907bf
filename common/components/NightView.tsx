import { View } from 'react-native';
import { getBurnInOffset, type Offset } from '../board/burnIn';
import { describeMorningEvent } from '../board/nightMode';
import { BOARD_COLORS } from '../constants/boardColors';
import { LEFT_COLUMN_WIDTH } from '../constants/boardMetrics';
import { createScaledStyles, scaleStyle, useScale } from '../hooks/useScale';
import type { BoardContent } from './boardContent';
import { BoardText } from './BoardText';
import { AlertBanner } from './header/AlertBanner';
import { Clock } from './header/Clock';

const MOVEMENT_AMPLITUDE: Offset = { x: 420, y: 280 };

/** The board during night mode. It covers the wallpaper of its `BoardCanvas`. */
export function NightView({
  nowMs,
  locale,
  schedule,
  alert,
}: Pick<BoardContent, 'nowMs' | 'locale' | 'schedule' | 'alert'>) {
  const styles = useStyles();
  const { x, y } = scaleStyle(getBurnInOffset(nowMs, MOVEMENT_AMPLITUDE), useScale());
  return (
    <View style={styles.screen}>
      <View
        testID="night-board"
        style={[styles.content, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <View style={styles.summary}>
          <Clock nowMs={nowMs} locale={locale} color={BOARD_COLORS.nightText} />
          <BoardText size="lead" style={styles.event}>
            {describeMorningEvent(schedule, nowMs, locale)}
          </BoardText>
        </View>
        {alert && <AlertBanner alert={alert} backgroundColor={BOARD_COLORS.nightAlert} />}
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BOARD_COLORS.black,
  },
  content: { width: LEFT_COLUMN_WIDTH, gap: 32 },
  summary: { alignItems: 'center', gap: 20 },
  event: { maxWidth: '100%', color: BOARD_COLORS.nightText },
});
