import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';

import ITEM_CODE_POINTS from '../../../assets/item-glyphs.json';
import ITEM_FONT_FILE from '../../../assets/item-glyphs.ttf';
import { useTheme } from '../../../theme';

const ITEM_FONT_FAMILY = 'item-glyphs';

export const ICON_FONT_FILES = { ...Ionicons.font, [ITEM_FONT_FAMILY]: ITEM_FONT_FILE };

/**
 * An icon is one character of its set's font. Ionicons' own component wraps that text twice to load
 * the font, which the app does at its start. The control around an icon carries its label.
 */
function renderCharacter({ codePoints, name, ...style }) {
  const codePoint = codePoints[name];
  if (__DEV__ && !codePoint) throw new Error(`${style.fontFamily} has no icon with name=${name}`);

  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {codePoint ? String.fromCodePoint(codePoint) : '?'}
    </Text>
  );
}

/** `color` is the name of a theme color. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return renderCharacter({
    codePoints: Ionicons.glyphMap,
    name,
    fontFamily: Ionicons.getFontFamily(),
    fontSize: size,
    color: colors[color],
  });
}

/** The icon of a service or product, from a font of a barbershop's tools. */
export function ItemGlyph({ name, size, tone }) {
  const { tones } = useTheme();
  return renderCharacter({
    codePoints: ITEM_CODE_POINTS,
    name,
    fontFamily: ITEM_FONT_FAMILY,
    fontSize: size,
    color: tones[tone].color,
  });
}
