import * as fc from 'fast-check';
import { getGradientEndpoints } from '../gradient';

it.each([
  [0, { x: 0.5, y: 0 }],
  [90, { x: 1, y: 0.5 }],
  [180, { x: 0.5, y: 1 }],
  [45, { x: 0.891, y: -0.194 }],
])('ends a gradient of %d° at %j', (angleDeg, { x, y }) => {
  expect(getGradientEndpoints(angleDeg).end).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

it('draws any angle exactly on a 16:9 view', () => {
  fc.assert(
    fc.property(fc.nat(359), (angleDeg) => {
      const { start, end } = getGradientEndpoints(angleDeg);
      const drawnAngle = Math.atan2((end.x - start.x) * 16, (start.y - end.y) * 9);

      expect(((drawnAngle * 180) / Math.PI + 360) % 360).toBeCloseTo(angleDeg);
    }),
  );
});
