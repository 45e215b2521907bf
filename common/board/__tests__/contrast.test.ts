import { colord } from 'colord';
import * as fc from 'fast-check';
import { BOARD_COLORS } from '../../constants/boardColors';
import { DEFAULT_CONFIG } from '../config';
import { getPanelColor, getReadableColor, getScrimColor } from '../contrast';
import type { Wallpaper } from '../wallpaper';

const channelArbitrary = fc.nat(255);
const colorArbitrary = fc
  .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary })
  .map((channels) => colord({ ...channels }).toHex());

/** Returns the colour of `layers` drawn in order, the first of which is opaque. */
function flattenLayers(layers: string[]) {
  return layers.map(colord).reduce((bottom, { rgba: top }) => {
    const mixChannel = (channel: 'r' | 'g' | 'b') =>
      top[channel] * top.a + bottom.rgba[channel] * (1 - top.a);
    return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') });
  });
}

function getContrastOverWhite(
  textColor: string,
  getBacking: (wallpaper: Wallpaper) => string,
  dim = 0,
): number {
  const layers = [
    '#FFFFFF',
    `rgba(0, 0, 0, ${dim})`,
    getBacking({ ...DEFAULT_CONFIG.wallpaper, kind: 'photo', dim }),
  ];
  return flattenLayers([...layers, textColor]).contrast(flattenLayers(layers));
}

describe.each([0, 0.3, 0.8])('over a white photo at dim %d', (dim) => {
  it.each(['text', 'secondaryText', 'overdue', 'accent'] as const)(
    '%s is readable on a panel',
    (name) => {
      expect(getContrastOverWhite(BOARD_COLORS[name], getPanelColor, dim)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it('secondary text is readable in the header', () => {
    expect(
      getContrastOverWhite(BOARD_COLORS.secondaryText, getScrimColor, dim),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it('lightens any calendar colour, such as navy, until it is readable', () => {
  fc.assert(
    fc.property(colorArbitrary, (color) => {
      expect(getContrastOverWhite(getReadableColor(color), getPanelColor)).toBeGreaterThanOrEqual(
        4.5,
      );
    }),
    { examples: [['#1A237E'], ['#000000']] },
  );
});

it('leaves a readable colour unchanged', () => {
  expect(getReadableColor('#5fd68b')).toBe('#5fd68b');
});

it('uses the lightest panel over the default wallpaper', () => {
  expect(getPanelColor(DEFAULT_CONFIG.wallpaper)).toBe('rgba(11, 17, 34, 0.56)');
});

it('keeps night text readable on black', () => {
  expect(colord(BOARD_COLORS.nightText).contrast(BOARD_COLORS.black)).toBeGreaterThanOrEqual(4.5);
});
