import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 17 },
}));
