import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { View } from 'react-native';
import type { AgendaDay, AgendaRow } from '../../board/agenda';
import { getReadableColor } from '../../board/contrast';
import { MAX_TIME_LENGTH } from '../../board/formatting';
import { getDayHeight } from '../../board/layout/agendaPages';
import { BOARD_COLORS } from '../../constants/boardColors';
import { AGENDA_DAY_PADDING, AGENDA_ROW_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles, scaleStyle, useScale } from '../../hooks/useScale';
import { BoardText } from '../BoardText';

function EventCells({ row, hasWideTime }: { row: AgendaRow; hasWideTime: boolean }) {
  const styles = useStyles();
  const [firstColor = BOARD_COLORS.text] = row.colors;
  return (
    <>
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
    </>
  );
}

interface AgendaDayListProps {
  days: AgendaDay[];
  /** Multiplies the heights of rows, but not their text. */
  stretch?: number;
}

export const AgendaDayList = memo(function AgendaDayList({
  days,
  stretch = 1,
}: AgendaDayListProps) {
  const styles = useStyles();
  const verticalScale = useScale() * stretch;
  const rowStyle = [styles.row, { height: AGENDA_ROW_HEIGHT * verticalScale }];
  const hasWideTime = days.some(({ rows }) =>
    rows.some(({ timeLabel }) => timeLabel.length > MAX_TIME_LENGTH),
  );

  return days.map(({ date, name, dateLabel, isSynced, rows }, index) => (
    <View
      key={date}

      style={[
        styles.day,
        index > 0 && styles.divider,
        scaleStyle(
          { height: getDayHeight(rows.length), paddingTop: AGENDA_DAY_PADDING },
          verticalScale,
        ),
      ]}
    >
      <View style={styles.dayLabel}>
        <View style={rowStyle}>
          <BoardText weight="semibold">{name}</BoardText>
        </View>
        <BoardText size="caption" isSecondary style={styles.date}>
          {dateLabel}
        </BoardText>
      </View>
      <View style={styles.rows}>
        {rows.map((row) => (
          <View key={row.id} style={rowStyle} testID="agenda-row">
            <EventCells row={row} hasWideTime={hasWideTime} />
          </View>
        ))}
        {rows.length === 0 && (
          <View style={rowStyle}>
            <BoardText isSecondary>{isSynced ? 'No events' : 'Not synced yet'}</BoardText>
          </View>
        )}
      </View>
    </View>
  ));
}, isEqual);

const useStyles = createScaledStyles({
  day: { flexDirection: 'row' },
  divider: { borderTopWidth: 1, borderTopColor: BOARD_COLORS.divider },
  dayLabel: { width: 164, paddingRight: 8 },
  date: { marginTop: -9 },
  rows: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { width: 6, height: 32, borderRadius: 3, overflow: 'hidden', marginRight: 16 },
  time: { width: 140, fontVariant: ['tabular-nums'] },
  wideTime: { width: 198 },
  description: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 14 },
  title: { flexShrink: 1 },
  detail: { flex: 1, minWidth: 120 },
});
