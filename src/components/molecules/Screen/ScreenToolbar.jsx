import { View } from 'react-native';

import { useStyles } from './styles';

/** The controls that stay above a Screen's scrolling content. */
export function ScreenToolbar({ style, children }) {
  const styles = useStyles();

  return <View style={[styles.toolbar, style]}>{children}</View>;
}
