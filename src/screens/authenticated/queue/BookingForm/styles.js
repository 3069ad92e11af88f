import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ isTablet, spacing }) => ({
  times: { margin: -spacing.xs },
  time: { width: isTablet ? '12.5%' : '25%', padding: spacing.xs },
}));
