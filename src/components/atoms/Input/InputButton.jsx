import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

/** An icon button for the `trailing` slot of an input. */
export function InputButton({ icon, accessibilityLabel, onPress }) {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} hitSlop={14} onPress={onPress}>
      <Icon name={icon} color="textSecondary" />
    </Touchable>
  );
}
