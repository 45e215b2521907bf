import { View } from 'react-native';
import type { AccessoryStatus, AccessoryTone } from '../../board/accessoryStatus';
import { BOARD_COLORS } from '../../constants/boardColors';
import { TILE_RADIUS } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { BoardText } from '../BoardText';
import type { IconName } from '../Icon';
import { Panel } from '../Panel';

const MIN_STACKED_HEIGHT = 204;

const BADGE_COLORS: Record<AccessoryTone, { background: string; icon: string }> = {
  idle: { background: BOARD_COLORS.fill, icon: BOARD_COLORS.text },
  unreachable: { background: BOARD_COLORS.subtleFill, icon: BOARD_COLORS.secondaryText },
  lit: { background: BOARD_COLORS.lit, icon: BOARD_COLORS.textOnAlert },
  powered: { background: BOARD_COLORS.powered, icon: BOARD_COLORS.textOnAlert },
  triggered: { background: BOARD_COLORS.accent, icon: BOARD_COLORS.textOnLight },
  alert: { background: BOARD_COLORS.alert, icon: BOARD_COLORS.textOnAlert },
};

interface AccessoryTileViewProps {
  name: string;
  icon: IconName;
  status: AccessoryStatus;
  height: number;
}

export function AccessoryTileView({ name, icon, status, height }: AccessoryTileViewProps) {
  const styles = useStyles();
  const colors = BADGE_COLORS[status.tone];
  const isUnreachable = status.tone === 'unreachable';
  const isStacked = height >= MIN_STACKED_HEIGHT;

  return (
    <Panel style={isStacked ? styles.stackedTile : styles.rowTile} testID="accessory-tile">
      <View
        style={[
          styles.badge,
          isStacked && styles.largeBadge,
          isUnreachable && styles.faded,
          { backgroundColor: colors.background },
        ]}
      >
        <BoardIcon name={icon} size={isStacked ? 44 : 30} color={colors.icon} />
      </View>
      <View style={styles.text}>
        <BoardText
          size={isStacked ? 'lead' : 'label'}
          weight={isUnreachable ? 'medium' : 'semibold'}
          isSecondary={isUnreachable}
        >
          {name}
        </BoardText>
        <BoardText size={isStacked ? 'title' : 'label'} isSecondary>
          {status.label}
        </BoardText>
      </View>
    </Panel>
  );
}

const useStyles = createScaledStyles({
  rowTile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 16,
    paddingRight: 10,
    borderRadius: TILE_RADIUS,
  },
  stackedTile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 26,
    paddingVertical: 21,
    borderRadius: TILE_RADIUS,
  },
  badge: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeBadge: { width: 80, height: 80, borderRadius: 40 },
  faded: { opacity: 0.6 },
  text: { flexShrink: 1 },
});
