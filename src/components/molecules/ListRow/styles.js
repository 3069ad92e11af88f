import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
  fill: { flex: 1 },
  // The margin and the padding cancel out, so the row's content stays in place.
  selected: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primarySoft,
    boxShadow: `inset 0 0 0 1.5px ${colors.primary}`,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.md },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 2,
    columnGap: spacing.sm,
  },
  stackedBody: { flex: 1, gap: spacing.xs },
  stackedEnd: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
