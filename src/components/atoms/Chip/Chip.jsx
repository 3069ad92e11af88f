import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

export const CHIP_HIT_SLOP = { top: 6, bottom: 6, left: 4, right: 4 };

export function Chip({ label, icon, selected = false, fill, role = 'button', ...touchableProps }) {
  const styles = useStyles();
  const color = selected ? 'surface' : 'text';
  const selectionState =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Touchable
      role={role}
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, fill && styles.fill, selected && styles.selected]}
      {...selectionState}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="meta" weight="semiBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
