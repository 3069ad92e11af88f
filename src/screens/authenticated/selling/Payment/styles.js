import { createStyles } from '../../../../theme';

export const useStyles = createStyles(() => ({
  locked: { pointerEvents: 'none' },
}));
