import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.neutralSoft,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
