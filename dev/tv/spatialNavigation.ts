export type Direction = 'up' | 'down' | 'left' | 'right';

/** A sideways gap counts this many times as much as the gap in the direction of travel. */
const SIDEWAYS_WEIGHT = 13;

function getGaps(from: DOMRect, to: DOMRect): Record<Direction, number> {
  return {
    up: from.top - to.bottom,
    down: to.top - from.bottom,
    left: from.left - to.right,
    right: to.left - from.right,
  };
}

export function findNearestInDirection(
  current: HTMLElement,
  candidates: HTMLElement[],
  direction: Direction,
): HTMLElement | undefined {
  const isVertical = direction === 'up' || direction === 'down';
  return candidates
    .map((element) => {
      const gaps = getGaps(current.getBoundingClientRect(), element.getBoundingClientRect());
      const sidewaysGap = isVertical
        ? Math.max(0, gaps.left, gaps.right)
        : Math.max(0, gaps.up, gaps.down);
      return {
        element,
        gap: gaps[direction],
        distance: gaps[direction] + SIDEWAYS_WEIGHT * sidewaysGap,
      };
    })
    .filter(({ gap }) => gap >= 0)
    .sort((first, second) => first.distance - second.distance)[0]?.element;
}
