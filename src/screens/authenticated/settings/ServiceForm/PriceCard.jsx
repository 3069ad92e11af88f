import { useWatch } from 'react-hook-form';

import {
  ChoiceField,
  FormCard,
  IntegerField,
  MoneyField,
  Notice,
  PercentField,
  Row,
} from '../../../../components';
import { LIMITS, RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { calculateCommission, selectItemRate } from '../../../../domain/selling/commission';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getCommissionFields } from './formValues';

const DURATION_RULES = { required: true, max: LIMITS.maxDurationMin };
const COMMISSION_KINDS = {
  percent: { Field: PercentField, name: 'commissionPct', rules: RULES.optionalPercent },
  amount: { Field: MoneyField, name: 'commissionAmount', rules: RULES.optionalAmount },
};

function CommissionFields({ control, onSubmit }) {
  const { t } = useTranslation('services');
  const values = useWatch({ control });
  const { Field, name, rules } = COMMISSION_KINDS[values.commissionKind];
  const hasExample = values.price > 0 && values[name] > 0 && values[name] <= rules.max;
  const rate = selectItemRate(getCommissionFields(values));

  return (
    <>
      <ChoiceField
        control={control}
        name="commissionKind"
        variant="segments"
        label={t('form.commissionKind')}
        options={Object.keys(COMMISSION_KINDS).map((value) => ({
          value,
          label: t(`form.commissionKinds.${value}`),
        }))}
      />
      <Field
        key={name}
        control={control}
        name={name}
        label={t('form.commission')}
        placeholder="0"
        rules={rules}
        onSubmit={onSubmit}
      />
      {hasExample && (
        <Notice
          tone="success"
          icon="wallet-outline"
          message={t(`form.commissionExamples.${values.commissionKind}`, {
            amount: formatRupiah(calculateCommission(rate, { netAmount: values.price })),
          })}
        />
      )}
    </>
  );
}

export function PriceCard({ control, type, onSubmit }) {
  const { t } = useTranslation('services');

  return (
    <FormCard icon="cash-outline" title={t('form.priceTitle')}>
      <Row gap="md" align="flex-start">
        <MoneyField
          flex
          control={control}
          name="price"
          label={t('form.price')}
          rules={RULES.amount}
        />
        {type === 'service' ? (
          <IntegerField
            flex
            control={control}
            name="durationMin"
            label={t('form.duration')}
            suffix={t('form.minutes')}
            rules={DURATION_RULES}
          />
        ) : (
          <MoneyField
            flex
            control={control}
            name="cost"
            label={t('form.cost')}
            placeholder={t('common:optional')}
            hint={t('form.costHint')}
            rules={RULES.optionalAmount}
          />
        )}
      </Row>
      <CommissionFields control={control} onSubmit={onSubmit} />
    </FormCard>
  );
}
