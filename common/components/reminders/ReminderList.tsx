import { View } from 'react-native';
import type { ReminderRow } from '../../board/reminders';
import { BOARD_COLORS } from '../../constants/boardColors';
import { REMINDER_ROW_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';

export function ReminderList({ rows }: { rows: ReminderRow[] }) {
  const styles = useStyles();
  return rows.map(({ id, title, color, isOverdue, dueLabel }) => (
    <View key={id} style={styles.row} testID="reminder-row">
      <View style={[styles.ring, { borderColor: color }]} />
      <BoardText size="title" weight="medium" style={styles.title}>
        {title}
      </BoardText>
      <BoardText
        size="label"
        weight={isOverdue ? 'semibold' : 'regular'}
        isSecondary
        style={isOverdue && styles.overdue}
      >
        {dueLabel}
      </BoardText>
    </View>
  ));
}

const useStyles = createScaledStyles({
  // Rows spread out a little in a panel with space to spare.
  row: {
    flexGrow: 1,
    height: REMINDER_ROW_HEIGHT,
    maxHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  ring: { width: 24, height: 24, borderRadius: 12, borderWidth: 3 },
  title: { flex: 1 },
  overdue: { color: BOARD_COLORS.overdue },
});
