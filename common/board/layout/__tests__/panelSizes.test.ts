import * as fc from 'fast-check';
import {
  allocateHeights,
  countFittingReminders,
  getRemindersPanelSize,
  getTilePanelSize,
  MESSAGE_PANEL_SIZE,
  WEATHER_PANEL_SIZE,
} from '../panelSizes';
import { TILE_SHAPES } from '../tileGrid';

const countArbitrary = fc.integer({ min: 1, max: 100 });
const sizesArbitrary = fc
  .tuple(
    countArbitrary.map(getRemindersPanelSize),
    fc.constantFrom(WEATHER_PANEL_SIZE, MESSAGE_PANEL_SIZE),
    countArbitrary.map((count) => getTilePanelSize(count, TILE_SHAPES.cameras)),
    countArbitrary.map((count) => getTilePanelSize(count, TILE_SHAPES.home)),
  )
  .chain((sizes) => fc.shuffledSubarray(sizes, { minLength: 1 }));

it('fits three reminders beside the weather, one row of cameras and two of accessories', () => {
  const [remindersHeight = 0, ...otherHeights] = allocateHeights([
    getRemindersPanelSize(5),
    WEATHER_PANEL_SIZE,
    getTilePanelSize(3, TILE_SHAPES.cameras),
    getTilePanelSize(6, TILE_SHAPES.home),
  ]);

  expect([countFittingReminders(remindersHeight), ...otherHeights]).toEqual([3, 354, 157, 189]);
});

it('gives a single panel the whole column', () => {
  expect(allocateHeights([WEATHER_PANEL_SIZE])).toEqual([960]);
});

it('never exceeds the height of the column', () => {
  fc.assert(
    fc.property(sizesArbitrary, (sizes) => {
      expect(allocateHeights(sizes).reduce((sum, height) => sum + 16 + height)).toBeLessThanOrEqual(
        960,
      );
    }),
  );
});

it('gives every panel at least its minimum height', () => {
  fc.assert(
    fc.property(sizesArbitrary, (sizes) => {
      const heights = allocateHeights(sizes);

      sizes.forEach(({ minHeight }, index) =>
        expect(heights[index]).toBeGreaterThanOrEqual(minHeight),
      );
    }),
  );
});
