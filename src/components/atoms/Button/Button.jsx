import { ActivityIndicator } from 'react-native';

import { usePendingAction } from '../../../hooks/usePendingAction';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  soft: 'primary',
  outline: 'primary',
  text: 'primary',
  danger: 'onPrimary',
  dangerSoft: 'danger',
};

/** When `onPress` returns a promise, the button shows progress and ignores taps until it settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  loading = false,
  flex,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [runAction, isPending] = usePendingAction(onPress);
  const isBusy = loading || isPending;
  const color = CONTENT_COLORS[variant];

  function handlePress() {
    if (!loading) {
      runAction();
    }
  }

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      hitSlop={2}
      onPress={handlePress}
      style={[styles.button, styles[size], styles[variant], flex && styles.flex, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={19} color={color} />}
      <Text
        variant="label"
        color={color}
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={19} color={color} />}
    </Touchable>
  );
}
