import { View } from 'react-native';

import { getInitials } from '../../../domain/text';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** A tinted tile with an `icon`, a `number`, or, in a circle, the initials of `name`. */
export function IconTile({
  icon,
  name,
  number,
  tone = name ? 'info' : 'primary',
  size = 40,
  round = Boolean(name),
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const shape = {
    minWidth: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.3),
    backgroundColor: tones[tone].background,
  };
  const textSize = { fontSize: size * (name ? 0.35 : 0.4), lineHeight: size * 0.55 };

  return (
    <View
      style={[styles.tile, shape, number == null ? { width: size } : styles.numberTile]}
      aria-hidden={number == null}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <Text
          weight="extraBold"
          color={tone}
          allowFontScaling={false}
          style={[styles.text, textSize]}
        >
          {name ? getInitials(name) : number}
        </Text>
      )}
    </View>
  );
}
