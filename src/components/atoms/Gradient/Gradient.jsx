import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../../theme';

const START = { x: 0, y: 0.2 };
const END = { x: 1, y: 0.8 };

export function Gradient(viewProps) {
  const { colors } = useTheme();

  return <LinearGradient colors={colors.gradient} start={START} end={END} {...viewProps} />;
}
