import type { ReactNode } from 'react';
import { divideLength } from '@mantel/common/board/layout/tileGrid';
import { TileCell } from '@mantel/common/components/home/TileCell';
import { CONTENT_WIDTH } from '@mantel/common/constants/boardMetrics';
import { PAGE_HEIGHT, PagedView } from './PagedView';

interface PagedGridProps<Item> {
  items: Item[];
  columnCount: number;
  rowCount: number;
  height?: number;
  hasPreferredFocus?: boolean;
  getKey(item: Item): string;
  renderTile(item: Item, tileHeight: number): ReactNode;
}

export function PagedGrid<Item>({
  columnCount,
  rowCount,
  height = PAGE_HEIGHT,
  getKey,
  renderTile,
  ...pagingProps
}: PagedGridProps<Item>) {
  const grid = {
    columnCount,
    width: CONTENT_WIDTH,
    tileHeight: divideLength(height, rowCount),
    cellCount: columnCount * rowCount,
  };
  return (
    <PagedView
      {...pagingProps}
      pageSize={grid.cellCount}
      renderPage={(pageItems) =>
        pageItems.map((item, index) => (
          <TileCell key={getKey(item)} grid={grid} index={index}>
            {renderTile(item, grid.tileHeight)}
          </TileCell>
        ))
      }
    />
  );
}
