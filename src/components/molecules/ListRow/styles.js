import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
  stackedBody: { flex: 1, gap: spacing.xs },
  stackedEnd: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
