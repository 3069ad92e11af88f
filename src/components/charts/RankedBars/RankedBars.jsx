import { formatRupiah } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import { Column } from '../../atoms/Column/Column';
import { ProgressBar } from '../../atoms/ProgressBar/ProgressBar';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { getBarFraction } from '../getBarFraction';

export function RankedBars({ items, formatValue = formatRupiah }) {
  const maxValue = Math.max(...items.map((item) => item.value));

  return (
    <Column>
      {items.map(({ key, label, value, detail }) => (
        <Column
          key={key}
          accessible
          accessibilityLabel={joinDetails([`${label}: ${formatValue(value)}`, detail])}
          gap="xs"
        >
          <Column gap="none">
            <Row>
              <Text flex>{label}</Text>
              <Text variant="label">{formatValue(value)}</Text>
            </Row>
            {Boolean(detail) && <Text variant="meta">{detail}</Text>}
          </Column>
          <ProgressBar fraction={getBarFraction(value, maxValue)} />
        </Column>
      ))}
    </Column>
  );
}
