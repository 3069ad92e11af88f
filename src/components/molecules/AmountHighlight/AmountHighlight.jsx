import { formatRupiah } from '../../../domain/money';
import { useTheme } from '../../../theme';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

export function AmountHighlight({ label, amount, tone }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const value = formatRupiah(amount);

  return (
    <Row
      accessible
      accessibilityLabel={`${label}: ${value}`}
      aria-live="polite"
      style={[styles.highlight, { backgroundColor: tones[tone].background }]}
    >
      <Text flex variant="label" color={tone}>
        {label}
      </Text>
      <Text variant="heading" weight="extraBold" color={tone}>
        {value}
      </Text>
    </Row>
  );
}
