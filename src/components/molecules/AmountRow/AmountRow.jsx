import { View } from 'react-native';

import { formatRupiah } from '../../../domain/money';
import { useTheme } from '../../../theme';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

function getTextProps({ total, large }) {
  if (large) {
    return { labelProps: { variant: 'label' }, valueProps: { variant: 'amount' } };
  }
  if (total) {
    return { labelProps: { variant: 'label' }, valueProps: { variant: 'heading' } };
  }
  return { labelProps: { color: 'textSecondary' }, valueProps: { weight: 'semiBold' } };
}

/** Shows `amount` in rupiah, or the text `value`, opposite its label. */
export function AmountRow({
  label,
  amount,
  value = formatRupiah(amount),
  total,
  large,
  color,
  dotTone,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  const valueColor = color ?? (amount < 0 ? 'danger' : 'title');
  const { labelProps, valueProps } = getTextProps({ total, large });

  return (
    <Row accessible wrap={total} accessibilityLabel={`${label}: ${value}`}>
      {dotTone && <View style={[styles.dot, { backgroundColor: tones[dotTone].color }]} />}
      <Text {...labelProps} style={total ? styles.totalLabel : styles.label}>
        {label}
      </Text>
      <Text
        {...valueProps}
        color={valueColor}
        style={amount == null ? styles.textValue : styles.amount}
      >
        {value}
      </Text>
    </Row>
  );
}
