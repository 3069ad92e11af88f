import { View } from 'react-native';

import { formatRupiah } from '../../../domain/money';
import { Column } from '../../atoms/Column/Column';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { getBarLength } from '../getBarLength';
import { useStyles } from './styles';

export function RankedBars({ items, formatValue = formatRupiah }) {
  const styles = useStyles();
  const maxValue = Math.max(...items.map((item) => item.value));

  return (
    <Column>
      {items.map(({ key, label, value, detail }) => (
        <Column key={key} accessible gap="xs">
          <Row>
            <Text flex>{label}</Text>
            <Text variant="label">{formatValue(value)}</Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, { width: getBarLength(value, maxValue) }]} />
          </View>
          {Boolean(detail) && <Text variant="meta">{detail}</Text>}
        </Column>
      ))}
    </Column>
  );
}
