import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ isTablet }) => ({
  preview: { width: isTablet ? 160 : 114 },
}));
