import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BOARD_COLORS } from '../../constants/boardColors';
import { TILE_RADIUS } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { BoardText } from '../BoardText';
import { Panel } from '../Panel';

interface CameraTileViewProps {
  name: string;
  isUnreachable?: boolean;
  ageLabel?: string | null;
  /** The still, which covers the placeholder once it has loaded. */
  children?: ReactNode;
}

export function CameraTileView({ name, isUnreachable, ageLabel, children }: CameraTileViewProps) {
  const styles = useStyles();
  return (
    <Panel style={styles.tile} testID="camera-tile">
      <View style={styles.placeholder}>
        <BoardIcon
          name={isUnreachable ? 'videocam-off' : 'videocam'}
          size={38}
          color={BOARD_COLORS.secondaryText}
        />
        {isUnreachable && (
          <BoardText size="caption" isSecondary>
            No response
          </BoardText>
        )}
      </View>
      {children}
      <LinearGradient
        colors={[BOARD_COLORS.transparentBacking, BOARD_COLORS.sheet]}
        locations={[0, 0.7]}
        style={styles.caption}
      >
        <BoardText size="label" weight="semibold">
          {name}
        </BoardText>
      </LinearGradient>
      {ageLabel && (
        <View style={styles.age}>
          <BoardText size="caption">{ageLabel}</BoardText>
        </View>
      )}
    </Panel>
  );
}

const useStyles = createScaledStyles({
  tile: { flex: 1, borderRadius: TILE_RADIUS, borderWidth: 0, overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 34 },
  caption: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingTop: 26,
    paddingBottom: 9,
    paddingHorizontal: 16,
  },
  age: {
    position: 'absolute',
    top: 10,
    right: 10,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: 17,
    backgroundColor: BOARD_COLORS.sheet,
  },
});
