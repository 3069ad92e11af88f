import { useWatch } from 'react-hook-form';

import {
  ChoiceField,
  DateField,
  FormCard,
  IntegerField,
  MoneyField,
  PercentField,
  SwitchField,
  TextField,
} from '../../../../components';
import { LIMITS, RULES } from '../../../../domain/limits';
import { formatNumber } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

const KINDS = ['percent', 'amount'];

export function DiscountFields({ control }) {
  const { t } = useTranslation('vouchers');
  const kind = useWatch({ control, name: 'kind' });
  const percentRules = {
    ...RULES.percent,
    validate: (percent) => percent > 0 || t('form.zeroPercent'),
  };

  return (
    <FormCard title={t('form.discountSection')} icon="ticket-outline">
      <TextField
        control={control}
        name="code"
        label={t('form.code')}
        hint={t('form.codeHint')}
        icon="pricetag-outline"
        rules={RULES.name}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('form.kind')}
        variant="segments"
        options={KINDS.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
      />
      {kind === 'percent' ? (
        <PercentField
          control={control}
          name="percent"
          label={t('form.value')}
          rules={percentRules}
        />
      ) : (
        <MoneyField
          control={control}
          name="amount"
          label={t('form.value')}
          rules={RULES.positiveAmount}
        />
      )}
      <MoneyField
        control={control}
        name="minSpend"
        label={t('form.minSpend')}
        placeholder={t('form.noMinSpend')}
        rules={RULES.optionalAmount}
      />
    </FormCard>
  );
}

export function ValidityFields({ control, usedCount, onSubmit }) {
  const { t } = useTranslation('vouchers');

  function validateEndDate(validTo, { validFrom }) {
    return validTo >= validFrom || t('common:dateRange.endsBeforeStart');
  }

  return (
    <FormCard title={t('form.validitySection')} icon="calendar-outline">
      <DateField
        control={control}
        name="validFrom"
        label={t('form.validFrom')}
        rules={{ deps: ['validTo'] }}
      />
      <DateField
        control={control}
        name="validTo"
        label={t('form.validTo')}
        rules={{ validate: validateEndDate }}
      />
      <IntegerField
        control={control}
        name="maxUses"
        label={t('form.maxUses')}
        placeholder={t('form.noMaxUses')}
        hint={
          usedCount > 0
            ? t('form.usedHint', { usedCount: formatNumber(usedCount) })
            : t('form.maxUsesHint')
        }
        icon="repeat-outline"
        rules={{ min: 1, max: LIMITS.maxAmount }}
        onSubmit={onSubmit}
      />
      <SwitchField
        control={control}
        name="oncePerCustomer"
        label={t('oncePerCustomer')}
        hint={t('form.oncePerCustomerHint')}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('common:active')}
        hint={t('form.activeHint')}
      />
    </FormCard>
  );
}
