import { View } from 'react-native';

import { useTheme } from '../../../../theme';
import { useStyles } from './styles';

export function ProgressBar({ fraction, label, tone = 'primary' }) {
  const { color, background } = useTheme().tones[tone];
  const styles = useStyles();
  const percent = Math.min(100, Math.round(fraction * 100));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: background }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}
