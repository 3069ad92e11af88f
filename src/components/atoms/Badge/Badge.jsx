import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const MAX_COUNT = 99;

export function Badge({ count, tone = 'danger', style }) {
  const { tones } = useTheme();
  const styles = useStyles();

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].color }, style]}>
      <Text variant="caption" weight="bold" color="onPrimary" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
