import * as fc from 'fast-check';
import { MINUTE_MS } from '../../constants/time';
import { BOARD_SHIFT_AMPLITUDE, getBurnInOffset } from '../burnIn';
import { instantArbitrary } from './fixtures';

function getShiftPx(fromMs: number, toMs: number): number {
  const from = getBurnInOffset(fromMs, BOARD_SHIFT_AMPLITUDE);
  const to = getBurnInOffset(toMs, BOARD_SHIFT_AMPLITUDE);
  return Math.hypot(to.x - from.x, to.y - from.y);
}

it('stays within 12 px of the origin', () => {
  fc.assert(
    fc.property(instantArbitrary, (nowMs) => expect(getShiftPx(0, nowMs)).toBeLessThanOrEqual(12)),
  );
});

it('moves at most 5 px in a minute', () => {
  fc.assert(
    fc.property(instantArbitrary, (nowMs) =>
      expect(getShiftPx(nowMs, nowMs + MINUTE_MS)).toBeLessThanOrEqual(5),
    ),
  );
});

it('never rests for three minutes', () => {
  fc.assert(
    fc.property(instantArbitrary, (nowMs) => {
      const shiftsPx = [1, 2, 3].map((minuteCount) =>
        getShiftPx(nowMs, nowMs + minuteCount * MINUTE_MS),
      );

      expect(Math.max(...shiftsPx)).toBeGreaterThan(0);
    }),
  );
});
