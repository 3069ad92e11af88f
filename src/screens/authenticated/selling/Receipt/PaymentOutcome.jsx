import { View } from 'react-native';

import { Icon, Row, Text } from '../../../../components';
import { getEnumStyle, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { useStyles } from './styles';

const APPEARANCES_BY_STATUS = {
  paid: { tone: 'success', icon: 'checkmark-circle' },
  void: { tone: 'danger', icon: 'close-circle' },
};

function getOutcome({ status, method, change, amountPaid, splitCashAmount, total }) {
  if (status === 'void') return { labelKey: 'void', amount: total };
  if (change > 0) return { labelKey: 'change', amount: change };
  return { labelKey: splitCashAmount > 0 ? `split.${method}` : method, amount: amountPaid };
}

/** The amount that the cashier needs next: the change if there is any, else what was paid. */
export function PaymentOutcome({ sale }) {
  const { t } = useTranslation('receipt');
  const { tones } = useTheme();
  const styles = useStyles();
  const { tone, icon } = getEnumStyle(APPEARANCES_BY_STATUS, sale.status);
  const { labelKey, amount } = getOutcome(sale);

  return (
    <Row accessible gap="md" style={[styles.outcome, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={40} color={tone} />
      <View style={styles.outcomeTexts}>
        <Text variant="meta" weight="bold" color={tone}>
          {translateEnum(t, 'outcome', labelKey)}
        </Text>
        <Text variant="amount" color={tone}>
          {formatRupiah(amount)}
        </Text>
      </View>
    </Row>
  );
}
