import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  row: { paddingVertical: 11 },
}));
