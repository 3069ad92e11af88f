import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  failure: { paddingBottom: spacing.md },
}));
