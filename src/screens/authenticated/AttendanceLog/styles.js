import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  person: { width: '20%', paddingHorizontal: 2, paddingVertical: spacing.xs },
  name: { maxWidth: '100%' },
}));
