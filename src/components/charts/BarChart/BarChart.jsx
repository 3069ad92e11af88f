import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { formatRupiah } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import { Column } from '../../atoms/Column/Column';
import { Text } from '../../atoms/Text/Text';
import { getBarFraction } from '../getBarFraction';
import { useStyles } from './styles';

const MAX_LABEL_COUNT = 7;
const MAX_WIDE_BAR_COUNT = 12;

/** Shows the value of the selected bar, which is the highest one until the user taps another. */
export function BarChart({ bars, formatValue = formatRupiah }) {
  const styles = useStyles();
  const [selectedKey, setSelectedKey] = useState(null);
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const selectedBar =
    bars.find((bar) => bar.key === selectedKey) ?? bars.find((bar) => bar.value === maxValue);
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);
  const describeBar = (bar) =>
    joinDetails([bar.title ?? bar.label, String(formatValue(bar.value))]);

  return (
    <Column gap="xs">
      {selectedBar && (
        <Text variant="meta" weight="bold" color="primary">
          {describeBar(selectedBar)}
        </Text>
      )}
      <View style={styles.plot}>
        {bars.map((bar) => (
          <Pressable
            key={bar.key}
            role="button"
            accessibilityLabel={describeBar(bar)}
            aria-selected={bar === selectedBar}
            onPress={() => setSelectedKey(bar.key)}
            style={styles.slot}
          >
            <View
              style={[
                styles.bar,
                bars.length > MAX_WIDE_BAR_COUNT && styles.narrowBar,
                bar === selectedBar && styles.selectedBar,
                { height: `${getBarFraction(bar.value, maxValue) * 100}%` },
              ]}
            />
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {bars.map(
          (bar, index) =>
            index % labelInterval === Math.floor(labelInterval / 2) && (
              <Text
                key={bar.key}
                variant="caption"
                weight="medium"
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
              >
                {bar.label}
              </Text>
            ),
        )}
      </View>
    </Column>
  );
}
