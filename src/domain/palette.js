/**
 * The tones that staff and items can have. A staff member stores an index of this list, so its order
 * never changes. It has no red, because the calendar marks a late booking with that.
 */
export const PALETTE_TONES = [
  'amber',
  'green',
  'indigo',
  'pink',
  'cyan',
  'orange',
  'purple',
  'lime',
  'blue',
  'brown',
  'slate',
  'plum',
];
