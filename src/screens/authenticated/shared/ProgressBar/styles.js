import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ radius }) => ({
  bar: { height: 6, borderRadius: radius.pill },
}));
