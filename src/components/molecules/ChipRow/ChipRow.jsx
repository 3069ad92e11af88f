import { useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Chip } from '../../atoms/Chip/Chip';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** With `multiple`, `value` is the array of selected option values. */
export function ChipRow({ options, value, onChange, label, wrap, multiple, disabled }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollIntoView({ nativeEvent: { layout } }) {
    if (layout.x + layout.width > windowWidth) {
      scrollViewRef.current?.scrollTo({ x: layout.x - windowWidth / 3, animated: false });
    }
  }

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
            onLayout={isSelected ? scrollIntoView : undefined}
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
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {content}
    </ScrollView>
  );
}
