import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { View } from 'react-native';
import type { AgendaDay, AgendaRow } from '../../board/agenda';
import { getReadableColor } from '../../board/contrast';
import { getDayHeight } from '../../board/layout/agendaPages';
import { BOARD_COLORS } from '../../constants/boardColors';
import { AGENDA_DAY_PADDING, AGENDA_ROW_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles, useScale } from '../../hooks/useScale';
import { BoardText } from '../BoardText';

const MAX_START_TIME_LENGTH = '10:00 AM'.length;

function EventRow({ row, hasWideTime }: { row: AgendaRow; hasWideTime: boolean }) {
  const styles = useStyles();
  const [firstColor = BOARD_COLORS.text] = row.colors;
  return (
    <View style={styles.row} testID="agenda-row">
      <View style={styles.bar}>
        {row.colors.map((color) => (
          <View key={color} testID="event-color" style={{ flex: 1, backgroundColor: color }} />
        ))}
      </View>
      <BoardText
        weight="semibold"
        style={[
          styles.time,
          hasWideTime && styles.wideTime,
          { color: getReadableColor(firstColor) },
        ]}
      >
        {row.timeLabel}
      </BoardText>
      <View style={styles.description}>
        <BoardText size="title" weight="medium" style={styles.title}>
          {row.title}
        </BoardText>
        {row.detail !== '' && (
          <BoardText size="label" isSecondary style={styles.detail}>
            {row.detail}
          </BoardText>
        )}
      </View>
    </View>
  );
}

export const AgendaDayList = memo(function AgendaDayList({ days }: { days: AgendaDay[] }) {
  const styles = useStyles();
  const scale = useScale();
  const hasWideTime = days.some(({ rows }) =>
    rows.some(({ timeLabel }) => timeLabel.length > MAX_START_TIME_LENGTH),
  );

  return days.map(({ date, name, dateLabel, isSynced, rows }, index) => (
    <View
      key={date}
      testID={`agenda-day-${name}`}
      style={[
        styles.day,
        index > 0 && styles.divider,
        { height: getDayHeight(rows.length) * scale },
      ]}
    >
      <View style={styles.dayLabel}>
        <BoardText weight="semibold">{name}</BoardText>
        <BoardText size="caption" isSecondary>
          {dateLabel}
        </BoardText>
      </View>
      <View style={styles.rows}>
        {rows.map((row) => (
          <EventRow key={row.id} row={row} hasWideTime={hasWideTime} />
        ))}
        {rows.length === 0 && (
          <View style={styles.row}>
            <BoardText isSecondary>{isSynced ? 'No events' : 'Not synced yet'}</BoardText>
          </View>
        )}
      </View>
    </View>
  ));
}, isEqual);

const useStyles = createScaledStyles({
  day: { flexDirection: 'row', paddingTop: AGENDA_DAY_PADDING },
  divider: { borderTopWidth: 1, borderTopColor: BOARD_COLORS.divider },
  dayLabel: { width: 164, paddingTop: 7, paddingRight: 8 },
  rows: { flex: 1 },
  row: { height: AGENDA_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  bar: { width: 6, height: 32, borderRadius: 3, overflow: 'hidden', marginRight: 16 },
  time: { width: 140, fontVariant: ['tabular-nums'] },
  wideTime: { width: 198 },
  description: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 14 },
  title: { flexShrink: 1 },
  detail: { flex: 1, minWidth: 120 },
});
