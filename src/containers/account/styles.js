import { createStyles } from '../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  introduction: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
