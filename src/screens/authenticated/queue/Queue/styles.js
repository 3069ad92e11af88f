import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  boardCardDetails: { paddingBottom: spacing.md },
  // The columns scroll to the screen's edges, past its padding.
  board: { flexGrow: 0, marginHorizontal: -spacing.lg },
  boardColumns: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
