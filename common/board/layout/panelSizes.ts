import {
  CONTENT_HEIGHT,
  LEFT_COLUMN_WIDTH,
  PANEL_GAP,
  REMINDER_ROW_HEIGHT,
  REMINDERS_BOTTOM_PADDING,
  REMINDERS_TITLE_HEIGHT,
} from '../../constants/boardMetrics';
import { fitTileGrid, getGridHeight, MAX_TILE_COLUMN_COUNT, type TileShape } from './tileGrid';

/** How much height a panel needs and how much it can use. */
export interface PanelSize {
  /** The height with one row. */
  minHeight: number;
  rowHeight: number;
  rowCount: number;
  /** Returns the part of `height` that the panel fills. Without it, the panel fills any height. */
  getFilledHeight?(height: number): number;
}

const REMINDERS_FRAME_HEIGHT = REMINDERS_TITLE_HEIGHT + REMINDERS_BOTTOM_PADDING;

export const MESSAGE_PANEL_SIZE: PanelSize = { minHeight: 132, rowHeight: 0, rowCount: 1 };
export const WEATHER_PANEL_SIZE: PanelSize = { minHeight: 352, rowHeight: 0, rowCount: 1 };

export function getRemindersPanelSize(rowCount: number): PanelSize {
  return {
    minHeight: REMINDERS_FRAME_HEIGHT + REMINDER_ROW_HEIGHT,
    rowHeight: REMINDER_ROW_HEIGHT,
    rowCount,
  };
}

export function countFittingReminders(panelHeight: number): number {
  return Math.floor((panelHeight - REMINDERS_FRAME_HEIGHT) / REMINDER_ROW_HEIGHT);
}

export function getTilePanelSize(itemCount: number, shape: TileShape): PanelSize {
  return {
    minHeight: shape.minHeight,
    rowHeight: shape.minHeight + PANEL_GAP,
    rowCount: Math.ceil(itemCount / MAX_TILE_COLUMN_COUNT),
    getFilledHeight(height) {
      const grid = fitTileGrid(itemCount, { width: LEFT_COLUMN_WIDTH, height }, shape);
      const rowCount = Math.ceil(grid.visibleCount / grid.columnCount);
      return Math.round(getGridHeight(rowCount, grid.tileHeight));
    },
  };
}

/** Shares a column of the full content height between panels of `sizes`. */
export function allocateHeights(sizes: PanelSize[]): number[] {
  const panels = sizes.map((size) => ({ ...size, height: size.minHeight }));
  const getFreeHeight = () =>
    panels.reduce((free, { height }) => free - height - PANEL_GAP, CONTENT_HEIGHT + PANEL_GAP);

  // The panels take one more row in turn, the shortest rows first.
  const byRowHeight = [...panels].sort((first, second) => first.rowHeight - second.rowHeight);
  const maxRowCount = Math.max(...sizes.map(({ rowCount }) => rowCount));
  for (let rowIndex = 1; rowIndex < maxRowCount; rowIndex += 1) {
    for (const panel of byRowHeight) {
      if (rowIndex < panel.rowCount && panel.rowHeight <= getFreeHeight()) {
        panel.height += panel.rowHeight;
      }
    }
  }

  // Each panel is offered an equal part of the rest; what tiles cannot fill goes to the others.
  const tilesFirst = [
    ...panels.filter((panel) => panel.getFilledHeight),
    ...panels.filter((panel) => !panel.getFilledHeight),
  ];
  tilesFirst.forEach((panel, index) => {
    const offeredHeight = panel.height + Math.floor(getFreeHeight() / (panels.length - index));
    panel.height = panel.getFilledHeight?.(offeredHeight) ?? offeredHeight;
  });

  return panels.map(({ height }) => height);
}
