import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  numberTile: { paddingHorizontal: 6 },
  text: { fontVariant: ['tabular-nums'] },
}));
