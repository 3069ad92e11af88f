import { Card } from '../../atoms/Card/Card';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

export function StatTiles({ items, columnCount = items.length }) {
  const styles = useStyles();
  // With the gaps, one more tile of this width does not fit, and the row's tiles grow to fill it.
  const flexBasis = `${100 / (columnCount + 1)}%`;

  return (
    <Row wrap align="stretch">
      {items.map(({ label, value, color, detail }) => (
        <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Text variant="meta" style={styles.label}>
            {label}
          </Text>
          <Text
            variant="label"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.value}
          >
            {value}
          </Text>
          {detail && <Row>{detail}</Row>}
        </Card>
      ))}
    </Row>
  );
}
