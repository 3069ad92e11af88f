import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ fonts }) => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  numberTile: { paddingHorizontal: 4 },
  text: { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] },
}));
