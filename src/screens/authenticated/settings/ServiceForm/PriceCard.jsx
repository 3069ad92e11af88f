import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormCard,
  IntegerField,
  MoneyField,
  Notice,
  PercentField,
  Row,
} from '../../../../components';
import { LIMITS, RULES } from '../../../../domain/limits';
import { calculatePercentage, formatRupiah } from '../../../../domain/money';

const DURATION_RULES = { required: true, max: LIMITS.maxDurationMin };

export function PriceCard({ control, type, onSubmit }) {
  const { t } = useTranslation('services');
  const [price, commissionPct] = useWatch({ control, name: ['price', 'commissionPct'] });
  const hasCommission = price > 0 && commissionPct > 0 && commissionPct <= 100;

  return (
    <FormCard icon="cash-outline" title={t('form.priceTitle')}>
      <MoneyField control={control} name="price" label={t('form.price')} rules={RULES.amount} />
      <Row gap="md" align="flex-start">
        {type === 'service' && (
          <IntegerField
            flex
            control={control}
            name="durationMin"
            label={t('form.duration')}
            suffix={t('form.minutes')}
            rules={DURATION_RULES}
          />
        )}
        <PercentField
          flex
          control={control}
          name="commissionPct"
          label={t('form.commission')}
          placeholder="0"
          rules={RULES.optionalPercent}
          onSubmit={onSubmit}
        />
      </Row>
      {hasCommission && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t('form.commissionExample', {
            amount: formatRupiah(calculatePercentage(price, commissionPct)),
          })}
        />
      )}
    </FormCard>
  );
}
