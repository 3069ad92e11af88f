import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  text: { fontVariant: ['tabular-nums'] },
}));
