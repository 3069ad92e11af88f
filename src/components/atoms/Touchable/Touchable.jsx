import { Pressable } from 'react-native';

import { useStyles } from './styles';
import { acceptTap } from './tapFilter';

/**
 * The base of every control: a Pressable that dims while pressed or disabled, and ignores the second
 * tap of a double tap. `repeatable` is for a control that counts its taps, such as a keypad's key.
 * With `android_ripple`, the platform draws the press instead, so a touch renders nothing.
 */
export function Touchable({
  role = 'button',
  disabled,
  repeatable,
  onPress,
  style,
  ...pressableProps
}) {
  const styles = useStyles();

  function handlePress(event) {
    if (acceptTap(event, { repeatable })) onPress?.(event);
  }

  function getStyle({ pressed }) {
    return [style, pressed && styles.pressed, disabled && styles.disabled];
  }

  return (
    <Pressable
      role={role}
      disabled={Boolean(disabled)}
      onPress={handlePress}
      style={pressableProps.android_ripple ? getStyle({ pressed: false }) : getStyle}
      {...pressableProps}
    />
  );
}
