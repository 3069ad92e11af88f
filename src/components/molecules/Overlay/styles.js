import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  app: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
