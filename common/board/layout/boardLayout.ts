import {
  BOARD_HEIGHT,
  CONTENT_HEIGHT,
  LEFT_COLUMN_WIDTH,
  PANEL_GAP,
  RIGHT_COLUMN_WIDTH,
  STATUS_BUTTON_SIZE,
  VERTICAL_MARGIN,
} from '../../constants/boardMetrics';
import type { BoardConfig, PanelKey } from '../config';
import { allocateHeights, type PanelSize } from './panelSizes';

export interface Frame {
  width: number;
  height: number;
}

/** Away from the top, the header is vertically centred with the status button under it. */
export type HeaderPosition = 'top' | 'left' | 'center';

export interface BoardLayout<Panel> {
  headerPosition: HeaderPosition;
  headerTop: number;
  leftPanels: (Panel & { frame: Frame })[];
  rightPanels: (Panel & { frame: Frame })[];
}

export function listEnabledPanels({ panels, rightColumnOrder }: BoardConfig): PanelKey[] {
  return (['agenda', ...rightColumnOrder] as const).filter((key) => panels[key]);
}

/**
 * The first of `panels` goes under the header and the others in the right column. A single panel
 * goes in the right column, beside the header.
 */
export function computeBoardLayout<Panel extends { size: PanelSize }>(
  panels: Panel[],
  headerHeight: number,
): BoardLayout<Panel> {
  const leftCount = panels.length > 1 ? 1 : 0;
  const rightHeights = allocateHeights(panels.slice(leftCount).map(({ size }) => size));
  return {
    headerPosition: (['center', 'left'] as const)[panels.length] ?? 'top',
    headerTop:
      leftCount > 0
        ? VERTICAL_MARGIN
        : (BOARD_HEIGHT - headerHeight - PANEL_GAP - STATUS_BUTTON_SIZE) / 2,
    leftPanels: panels.slice(0, leftCount).map((panel) => ({
      ...panel,
      frame: { width: LEFT_COLUMN_WIDTH, height: CONTENT_HEIGHT - headerHeight - PANEL_GAP },
    })),
    rightPanels: panels.slice(leftCount).map((panel, index) => ({
      ...panel,
      frame: { width: RIGHT_COLUMN_WIDTH, height: rightHeights[index] ?? 0 },
    })),
  };
}
