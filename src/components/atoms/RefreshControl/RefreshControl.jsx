import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useTheme } from '../../../theme';

export function RefreshControl(refreshProps) {
  const { colors } = useTheme();

  return (
    <NativeRefreshControl
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
      {...refreshProps}
    />
  );
}
