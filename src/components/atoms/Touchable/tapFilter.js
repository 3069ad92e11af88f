/** Longer than the double-tap timeouts of Android (300 ms) and iOS (about 350 ms). */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. Less than the 44 between the centers of two adjacent controls. */
const DOUBLE_TAP_RADIUS = 32;

// Shared by all controls, because the second tap often lands on another control than the first.
let previousTap = null;

function readTouch(nativeEvent = {}) {
  const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
  return { pageX, pageY, timestamp: nativeEvent.timestamp };
}

function isSecondTap(tap) {
  if (!previousTap || (previousTap.repeatable && tap.repeatable)) return false;
  const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
  const intervalMs = Math.abs(tap.timestamp - previousTap.timestamp);
  return distance < DOUBLE_TAP_RADIUS && intervalMs < DOUBLE_TAP_INTERVAL_MS;
}

/**
 * Records the touch `event` and returns true, unless it is the second tap of a double tap. Two taps
 * on `repeatable` controls both count, and so does a screen reader's press, which has no position.
 * The time is the touch's own, so a slow render between the two taps does not separate them.
 */
export function acceptTap(event, { repeatable = false } = {}) {
  const tap = { ...readTouch(event?.nativeEvent), repeatable };
  if (tap.pageX === undefined) return true;
  if (isSecondTap(tap)) return false;
  previousTap = tap;
  return true;
}
