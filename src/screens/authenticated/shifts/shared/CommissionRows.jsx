import { AmountRow, Divider, RankedBars } from '../../../../components';
import { sumAmounts } from '../../../../domain/shifts/shiftSummary';
import { useTranslation } from '../../../../i18n/useTranslation';

export function CommissionRows({ commissions }) {
  const { t } = useTranslation();
  const items = commissions.map(({ barberId, name, amount }) => ({
    key: barberId,
    label: name,
    value: amount,
  }));

  return (
    <>
      <RankedBars items={items} />
      <Divider />
      <AmountRow total label={t('total')} amount={sumAmounts(commissions)} />
    </>
  );
}
