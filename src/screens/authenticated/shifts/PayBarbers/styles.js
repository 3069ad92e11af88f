import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  checkbox: { paddingVertical: spacing.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
}));
