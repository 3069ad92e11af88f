import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  value: { minWidth: 26, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
