/** Converts a fraction of the parent's size to a style value. */
export function formatPercentage(fraction: number): `${number}%` {
  return `${Number((fraction * 100).toFixed(3))}%`;
}
