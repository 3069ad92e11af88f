import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ radius }) => ({
  dot: { width: 11, height: 11, borderRadius: radius.pill },
  label: { flex: 1 },
  // Keeps its own width, so that a total too wide for the row wraps beneath it.
  totalLabel: { flexGrow: 1 },
  amount: { maxWidth: '82%', marginLeft: 'auto', textAlign: 'right' },
  textValue: { maxWidth: '62%', textAlign: 'right' },
}));
