import { Row, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { describeLines } from '../../../../domain/selling/transactions';
import { LineBarberPicker } from '../Cart/LineBarberPicker';
import { useStyles } from './styles';

export function PaymentLine({ line, index }) {
  const styles = useStyles();

  return (
    <Row>
      <Row wrap style={styles.item}>
        <Text weight="semiBold" color="title" style={styles.shrinkingText}>
          {describeLines([line])}
        </Text>
        <LineBarberPicker line={line} index={index} />
      </Row>
      <Text weight="bold" color="title">
        {formatRupiah(line.unitPrice * line.qty)}
      </Text>
    </Row>
  );
}
