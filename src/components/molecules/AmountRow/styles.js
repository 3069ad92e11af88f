import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius }) => ({
  dot: { width: 11, height: 11, borderRadius: radius.pill },
  label: { flex: 1 },
  amount: { maxWidth: '82%', textAlign: 'right' },
  textValue: { maxWidth: '62%', textAlign: 'right' },
}));
