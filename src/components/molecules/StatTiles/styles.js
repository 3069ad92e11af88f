import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.md, paddingVertical: 10 },
  label: { flexGrow: 1 },
}));
