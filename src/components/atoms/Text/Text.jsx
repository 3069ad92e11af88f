import { Text as NativeText } from 'react-native';

import { useTheme } from '../../../theme';
import { useStyles } from './styles';

export const MAX_FONT_SCALE = 1.6;

const SHRINK_TO_FIT = { numberOfLines: 1, adjustsFontSizeToFit: true };
const VARIANT_PROPS = { display: SHRINK_TO_FIT, amount: SHRINK_TO_FIT };

export function Text({ variant = 'body', color, weight, align, flex, style, ...textProps }) {
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  const nativeProps = { ...VARIANT_PROPS[variant], ...textProps };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...nativeProps}
      style={[
        styles[variant],
        color && { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        flex && styles.flex,
        style,
        nativeProps.adjustsFontSizeToFit && styles.shrinkToFit,
      ]}
    />
  );
}
