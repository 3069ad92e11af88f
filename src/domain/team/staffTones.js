import { PALETTE_TONES } from '../palette';

/** A record that release 1.0 stored has no `color` until the next pull. */
export function getStaffTone(staff) {
  return PALETTE_TONES[staff?.color] ?? 'info';
}

/** Returns the color that the fewest active members of `staffList` have, for a new one. */
export function suggestStaffColor(staffList) {
  const usageCounts = PALETTE_TONES.map(
    (tone, color) => staffList.filter((staff) => staff.active && staff.color === color).length,
  );
  return usageCounts.indexOf(Math.min(...usageCounts));
}
