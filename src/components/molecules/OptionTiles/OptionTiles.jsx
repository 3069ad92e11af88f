import { Icon } from '../../atoms/Icon/Icon';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

export function OptionTiles({ options, value, onChange, disabled }) {
  const styles = useStyles();

  return (
    <Row role="radiogroup" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'title';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon name={option.icon} size={24} color={color} />
            <Text variant="meta" weight="bold" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
