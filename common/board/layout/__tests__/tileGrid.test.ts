import * as fc from 'fast-check';
import { fitTileGrid, getGridHeight, TILE_SHAPES } from '../tileGrid';

it('leaves the last cell for "+N more" when items overflow', () => {
  expect(fitTileGrid(7, { width: 848, height: 188 }, TILE_SHAPES.home)).toEqual({
    columnCount: 3,
    width: 848,
    cellCount: 6,
    tileHeight: 86,
    visibleCount: 5,
  });
});

it('gives a single camera the full width of a tall panel', () => {
  expect(fitTileGrid(1, { width: 848, height: 480 }, TILE_SHAPES.cameras)).toMatchObject({
    columnCount: 1,
    tileHeight: 480,
  });
});

it('fits whole tiles of at least the minimum height in any panel', () => {
  const shapeArbitrary = fc.constantFrom(...Object.values(TILE_SHAPES));
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 70 }),
      fc.integer({ min: 156, max: 960 }),
      shapeArbitrary,
      (itemCount, height, shape) => {
        const { cellCount, columnCount, tileHeight } = fitTileGrid(
          itemCount,
          { width: 848, height },
          shape,
        );

        expect(tileHeight).toBeGreaterThanOrEqual(shape.minHeight);
        expect(
          Math.round(getGridHeight(Math.ceil(cellCount / columnCount), tileHeight)),
        ).toBeLessThanOrEqual(height);
      },
    ),
  );
});
