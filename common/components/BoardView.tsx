import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { BOARD_SHIFT_AMPLITUDE, getBurnInOffset } from '../board/burnIn';
import { computeBoardLayout, type Frame } from '../board/layout/boardLayout';
import { COLUMN_GAP, LEFT_COLUMN_WIDTH, PANEL_GAP } from '../constants/boardMetrics';
import { createScaledStyles, scaleStyle, useScale } from '../hooks/useScale';
import type { BoardContent } from './boardContent';
import { listBoardPanels, type BoardPanel } from './boardPanels';
import { BoardSlotsContext, useBoardSlots, type BoardSlots } from './boardSlots';
import { BoardHeader, getHeaderHeight } from './header/BoardHeader';
import { HeaderScrim } from './header/HeaderScrim';
import { MessagePanel, type PanelMessage } from './MessagePanel';

const PANEL_ERROR: PanelMessage = {
  text: 'Something went wrong',
  hint: 'Trying again in a minute',
};

interface PanelListProps {
  panels: (BoardPanel & { frame: Frame })[];
  content: BoardContent;
}

function PanelList({ panels, content }: PanelListProps) {
  const scale = useScale();
  const { FocusRegion } = useBoardSlots();
  return panels.map(({ key, frame, renderPanel }) => (
    <FocusRegion key={key} testID={`panel-${key}`} style={scaleStyle(frame, scale)}>
      <ErrorBoundary
        resetKeys={[content.nowMs, content.config]}
        fallback={<MessagePanel panelKey={key} message={PANEL_ERROR} height={frame.height} />}
      >
        {renderPanel(frame)}
      </ErrorBoundary>
    </FocusRegion>
  ));
}

/** The board, as the TV shows it and the phone previews it. It fills a `BoardCanvas`. */
export function BoardView({ content, slots }: { content: BoardContent; slots: BoardSlots }) {
  const styles = useStyles();
  const { FocusRegion } = slots;
  const { headerPosition, headerTop, leftPanels, rightPanels } = computeBoardLayout(
    listBoardPanels(content),
    getHeaderHeight(content),
  );
  const { x, y } = scaleStyle(getBurnInOffset(content.nowMs, BOARD_SHIFT_AMPLITUDE), useScale());

  return (
    <BoardSlotsContext value={slots}>
      <HeaderScrim wallpaper={content.config.wallpaper} headerTop={headerTop} />
      <View
        testID="board"
        style={[styles.board, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <FocusRegion style={styles.column}>
          <FocusRegion testID="board-header" style={styles.header}>
            <BoardHeader content={content} position={headerPosition} />
          </FocusRegion>
          <PanelList panels={leftPanels} content={content} />
        </FocusRegion>
        {rightPanels.length > 0 && (
          <FocusRegion style={styles.column}>
            <PanelList panels={rightPanels} content={content} />
          </FocusRegion>
        )}
      </View>
    </BoardSlotsContext>
  );
}

const useStyles = createScaledStyles({
  board: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: COLUMN_GAP },
  column: { justifyContent: 'center', gap: PANEL_GAP },
  header: { width: LEFT_COLUMN_WIDTH },
});
