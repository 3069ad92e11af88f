import { useTheme } from '../../../theme';
import { Card } from '../../atoms/Card/Card';
import { Row } from '../../atoms/Row/Row';
import { FittedText } from '../../atoms/Text/FittedText';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

const LARGE_TEXT_COLUMN_COUNT = 2;

export function StatTiles({ items, columnCount }) {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const tilesPerRow = hasLargeText ? LARGE_TEXT_COLUMN_COUNT : (columnCount ?? items.length);
  // With the gaps, one more tile of this width does not fit, and the row's tiles grow to fill it.
  const flexBasis = `${100 / (tilesPerRow + 1)}%`;
  // A label that grows aligns the values at the bottom, which a detail in only some tiles would break.
  const hasDetails = items.some(({ detail }) => detail);

  return (
    <Row wrap align="stretch">
      {items.map(({ label, value, color, detail }) => (
        <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Text variant="meta" style={!hasDetails && styles.label}>
            {label}
          </Text>
          <FittedText variant="label" color={color}>
            {value}
          </FittedText>
          {detail && <Row>{detail}</Row>}
        </Card>
      ))}
    </Row>
  );
}
