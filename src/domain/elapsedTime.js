import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

/** Ignores seconds, so the result equals the difference of the displayed times. Never negative. */
export function countElapsedMinutes(startInstant, endInstant) {
  return Math.max(0, differenceInMinutes(endInstant, startOfMinute(startInstant)));
}

/** Ignores seconds. Negative once `instant` has passed. */
export function countMinutesUntil(instant, now) {
  return differenceInMinutes(startOfMinute(instant), startOfMinute(now));
}
