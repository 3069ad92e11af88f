import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { useStyles } from './styles';

/** `fraction` is from 0 to 1. Without a `label`, the bar is decoration for the text beside it. */
export function ProgressBar({ fraction, label, tone = 'primary' }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = Math.min(fraction, 1) * 100;
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    accessibilityLabel: label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };

  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: tones[tone].background }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}
