import { View } from 'react-native';

import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** A pill on the gradient. Without `onPress` it shows a status. */
export function HeaderAction({ label, icon, compact, onPress, ...touchableProps }) {
  const styles = useStyles();
  const pillStyle = [styles.pill, compact && styles.compact, !label && styles.iconOnly];
  const content = (
    <>
      {icon && <Icon name={icon} size={label ? 16 : 18} color="onGradient" />}
      {Boolean(label) && (
        <Text
          variant="meta"
          weight="semiBold"
          color="onGradient"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </>
  );

  if (!onPress) {
    return <View style={pillStyle}>{content}</View>;
  }
  return (
    <Touchable
      hitSlop={compact ? 10 : 6}
      onPress={() => onPress()}
      style={pillStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}
