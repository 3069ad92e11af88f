import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  numberTile: { paddingHorizontal: 4 },
  text: { fontVariant: ['tabular-nums'] },
}));
