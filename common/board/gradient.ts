import { BOARD_HEIGHT, BOARD_WIDTH } from '../constants/boardMetrics';

interface Point {
  x: number;
  y: number;
}

/**
 * Returns expo-linear-gradient's endpoints for `angleDeg` on a 16:9 view. They are fractions of
 * the width and the height, and lie outside the view for a diagonal angle, as in CSS.
 */
export function getGradientEndpoints(angleDeg: number): { start: Point; end: Point } {
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const length = Math.abs(BOARD_WIDTH * sine) + Math.abs(BOARD_HEIGHT * cosine);
  const x = (length * sine) / (2 * BOARD_WIDTH);
  const y = (-length * cosine) / (2 * BOARD_HEIGHT);
  return { start: { x: 0.5 - x, y: 0.5 - y }, end: { x: 0.5 + x, y: 0.5 + y } };
}
