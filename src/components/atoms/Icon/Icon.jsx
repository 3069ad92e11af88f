import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../../theme';

/** Icons are hidden from screen readers: the control around one carries the label. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
