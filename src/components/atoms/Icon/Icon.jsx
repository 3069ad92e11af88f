import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';

import { useTheme } from '../../../theme';

export const ICON_FONT_FILES = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/**
 * An icon is one character of its set's font. The sets' own components wrap that text twice to load
 * the font, which the app does at its start. The control around an icon carries its label.
 */
function renderCharacter(iconSet, { name, size, color }) {
  const codePoint = iconSet.glyphMap[name];

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: iconSet.getFontFamily(), fontSize: size, color }}
    >
      {codePoint ? String.fromCodePoint(codePoint) : '?'}
    </Text>
  );
}

/** `color` is the name of a theme color. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return renderCharacter(Ionicons, { name, size, color: colors[color] });
}

/** The icon of a service or product, from the set that has a barbershop's tools. */
export function ItemGlyph({ name, size, tone }) {
  const { tones } = useTheme();
  return renderCharacter(MaterialCommunityIcons, { name, size, color: tones[tone].color });
}
