import { Pressable } from 'react-native';

import { useStyles } from './styles';

/** The base of every control: a Pressable that dims while pressed or disabled. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
