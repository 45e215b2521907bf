import { MINUTE_MS } from '../constants/time';

// The periods are coprime, so the path repeats only after 391 minutes.
const HORIZONTAL_PERIOD_MINUTES = 17;
const VERTICAL_PERIOD_MINUTES = 23;

export interface Offset {
  x: number;
  y: number;
}

export const BOARD_SHIFT_AMPLITUDE: Offset = { x: 8, y: 8 };

/** Returns an offset within `amplitude` on each axis that changes with each minute. */
export function getBurnInOffset(nowMs: number, amplitude: Offset): Offset {
  const phase = 2 * Math.PI * Math.floor(nowMs / MINUTE_MS);
  return {
    x: Math.round(amplitude.x * Math.sin(phase / HORIZONTAL_PERIOD_MINUTES)),
    y: Math.round(amplitude.y * Math.sin(phase / VERTICAL_PERIOD_MINUTES)),
  };
}
