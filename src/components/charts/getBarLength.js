/** Returns `value` as a percentage of `maxValue`, for a style. A value below zero has no length. */
export function getBarLength(value, maxValue) {
  return value > 0 ? `${(value / maxValue) * 100}%` : '0%';
}
