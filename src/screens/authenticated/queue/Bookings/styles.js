import { millisecondsInHour } from 'date-fns/constants';

import { createStyles } from '../../../../theme';

export const HOUR_HEIGHT = 96;
export const TIME_AXIS_WIDTH = 48;
const MIN_TARGET_HEIGHT = 44;

/** Returns the distance of `time` from the top of a grid that shows `range`. */
export function getOffset(time, range) {
  return ((time - range.start) / millisecondsInHour) * HOUR_HEIGHT;
}

export function getPosition(interval, range) {
  return { top: getOffset(interval.start, range), height: getOffset(interval.end, interval) };
}

/** Returns by how much the block of `interval` is too low for a thumb. */
export function getMissingHeight(interval) {
  return Math.max(0, MIN_TARGET_HEIGHT - getOffset(interval.end, interval));
}

export const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flex: 1, padding: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  grid: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  columnHeader: { justifyContent: 'center', padding: spacing.sm },
  barberName: { flexShrink: 1 },
  timeAxis: { width: TIME_AXIS_WIDTH },
  hourLabel: { height: HOUR_HEIGHT, paddingTop: 2 },
  column: { borderLeftWidth: 1, borderLeftColor: colors.border },
  hour: { height: HOUR_HEIGHT, borderBottomWidth: 1, borderBottomColor: colors.border },
  halfHour: { height: '50%', borderBottomWidth: 1, borderBottomColor: colors.border, opacity: 0.5 },
  positioned: { position: 'absolute', left: 0, right: 0 },
  block: {
    flex: 1,
    marginHorizontal: 3,
    marginVertical: 1.5,
    paddingHorizontal: 6,
    paddingVertical: 1.5,
    borderLeftWidth: 3,
    borderRadius: 8,
    overflow: 'hidden',
  },
  blockTitle: { flexShrink: 1 },
  nowLine: {
    left: TIME_AXIS_WIDTH - spacing.xs,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
