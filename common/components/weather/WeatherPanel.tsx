import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { View } from 'react-native';
import { BOARD_COLORS } from '../../constants/boardColors';
import { PANEL_PADDING } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import type { WeatherContent } from '../boardContent';
import { BoardText } from '../BoardText';
import { Panel } from '../Panel';
import { DailyColumns, DailyRows } from './DailyForecast';
import { WeatherIcon } from './WeatherIcon';

const MIN_HEIGHT_FOR_LARGE_ICONS = 440;
const MIN_HEIGHT_FOR_DAILY_ROWS = 620;
const MAX_FOOTER_LINE_LENGTH = 64;

/** A long attribution flows on from the caption over two lines, so that all of it is visible. */
function Footer({ caption, attribution }: Omit<WeatherContent, 'forecast'>) {
  const styles = useStyles();
  if (caption.length + attribution.length > MAX_FOOTER_LINE_LENGTH) {
    return (
      <BoardText size="caption" isSecondary numberOfLines={2}>
        {caption} · {attribution}
      </BoardText>
    );
  }
  return (
    <View style={styles.footer}>
      <BoardText size="caption" isSecondary>
        {caption}
      </BoardText>
      <BoardText size="caption" isSecondary>
        {attribution}
      </BoardText>
    </View>
  );
}

export const WeatherPanel = memo(function WeatherPanel({
  forecast: { current, hours, days },
  caption,
  attribution,
  height,
}: WeatherContent & { height: number }) {
  const styles = useStyles();
  const iconSize = height >= MIN_HEIGHT_FOR_LARGE_ICONS ? 68 : 44;

  return (
    <Panel style={styles.panel}>
      <View style={styles.today}>
        <View style={styles.current}>
          <View style={styles.currentRow}>
            <WeatherIcon symbol={current.symbol} size={92} />
            <BoardText size="display" weight="light">
              {current.temperature}
            </BoardText>
          </View>
          <BoardText weight="medium">{current.condition}</BoardText>
        </View>
        {hours.map(({ time, label, symbol, temperature, precipitation }) => (
          <View key={time} style={styles.hour} testID="forecast-hour">
            <BoardText size="caption" isSecondary>
              {label}
            </BoardText>
            <WeatherIcon symbol={symbol} size={iconSize} />
            <BoardText weight="semibold">{temperature}</BoardText>
            <BoardText size="caption" style={styles.precipitation}>
              {precipitation}
            </BoardText>
          </View>
        ))}
      </View>
      {height >= MIN_HEIGHT_FOR_DAILY_ROWS ? (
        <DailyRows days={days} />
      ) : (
        <DailyColumns days={days} iconSize={iconSize} />
      )}
      <Footer caption={caption} attribution={attribution} />
    </Panel>
  );
}, isEqual);

const useStyles = createScaledStyles({
  panel: { flex: 1, paddingHorizontal: PANEL_PADDING, paddingTop: 8, paddingBottom: 14 },
  today: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: BOARD_COLORS.divider,
  },
  current: { minWidth: 246, paddingBottom: 8 },
  currentRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hour: { flex: 1, alignItems: 'center' },
  precipitation: { height: 28, color: BOARD_COLORS.accent },
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
});
