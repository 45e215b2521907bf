import { View } from 'react-native';
import type { ForecastDay } from '../../board/forecast';
import { BOARD_COLORS } from '../../constants/boardColors';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';
import { formatPercentage } from '../percentage';
import { WeatherIcon } from './WeatherIcon';

/** The week as one column for each day. */
export function DailyColumns({ days, iconSize }: { days: ForecastDay[]; iconSize: number }) {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      {days.map(({ date, label, symbol, high, low }) => (
        <View key={date} style={styles.column} testID="forecast-day">
          <BoardText size="caption" isSecondary>
            {label}
          </BoardText>
          <WeatherIcon symbol={symbol} size={iconSize} />
          <View style={styles.temperatures}>
            <BoardText size="label" weight="semibold">
              {high}
            </BoardText>
            <BoardText size="label" isSecondary>
              {low}
            </BoardText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** The week as one row for each day, with its temperature range, for a tall panel. */
export function DailyRows({ days }: { days: ForecastDay[] }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {days.map(({ date, label, symbol, high, low, range }) => (
        <View key={date} style={styles.row} testID="forecast-day">
          <BoardText size="title" weight="medium" style={styles.dayName}>
            {label}
          </BoardText>
          <WeatherIcon symbol={symbol} size={48} />
          <BoardText size="title" isSecondary style={styles.temperature}>
            {low}
          </BoardText>
          <View style={styles.track}>
            {range && (
              <View
                style={[
                  styles.range,
                  { left: formatPercentage(range.start), right: formatPercentage(1 - range.end) },
                ]}
              />
            )}
          </View>
          <BoardText size="title" weight="semibold" style={styles.temperature}>
            {high}
          </BoardText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  columns: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'center' },
  temperatures: { flexDirection: 'row', gap: 6 },
  rows: { flexGrow: 5, justifyContent: 'space-evenly' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  dayName: { width: 120 },
  temperature: { width: 76, textAlign: 'right' },
  track: { flex: 1, height: 10, borderRadius: 5, backgroundColor: BOARD_COLORS.fill },
  range: {
    position: 'absolute',
    height: 10,
    borderRadius: 5,
    backgroundColor: BOARD_COLORS.accent,
  },
});
