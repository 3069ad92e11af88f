import { useForm, useFormState, useWatch } from 'react-hook-form';

import { DateField, FormCard, PercentField, QueryState, SwitchField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RULES } from '../../../../domain/limits';
import { useFeeRates, useSetFeeRates } from '../../../../hooks/profit';
import { useChangeTracker } from '../../../../hooks/useChangeTracker';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';

function FeeRatesForm({ rates }) {
  const { t } = useTranslation('profit');
  const { today } = useDates();
  const closeWithToast = useCloseWithToast();
  const setFeeRates = useSetFeeRates();
  const form = useForm({
    defaultValues: {
      salesTaxPct: rates.salesTaxPct || null,
      qrisFeePct: rates.qrisFeePct || null,
      coversAllDates: rates.salesTaxPct === 0 && rates.qrisFeePct === 0,
      effectiveFrom: today,
    },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const trackChanges = useChangeTracker(rates);
  const coversAllDates = useWatch({ control, name: 'coversAllDates' });
  const submit = useSubmit(form, async (values) => {
    const newRates = { salesTaxPct: values.salesTaxPct ?? 0, qrisFeePct: values.qrisFeePct ?? 0 };
    const changes = trackChanges(newRates);
    const changesOnlyDate = isDirty && Object.keys(changes).length === 0;
    await setFeeRates.mutateAsync({
      ...(changesOnlyDate ? newRates : changes),
      effectiveFrom: values.coversAllDates ? null : values.effectiveFrom,
    });
    closeWithToast(t('fees.saved'));
  });

  return (
    <FormScreen businessWide title={t('fees.title')} control={control} onSubmit={submit}>
      <FormCard>
        {['salesTax', 'qrisFee'].map((fee) => (
          <PercentField
            key={fee}
            control={control}
            name={`${fee}Pct`}
            label={t(`fees.${fee}`)}
            hint={t(`fees.${fee}Hint`)}
            placeholder="0"
            rules={RULES.optionalPercent}
          />
        ))}
      </FormCard>
      <FormCard>
        <SwitchField
          control={control}
          name="coversAllDates"
          label={t('fees.allDates')}
          hint={t('fees.allDatesHint')}
        />
        {!coversAllDates && (
          <DateField
            control={control}
            name="effectiveFrom"
            label={t('fees.effectiveFrom')}
            rules={RULES.required}
          />
        )}
      </FormCard>
    </FormScreen>
  );
}

export function FeeRatesScreen() {
  const { t } = useTranslation('profit');
  const query = useFeeRates();

  if (query.data) return <FeeRatesForm rates={query.data} />;
  return (
    <AppScreen businessWide title={t('fees.title')}>
      <QueryState query={query} />
    </AppScreen>
  );
}
