import { ScrollView } from 'react-native';

import { Chip } from '../../atoms/Chip/Chip';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';
import { useScrollToSelection } from './useScrollToSelection';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/**
 * Scrolls sideways, unless `wrap` is set; `fill` then stretches the chips across the row. With
 * `multiple`, `value` is the array of selected option values.
 */
export function ChipRow({ options, value, onChange, label, wrap, fill, multiple, disabled }) {
  const styles = useStyles();
  const { scrollViewRef, measureViewport, measureChip } = useScrollToSelection(value);

  const content = (
    <>
      {label && (
        <Text variant="meta" weight="medium">
          {label}
        </Text>
      )}
      {options.map((option) => {
        const isSelected = multiple ? value.includes(option.value) : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={isSelected}
            disabled={disabled || option.disabled}
            fill={fill}
            onLayout={(event) => measureChip(option.value, event)}
            onPress={() => onChange(multiple ? toggleValue(value, option.value) : option.value)}
          />
        );
      })}
    </>
  );

  if (wrap) {
    return <Row wrap>{content}</Row>;
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      onLayout={measureViewport}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {content}
    </ScrollView>
  );
}
