import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(({ colors }) => ({
  navigator: { flex: 1 },
  scenes: { flex: 1, overflow: 'hidden' },
  scene: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  // A transparent view is not drawn. Unlike `display: 'none'`, it keeps its size and scroll offsets.
  hiddenScene: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
}));
