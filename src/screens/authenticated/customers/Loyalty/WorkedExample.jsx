import { useWatch } from 'react-hook-form';

import { ListRow, Notice, SectionCard, Text } from '../../../../components';
import { calculateLoyaltyExample, findLoyaltyWarning } from '../../../../domain/customers/loyalty';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

const MIN_EXAMPLE_TOTAL = 100_000;

export function WorkedExample({ control }) {
  const { t, i18n } = useTranslation('vouchers');
  const rules = useWatch({ control });
  const cardProps = { title: t('loyalty.example.title'), icon: 'calculator-outline' };

  if (!Number.isFinite(rules.pointsPerAmount) || !Number.isFinite(rules.pointValue)) {
    return (
      <SectionCard {...cardProps}>
        <Text color="textSecondary">{t('loyalty.example.incomplete')}</Text>
      </SectionCard>
    );
  }

  const total = Math.max(MIN_EXAMPLE_TOTAL, rules.pointsPerAmount);
  const { pointCount, discount, returnPercent } = calculateLoyaltyExample(total, rules);
  const warning = findLoyaltyWarning(rules);

  return (
    <>
      {warning && <Notice tone="warning" message={t(`loyalty.warnings.${warning}`)} />}
      <SectionCard rows {...cardProps}>
        <ListRow
          icon="cash-outline"
          title={t('loyalty.example.pays')}
          value={formatRupiah(total)}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title={t('loyalty.example.earns')}
          value={t('loyalty.example.pointCount', {
            count: pointCount,
            formattedCount: formatNumber(pointCount),
          })}
        />
        <ListRow
          icon="gift-outline"
          tone="success"
          title={t('loyalty.example.saves')}
          subtitle={t('loyalty.example.returnPercent', {
            percent: formatPercent(returnPercent, i18n.language),
          })}
          value={formatRupiah(discount)}
          valueColor="success"
        />
      </SectionCard>
    </>
  );
}
