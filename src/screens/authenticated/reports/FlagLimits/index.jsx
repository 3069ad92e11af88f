import { useForm, useFormState } from 'react-hook-form';

import { FormCard, MoneyField, Notice, PercentField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { RULES } from '../../../../domain/limits';
import { useFlagLimits, useUpdateBusiness } from '../../../../hooks/business';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

export function FlagLimitsScreen() {
  const { t } = useTranslation('activity');
  const closeWithToast = useCloseWithToast();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({ defaultValues: useFlagLimits() });
  const { defaultValues } = useFormState({ control: form.control });
  const trackChanges = useChangeTracker(defaultValues);

  const submit = useSubmit(form, async (limits) => {
    await updateBusiness.mutateAsync(trackChanges(limits));
    closeWithToast(t('limits.saved'));
  });

  return (
    <FormScreen businessWide title={t('limits.title')} control={form.control} onSubmit={submit}>
      <FormCard>
        <PercentField
          control={form.control}
          name="discountLimitPct"
          label={t('fields.discountLimitPct')}
          hint={t('limits.discountHint')}
          rules={RULES.percent}
        />
        <MoneyField
          control={form.control}
          name="cashOutLimit"
          label={t('fields.cashOutLimit')}
          hint={t('limits.cashOutHint')}
          rules={RULES.amount}
          onSubmit={submit}
        />
      </FormCard>
      <Notice message={t('limits.notice')} />
    </FormScreen>
  );
}
