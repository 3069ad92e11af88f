import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius, spacing }) => ({
  highlight: {
    minHeight: 52,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
}));
