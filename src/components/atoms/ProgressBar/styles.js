import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius }) => ({
  track: { borderRadius: radius.pill },
  bar: { height: 6, borderRadius: radius.pill },
}));
