import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
}));
