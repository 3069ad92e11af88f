import { View } from 'react-native';

import { useTheme } from '../../../theme';

export function Column({ gap = 'md', align, flex, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layout = { gap: spacing[gap], alignItems: align };

  return <View {...viewProps} style={[layout, flex && { flex: 1 }, style]} />;
}
