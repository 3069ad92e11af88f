/** Returns the length of a bar from 0 to 1. A `value` below zero has no length. */
export function getBarFraction(value, maxValue) {
  return value > 0 ? value / maxValue : 0;
}
