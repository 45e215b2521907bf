import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { View } from 'react-native';
import type { Timeline } from '../../board/timeline';
import { BOARD_COLORS } from '../../constants/boardColors';
import { TIMELINE_HEIGHT } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardText } from '../BoardText';
import { formatPercentage } from '../percentage';

const TRACK_TOP = 33;
const TRACK_HEIGHT = 42;
const TICK_WIDTH = 84;
const MIN_LANE_COUNT = 2;
/** The part of a lane's height that a bar fills. */
const BAR_THICKNESS = 0.75;

const TimelineTrack = memo(function TimelineTrack({
  ticks,
  bars,
  laneCount,
}: Omit<Timeline, 'nowPosition'>) {
  const styles = useStyles();
  const laneHeight = 1 / Math.max(MIN_LANE_COUNT, laneCount);
  const firstBarTop = (1 - laneHeight * (laneCount - 1 + BAR_THICKNESS)) / 2;
  return (
    <>
      <View style={styles.lanes}>
        {bars.map(({ id, color, start, end, laneIndex }) => (
          <View
            key={id}
            style={[
              styles.bar,
              {
                backgroundColor: color,
                left: formatPercentage(start),
                width: formatPercentage(end - start),
                top: formatPercentage(firstBarTop + laneIndex * laneHeight),
                height: formatPercentage(laneHeight * BAR_THICKNESS),
              },
            ]}
          />
        ))}
      </View>
      {ticks.map(({ label, position }) => (
        <BoardText
          key={label}
          size="caption"
          isSecondary
          style={[styles.tick, { left: formatPercentage(position) }]}
        >
          {label}
        </BoardText>
      ))}
    </>
  );
}, isEqual);

export function TimelineView({ nowPosition, ...track }: Timeline) {
  const styles = useStyles();
  const left = formatPercentage(nowPosition);
  return (
    <View style={styles.timeline}>
      <View style={styles.track}>
        <View style={[styles.future, { left }]} />
      </View>
      <TimelineTrack {...track} />
      <View style={[styles.nowLine, { left }]}>
        <View style={styles.nowDot} />
      </View>
    </View>
  );
}

const useStyles = createScaledStyles({
  timeline: { height: TIMELINE_HEIGHT },
  track: {
    marginTop: TRACK_TOP,
    height: TRACK_HEIGHT,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: BOARD_COLORS.subtleFill,
  },
  future: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: BOARD_COLORS.subtleFill,
  },
  lanes: { position: 'absolute', top: TRACK_TOP + 5, height: TRACK_HEIGHT - 10, width: '100%' },
  bar: { position: 'absolute', borderRadius: 6 },
  tick: {
    position: 'absolute',
    top: TRACK_TOP + TRACK_HEIGHT + 8,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    textAlign: 'center',
  },
  nowLine: {
    position: 'absolute',
    top: TRACK_TOP - 12,
    height: TRACK_HEIGHT + 16,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 1.5,
    alignItems: 'center',
    backgroundColor: BOARD_COLORS.text,
  },
  nowDot: { width: 13, height: 13, borderRadius: 6.5, backgroundColor: BOARD_COLORS.text },
});
