import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
