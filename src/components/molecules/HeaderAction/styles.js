import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: 170,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.gradientShade,
  },
  compact: { minHeight: 28 },
  iconOnly: { width: 36, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
