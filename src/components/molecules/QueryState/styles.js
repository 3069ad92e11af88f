import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
