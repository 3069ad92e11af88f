import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Row, SwitchRow, Text } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';

function describeWage(wage, t) {
  const hasTopUp = wage.includedTopUp > 0 || (wage.addsTopUp && wage.optionalTopUp > 0);
  const isPartial = wage.payoutAmount > 0 && wage.payoutAmount < wage.dueAmount;
  return joinDetails([
    t('wages.serviceCount', { count: wage.serviceCount }),
    wage.tips > 0 && t('wages.tips', { amount: formatRupiah(wage.tips) }),
    hasTopUp && t('wages.includesTopUp'),
    isPartial && t('wages.remainder', { amount: formatRupiah(wage.dueAmount - wage.payoutAmount) }),
    wage.dueAmount === 0 && t('wages.nothingUnpaid'),
  ]);
}

export function WageCard({ wage, onChange }) {
  const { t } = useTranslation('payroll');
  const { name, dueAmount, payoutAmount, optionalTopUp } = wage;
  const isSelected = payoutAmount > 0;
  const checkboxProps = dueAmount > 0 && {
    role: 'checkbox',
    'aria-checked': isSelected,
    onPress: () => onChange({ isSkipped: isSelected, maxAmount: null }),
    trailing: (
      <Row>
        <Text variant="label" color={isSelected ? 'title' : 'textSecondary'}>
          {formatRupiah(isSelected ? payoutAmount : dueAmount)}
        </Text>
        <Icon
          size={24}
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      </Row>
    ),
  };

  return (
    <Card rows selected={isSelected}>
      <ListRow name={name} title={name} subtitle={describeWage(wage, t)} {...checkboxProps} />
      {optionalTopUp > 0 && (
        <SwitchRow
          title={t('wages.endsDay', { name })}
          subtitle={t('wages.endsDayHint', { amount: formatRupiah(optionalTopUp) })}
          value={wage.addsTopUp}
          onChange={(addsTopUp) => onChange({ addsTopUp, isSkipped: false, maxAmount: null })}
        />
      )}
    </Card>
  );
}
