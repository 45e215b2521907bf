import type { ReactNode } from 'react';
import { View } from 'react-native';
import { divideLength } from '../../board/layout/tileGrid';
import { PANEL_GAP } from '../../constants/boardMetrics';
import { scaleStyle, useScale } from '../../hooks/useScale';

interface TileCellProps {
  /** The cells of a last row that `cellCount` leaves incomplete share the whole `width`. */
  grid: { width: number; tileHeight: number; columnCount: number; cellCount: number };
  /** Counted row by row. */
  index: number;
  children: ReactNode;
}

export function TileCell({ grid, index, children }: TileCellProps) {
  const { width, tileHeight, columnCount, cellCount } = grid;
  const rowIndex = Math.floor(index / columnCount);
  const tileWidth = divideLength(width, Math.min(columnCount, cellCount - rowIndex * columnCount));
  const frame = {
    position: 'absolute' as const,
    left: (index % columnCount) * (tileWidth + PANEL_GAP),
    top: rowIndex * (tileHeight + PANEL_GAP),
    width: tileWidth,
    height: tileHeight,
  };
  return <View style={scaleStyle(frame, useScale())}>{children}</View>;
}
