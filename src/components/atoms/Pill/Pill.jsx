import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export function Pill({ label, tone = 'primary', icon }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text weight="bold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
