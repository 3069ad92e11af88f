import { AmountRow, SectionCard } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { formatNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';

export function CashMovementTotalsCard({ totals }) {
  const { t } = useTranslation('reports');

  return (
    <SectionCard title={t('cashMovements')} icon="wallet-outline">
      {totals.map(({ category, direction, movementCount, amount }) => (
        <AmountRow
          key={`${category}:${direction}`}
          label={joinDetails([
            translateEnum(t, 'shifts:categories', category),
            formatNumber(movementCount),
          ])}
          amount={direction === 'in' ? amount : -amount}
        />
      ))}
    </SectionCard>
  );
}
