import { View } from 'react-native';
import type { NextUp } from '../../board/nextUp';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';

export function NextUpLine({ label, event, following }: NextUp) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <BoardText size="lead" isSecondary={event !== undefined}>
        {label}
      </BoardText>
      {event && (
        <>
          <View style={[styles.dot, { backgroundColor: event.color }]} />
          <BoardText
            size="lead"
            weight="semibold"
            style={following ? styles.sharedTitle : styles.shrinking}
          >
            {event.title}
          </BoardText>
          <BoardText size="lead" isSecondary>
            {event.timing}
          </BoardText>
        </>
      )}
      {following && (
        <BoardText size="label" isSecondary style={styles.shrinking}>
          {following}
        </BoardText>
      )}
    </View>
  );
}

const useStyles = createScaledStyles({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 14, marginTop: 10, maxWidth: '100%' },
  dot: { width: 14, height: 14, borderRadius: 7, alignSelf: 'center' },
  shrinking: { flexShrink: 1 },
  sharedTitle: { maxWidth: 236 },
});
