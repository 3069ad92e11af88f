import { createStyles } from '../../../theme';

const SIDE_BY_SIDE_LAYOUT = {
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '55%' },
};

const STACKED_LAYOUT = {
  body: { flex: 1, gap: 4 },
  texts: {},
  end: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
};

export const useStyles = createStyles(({ hasLargeText, spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 11,
  },
  ...(hasLargeText ? STACKED_LAYOUT : SIDE_BY_SIDE_LAYOUT),
}));
