import { createStyles } from '../../../../theme';

export const useStyles = createStyles(() => ({
  line: { gap: 10, overflow: 'hidden' },
}));
