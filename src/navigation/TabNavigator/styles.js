import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  navigator: { flex: 1 },
  scenes: { flex: 1, overflow: 'hidden' },
  hiddenScene: { zIndex: -1, pointerEvents: 'none' },
  sceneContent: { flex: 1, backgroundColor: colors.background },
}));
