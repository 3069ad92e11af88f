import { Text, View } from 'react-native';

import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { MAX_FONT_SCALE } from '../Text/Text';
import { useStyles } from './styles';

export function Pill({ label, tone = 'primary', icon }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const { color, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}
