import { View } from 'react-native';

import { useTheme } from '../../../theme';

export function Row({ gap = 'sm', align = 'center', justify, wrap, flex, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layout = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };

  return (
    <View
      {...viewProps}
      style={[layout, wrap && { flexWrap: 'wrap' }, flex && { flex: 1 }, style]}
    />
  );
}
