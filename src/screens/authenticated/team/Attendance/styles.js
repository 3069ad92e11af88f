import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingTop: spacing.xl },
}));
