import { View } from 'react-native';

import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

export function SegmentedControl({ options, value, onChange, disabled }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled || option.disabled}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="meta" weight="bold" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
