import { View } from 'react-native';
import { getClockParts } from '../../board/formatting';
import type { LocaleSettings } from '../../board/locale';
import { getMinuteOfDay } from '../../board/zonedTime';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';

interface ClockProps {
  nowMs: number;
  locale: LocaleSettings;
  color?: string;
}

export function Clock({ nowMs, locale, color }: ClockProps) {
  const styles = useStyles();
  const minuteOfDay = getMinuteOfDay(nowMs, locale.timeZone);
  const { digits, period } = getClockParts(minuteOfDay, locale.clockFormat);
  const colorStyle = color ? { color } : undefined;
  return (
    <View style={styles.clock}>
      <BoardText size="clock" weight="light" style={[styles.digits, colorStyle]}>
        {digits}
      </BoardText>
      {period && (
        <BoardText size="date" isSecondary style={colorStyle}>
          {period}
        </BoardText>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  // The margins remove the line box's space around the digits; a small lineHeight clips on iOS.
  clock: { flexDirection: 'row', alignItems: 'baseline', marginTop: -38, marginBottom: -36 },
  digits: { paddingRight: 20 },
});
