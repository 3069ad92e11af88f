import { View } from 'react-native';

import { Touchable } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

/** A single choice among circles, six to a row. An option is `{value, label, fill, content}`. */
export function SwatchGrid({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.swatches}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          repeatable
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
          style={styles.swatchCell}
        >
          <View
            style={[styles.swatchRing, option.value === value && { borderColor: colors.title }]}
          >
            <View style={[styles.swatch, { backgroundColor: option.fill }]}>{option.content}</View>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
