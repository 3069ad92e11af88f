import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));
