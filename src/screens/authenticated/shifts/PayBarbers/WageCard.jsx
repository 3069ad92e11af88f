import {
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  SwitchRow,
  Text,
  Touchable,
} from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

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

function WageCheckbox({ wage, isSelected, onPress }) {
  const { t } = useTranslation('payroll');
  const styles = useStyles();

  return (
    <Touchable role="checkbox" aria-checked={isSelected} style={styles.checkbox} onPress={onPress}>
      <Row gap="md">
        <StaffAvatar staffId={wage.staffId} name={wage.name} size={40} />
        <Column flex gap="none">
          <Row wrap style={styles.heading}>
            <Text variant="label" style={styles.name}>
              {wage.name}
            </Text>
            <Text variant="label" color={isSelected ? 'title' : 'textSecondary'}>
              {formatRupiah(isSelected ? wage.payoutAmount : wage.dueAmount)}
            </Text>
          </Row>
          <Text variant="meta">{describeWage(wage, t)}</Text>
        </Column>
        <Icon
          size={24}
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      </Row>
    </Touchable>
  );
}

export function WageCard({ wage, onChange }) {
  const { t } = useTranslation('payroll');
  const { name, optionalTopUp } = wage;
  const isSelected = wage.payoutAmount > 0;

  return (
    <Card rows selected={isSelected}>
      {wage.dueAmount > 0 ? (
        <WageCheckbox
          wage={wage}
          isSelected={isSelected}
          onPress={() => onChange({ isSkipped: isSelected, maxAmount: null })}
        />
      ) : (
        <ListRow
          leading={<StaffAvatar staffId={wage.staffId} name={name} />}
          title={name}
          subtitle={describeWage(wage, t)}
        />
      )}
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
