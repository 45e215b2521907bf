import { View } from 'react-native';
import type { PanelKey } from '../board/config';
import { BOARD_COLORS } from '../constants/boardColors';
import { PANEL_PADDING } from '../constants/boardMetrics';
import { PANELS } from '../constants/panels';
import { createScaledStyles } from '../hooks/useScale';
import { BoardIcon } from './BoardIcon';
import { useBoardSlots, type BoardDestination } from './boardSlots';
import { BoardText } from './BoardText';
import { Panel } from './Panel';

const MIN_STACKED_HEIGHT = 340;
const ACTION_HEIGHT = 56;

export interface PanelMessage {
  text: string;
  hint?: string;
  action?: { label: string; destination: BoardDestination };
}

interface MessagePanelProps {
  panelKey: PanelKey;
  message: PanelMessage;
  height: number;
}

/** The empty, loading and error state of every panel. */
export function MessagePanel({ panelKey, message, height }: MessagePanelProps) {
  const styles = useStyles();
  const { Link } = useBoardSlots();
  const { title, icon } = PANELS[panelKey];
  const { text, hint, action } = message;
  const isStacked = height >= MIN_STACKED_HEIGHT;

  return (
    <Panel style={[styles.panel, !isStacked && styles.row]}>
      <View style={styles.badge}>
        <BoardIcon name={icon} size={36} />
      </View>
      <View style={isStacked ? styles.stackedText : styles.rowText}>
        <BoardText size="caption" weight="medium" isSecondary role="heading">
          {title}
        </BoardText>
        <BoardText size="title" weight="semibold">
          {text}
        </BoardText>
        {hint && (
          <BoardText size="caption" isSecondary>
            {hint}
          </BoardText>
        )}
      </View>
      {action && (
        <Link {...action} radius={ACTION_HEIGHT / 2}>
          <View style={styles.action}>
            <BoardText size="label" weight="semibold">
              {action.label}
            </BoardText>
          </View>
        </Link>
      )}
    </Panel>
  );
}

const useStyles = createScaledStyles({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
    paddingHorizontal: PANEL_PADDING,
  },
  row: { flexDirection: 'row' },
  badge: {
    width: 76,
    height: 76,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BOARD_COLORS.fill,
  },
  stackedText: { alignItems: 'center', gap: 4, maxWidth: '100%' },
  rowText: { flex: 1 },
  action: {
    height: ACTION_HEIGHT,
    maxWidth: 330,
    justifyContent: 'center',
    paddingHorizontal: 26,
    borderRadius: ACTION_HEIGHT / 2,
    borderWidth: 2,
    borderColor: BOARD_COLORS.fill,
    backgroundColor: BOARD_COLORS.sheet,
  },
});
