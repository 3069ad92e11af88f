import { ScrollView, View } from 'react-native';

import { Text, Touchable } from '../../components';
import { StaffAvatar } from '../../containers/pictures/StaffAvatar';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

/** A tablet shows everyone at once. A phone scrolls, so that the keypad stays in view. */
export function OperatorPicker({ operators, selectedId, onSelect }) {
  const { isTablet } = useTheme();
  const styles = useStyles();

  const options = operators.map(({ id, name }) => (
    <Touchable
      key={id}
      role="radio"
      aria-checked={id === selectedId}
      accessibilityLabel={name}
      onPress={() => onSelect(id)}
      style={styles.operator}
    >
      <View style={[styles.ring, id === selectedId && styles.selectedRing]}>
        <StaffAvatar staffId={id} name={name} size={isTablet ? 76 : 56} />
      </View>
      <Text variant="meta" weight="bold" color="onGradient" align="center" numberOfLines={2}>
        {name}
      </Text>
    </Touchable>
  ));

  if (isTablet) return <View style={[styles.operators, styles.wrappedOperators]}>{options}</View>;
  return (
    <ScrollView horizontal style={styles.operatorScroller} contentContainerStyle={styles.operators}>
      {options}
    </ScrollView>
  );
}
