/** The colors of staff and items, by the names in `domain/palette.js`. */
export const LIGHT_PALETTE = {
  amber: { color: '#935400', background: '#FFF3DD' },
  green: { color: '#0F7544', background: '#E5F6EC' },
  indigo: { color: '#4A58DC', background: '#EDF0FF' },
  pink: { color: '#B81E6C', background: '#FDE6F1' },
  cyan: { color: '#006C80', background: '#D5F4F9' },
  orange: { color: '#B23A0A', background: '#FFE5D6' },
  purple: { color: '#8229C2', background: '#F3E4FE' },
  lime: { color: '#536C00', background: '#EBF5C8' },
  blue: { color: '#1765C0', background: '#E6F1FD' },
  brown: { color: '#6B4530', background: '#EEE2D8' },
  slate: { color: '#3D4858', background: '#E1E5EB' },
  plum: { color: '#6B2150', background: '#EBD9E6' },
};

export const DARK_PALETTE = {
  amber: { color: '#F7B23F', background: '#3A2B0E' },
  green: { color: '#4FD697', background: '#14301F' },
  indigo: { color: '#96A3FF', background: '#272E55' },
  pink: { color: '#FF8AC4', background: '#431931' },
  cyan: { color: '#4AD8E8', background: '#0C343C' },
  orange: { color: '#FF9363', background: '#44210F' },
  purple: { color: '#D095FF', background: '#37204F' },
  lime: { color: '#C0DE4F', background: '#2B340D' },
  blue: { color: '#72B0FF', background: '#142A47' },
  brown: { color: '#D9B79C', background: '#382B24' },
  slate: { color: '#C3CCD9', background: '#303846' },
  plum: { color: '#E6BBDB', background: '#3F2A3D' },
};
