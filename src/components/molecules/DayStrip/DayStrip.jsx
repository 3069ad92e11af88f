import { ScrollView } from 'react-native';

import { formatDate, getMonthStart } from '../../../domain/dates';
import { useTranslation } from '../../../i18n/useTranslation';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles as useChipRowStyles } from '../ChipRow/styles';
import { useScrollToSelection } from '../ChipRow/useScrollToSelection';
import { useStyles } from './styles';

/** Chooses one of the ISO `dates`. Those after the first date's month also name their month. */
export function DayStrip({ dates, value, onChange }) {
  const { language } = useTranslation().i18n;
  const styles = useStyles();
  const rowStyles = useChipRowStyles();
  const { scrollViewRef, measureViewport, measureChip } = useScrollToSelection(value);

  function renderDay(isoDate) {
    const isSelected = isoDate === value;
    const color = isSelected ? 'surface' : 'title';
    const isFirstMonth = getMonthStart(isoDate) === getMonthStart(dates[0]);
    return (
      <Touchable
        key={isoDate}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatDate(isoDate, language, 'long')}
        style={[styles.day, isSelected && styles.selected]}
        onLayout={(event) => measureChip(isoDate, event)}
        onPress={() => onChange(isoDate)}
      >
        <Text variant="caption" color={color}>
          {formatDate(isoDate, language, 'weekdayOnly')}
        </Text>
        <Text variant="title" weight="extraBold" color={color}>
          {formatDate(isoDate, language, isFirstMonth ? 'dayOnly' : 'short')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={rowStyles.scrollView}
      contentContainerStyle={rowStyles.content}
      onLayout={measureViewport}
    >
      {dates.map(renderDay)}
    </ScrollView>
  );
}
