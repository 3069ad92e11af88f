import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { Column } from '../../atoms/Column/Column';
import { AmountRow } from '../../molecules/AmountRow/AmountRow';
import { useStyles } from './styles';

/** `children` replace the legend. */
export function ShareBar({ items, formatValue, children }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const segments = items.filter((item) => item.value > 0);

  return (
    <Column gap="sm">
      <View style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
        {segments.map(({ key, value, tone }) => (
          <View
            key={key}
            style={[styles.segment, { flexGrow: value, backgroundColor: tones[tone].color }]}
          />
        ))}
      </View>
      {children ??
        items.map(({ key, label, value, tone }) => (
          <AmountRow
            key={key}
            label={label}
            amount={value}
            value={formatValue?.(value)}
            dotTone={tone}
          />
        ))}
    </Column>
  );
}
