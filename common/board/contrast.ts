import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { Wallpaper } from './wallpaper';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_PANEL_OPACITY = 0.56;
const OPACITY_STEP = 0.02;
const LIGHTNESS_STEP = 0.02;
const BACKING_COLOR = colord('#0B1122');
const BLACK = colord('#000000');
const WHITE = colord('#FFFFFF');

/** The lightest backgrounds on which every text colour of a panel, or the header, is readable. */
const LIGHTEST_PANEL_COLOR = colord('#3C3C3C');
const LIGHTEST_HEADER_COLOR = colord('#585858');

/** Returns the colour that `top` with `opacity` produces over `bottom`. */
function compositeColors(top: Colord, opacity: number, bottom: Colord): Colord {
  const mixChannel = (channel: 'r' | 'g' | 'b') =>
    top.rgba[channel] * opacity + bottom.rgba[channel] * (1 - opacity);
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') });
}

/** Returns the weakest backing that makes every part of `wallpaper` as dark as `limit`. */
function getBackingColor(wallpaper: Wallpaper, limit: Colord, minOpacity: number): string {
  // A photo can contain any colour.
  const colors =
    wallpaper.kind === 'photo'
      ? [WHITE]
      : wallpaper.gradientStops.map(({ color }) => colord(color));
  const minContrast = limit.contrast(WHITE);
  let opacity = minOpacity;
  for (const color of colors) {
    const dimmedColor = compositeColors(BLACK, wallpaper.dim, color);
    while (compositeColors(BACKING_COLOR, opacity, dimmedColor).contrast(WHITE) <= minContrast) {
      opacity += OPACITY_STEP;
    }
  }
  return BACKING_COLOR.alpha(opacity).toRgbString();
}

export function getPanelColor(wallpaper: Wallpaper): string {
  return getBackingColor(wallpaper, LIGHTEST_PANEL_COLOR, MIN_PANEL_OPACITY);
}

/** Returns the backing for white and secondary text that is drawn outside a panel. */
export function getScrimColor(wallpaper: Wallpaper): string {
  return getBackingColor(wallpaper, LIGHTEST_HEADER_COLOR, 0);
}

/** Lightens `hexColor` until it is readable on a panel. */
export function getReadableColor(hexColor: string): string {
  let color = colord(hexColor);
  while (color.contrast(LIGHTEST_PANEL_COLOR) < MIN_TEXT_CONTRAST) {
    color = colord(color.lighten(LIGHTNESS_STEP).toHex());
  }
  return color.toHex();
}
