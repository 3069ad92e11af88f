import { Text, View } from 'react-native';

import { getInitials } from '../../../domain/text';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Picture } from '../Picture/Picture';
import { useStyles } from './styles';

const RING_WIDTH = 2;
const MAX_LARGE_NUMBER_LENGTH = 3;

/** Returns the font size as a fraction of the tile's. A time such as "15:00" has to fit too. */
function getFontRatio({ name, number }) {
  if (name) return 0.35;
  return String(number).length > MAX_LARGE_NUMBER_LENGTH ? 0.28 : 0.4;
}

/**
 * A tinted tile with an `icon`, a `number`, or, in a circle, the initials of `name`. The picture at
 * `pictureUri` replaces them, inside a ring of the tone's color.
 */
export function IconTile({
  icon,
  name,
  number,
  pictureUri,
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
  const textSize = { fontSize: size * getFontRatio({ name, number }), lineHeight: size * 0.55 };

  if (pictureUri) {
    const ring = { width: size, borderWidth: RING_WIDTH, borderColor: tones[tone].color };
    return (
      <View style={[shape, ring]} aria-hidden>
        <Picture uri={pictureUri} style={{ flex: 1, borderRadius: shape.borderRadius }} />
      </View>
    );
  }
  return (
    <View
      style={[styles.tile, shape, number == null ? { width: size } : styles.numberTile]}
      aria-hidden={number == null}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={tone} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.text, textSize, { color: tones[tone].color }]}
        >
          {name ? getInitials(name) : number}
        </Text>
      )}
    </View>
  );
}
