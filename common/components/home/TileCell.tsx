import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TileGrid } from '../../board/layout/tileGrid';
import { PANEL_GAP } from '../../constants/boardMetrics';
import { scaleStyle, useScale } from '../../hooks/useScale';

interface TileCellProps {
  grid: TileGrid;
  index: number;
  children: ReactNode;
}

/** Positions `children` in the cell at `index`, counted row by row. */
export function TileCell({ grid, index, children }: TileCellProps) {
  const { tileWidth, tileHeight, columnCount } = grid;
  const frame = {
    position: 'absolute' as const,
    left: (index % columnCount) * (tileWidth + PANEL_GAP),
    top: Math.floor(index / columnCount) * (tileHeight + PANEL_GAP),
    width: tileWidth,
    height: tileHeight,
  };
  return <View style={scaleStyle(frame, useScale())}>{children}</View>;
}
