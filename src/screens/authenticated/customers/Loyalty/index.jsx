import { useForm, useFormState } from 'react-hook-form';

import { FormCard, MoneyField, Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { RULES } from '../../../../domain/limits';
import { useBusiness, useUpdateBusiness } from '../../../../hooks/business';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { WorkedExample } from './WorkedExample';

export function LoyaltyScreen() {
  const { t } = useTranslation('vouchers');
  const closeWithToast = useCloseWithToast();
  const { pointsPerAmount, pointValue } = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({ defaultValues: { pointsPerAmount, pointValue } });
  const { defaultValues } = useFormState({ control: form.control });
  const trackChanges = useChangeTracker(defaultValues);

  const submit = useSubmit(form, async (rules) => {
    await updateBusiness.mutateAsync(trackChanges(rules));
    closeWithToast(t('loyalty.saved'));
  });

  return (
    <FormScreen businessWide title={t('loyalty.title')} control={form.control} onSubmit={submit}>
      <FormCard>
        <MoneyField
          control={form.control}
          name="pointsPerAmount"
          label={t('loyalty.pointsPerAmount')}
          hint={t('loyalty.pointsPerAmountHint')}
          rules={RULES.amount}
        />
        <MoneyField
          control={form.control}
          name="pointValue"
          label={t('loyalty.pointValue')}
          hint={t('loyalty.pointValueHint')}
          rules={RULES.amount}
          onSubmit={submit}
        />
      </FormCard>
      <WorkedExample control={form.control} />
      <Notice message={t('loyalty.scopeNotice')} />
    </FormScreen>
  );
}
