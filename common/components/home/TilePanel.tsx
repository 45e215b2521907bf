import isEqual from 'lodash.isequal';
import { memo } from 'react';
import { fitTileGrid, TILE_SHAPES } from '../../board/layout/tileGrid';
import { BOARD_COLORS } from '../../constants/boardColors';
import { TILE_RADIUS } from '../../constants/boardMetrics';
import { PANELS } from '../../constants/panels';
import { createScaledStyles } from '../../hooks/useScale';
import type { TileContent } from '../boardContent';
import { BoardIcon } from '../BoardIcon';
import { useBoardSlots } from '../boardSlots';
import { BoardText } from '../BoardText';
import { Panel } from '../Panel';
import { TileCell } from './TileCell';

interface TilePanelProps extends TileContent {
  panelKey: 'cameras' | 'home';
  width: number;
  height: number;
}

/** The Cameras or the Home panel. */
export const TilePanel = memo(function TilePanel({
  panelKey,
  deviceIds,
  overflowOrder,
  width,
  height,
}: TilePanelProps) {
  const styles = useStyles();
  const { Link, CameraTile, AccessoryTile } = useBoardSlots();
  const Tile = panelKey === 'cameras' ? CameraTile : AccessoryTile;
  const grid = fitTileGrid(deviceIds.length, { width, height }, TILE_SHAPES[panelKey]);
  const hiddenCount = deviceIds.length - grid.visibleCount;
  const visibleIds = hiddenCount > 0 ? overflowOrder.slice(0, grid.visibleCount) : deviceIds;
  const moreLabel = `+${hiddenCount} more`;

  return (
    <>
      {visibleIds.map((deviceId, index) => (
        <TileCell key={deviceId} grid={grid} index={index}>
          <Tile deviceId={deviceId} height={grid.tileHeight} />
        </TileCell>
      ))}
      {hiddenCount > 0 && (
        <TileCell grid={grid} index={grid.visibleCount}>
          <Link
            destination={{ screen: panelKey }}
            label={moreLabel}
            radius={TILE_RADIUS}
            style={styles.link}
          >
            <Panel style={styles.moreTile}>
              <BoardIcon
                name={PANELS[panelKey].icon}
                size={28}
                color={BOARD_COLORS.secondaryText}
              />
              <BoardText size="label" weight="medium">
                {moreLabel}
              </BoardText>
            </Panel>
          </Link>
        </TileCell>
      )}
    </>
  );
}, isEqual);

const useStyles = createScaledStyles({
  link: { flex: 1 },
  moreTile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderRadius: TILE_RADIUS,
  },
});
