import { PANEL_GAP } from '../../constants/boardMetrics';

export const MAX_TILE_COLUMN_COUNT = 3;

export interface TileShape {
  minHeight: number;
  minColumnCount: number;
  /** Width divided by height, at the tile's tallest. */
  minAspectRatio: number;
}

export const TILE_SHAPES: Record<'cameras' | 'home', TileShape> = {
  cameras: { minHeight: 156, minColumnCount: 1, minAspectRatio: 1.35 },
  home: { minHeight: 86, minColumnCount: 2, minAspectRatio: 1.3 },
};

/** A grid with fewer columns is used only if its tiles are no flatter than this. */
const MAX_ENLARGED_ASPECT_RATIO = 2.8;

export interface TileGrid {
  width: number;
  tileHeight: number;
  columnCount: number;
  visibleCount: number;
  /** One more than `visibleCount` when the last cell holds "+N more". */
  cellCount: number;
}

/** Returns the size of each of `count` cells that share `length`, with gaps between them. */
export function divideLength(length: number, count: number): number {
  return (length - (count - 1) * PANEL_GAP) / count;
}

export function getGridHeight(rowCount: number, tileHeight: number): number {
  return rowCount * (tileHeight + PANEL_GAP) - PANEL_GAP;
}

/** Returns the grid with the largest tiles that shows as many of `itemCount` items as fit. */
export function fitTileGrid(
  itemCount: number,
  { width, height }: { width: number; height: number },
  shape: TileShape,
): TileGrid {
  const maxRowCount = Math.floor((height + PANEL_GAP) / (shape.minHeight + PANEL_GAP));

  function createGrid(columnCount: number): TileGrid {
    const rowCount = Math.min(maxRowCount, Math.ceil(itemCount / columnCount));
    const cellCount = Math.min(itemCount, rowCount * columnCount);
    const tileWidth = divideLength(width, columnCount);
    return {
      width,
      cellCount,
      tileHeight: Math.min(divideLength(height, rowCount), tileWidth / shape.minAspectRatio),
      columnCount,
      visibleCount: itemCount === cellCount ? itemCount : cellCount - 1,
    };
  }

  for (let count = shape.minColumnCount; count < MAX_TILE_COLUMN_COUNT; count += 1) {
    const grid = createGrid(count);
    const aspectRatio = divideLength(width, count) / grid.tileHeight;
    if (grid.visibleCount === itemCount && aspectRatio <= MAX_ENLARGED_ASPECT_RATIO) return grid;
  }
  return createGrid(MAX_TILE_COLUMN_COUNT);
}
