import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ fonts, radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
}));
