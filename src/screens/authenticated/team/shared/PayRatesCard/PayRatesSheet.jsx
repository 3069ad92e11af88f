import { useForm } from 'react-hook-form';

import { DateField, MoneyField, Notice, useToast } from '../../../../../components';
import { SaveSheet } from '../../../../../containers/forms/SaveSheet';
import { RULES } from '../../../../../domain/limits';
import { RATE_NAMES } from '../../../../../domain/team/payRates';
import { useUpdatePayRates } from '../../../../../hooks/payroll';
import { useChangeTracker } from '../../../../../hooks/useChangeTracker';
import { useSubmit } from '../../../../../hooks/useSubmit';
import { useTranslation } from '../../../../../i18n/useTranslation';
import { OptionalDateField } from './OptionalDateField';

const mapRates = (getValue) => Object.fromEntries(RATE_NAMES.map((name) => [name, getValue(name)]));

/**
 * Sets rates from `effectiveFrom`, which is null for a person's first rates. With `isDateFixed`,
 * it corrects the rates that already start on that date.
 */
export function PayRatesSheet({ staffId, subtitle, rates, effectiveFrom, isDateFixed, onClose }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const updatePayRates = useUpdatePayRates(staffId);
  const trackChanges = useChangeTracker(rates);
  const form = useForm({
    defaultValues: { ...mapRates((name) => rates[name] || null), effectiveFrom },
  });
  const EffectiveDateField = effectiveFrom === null ? OptionalDateField : DateField;

  const submit = useSubmit(form, async (values) => {
    const newRates = mapRates((name) => values[name] ?? 0);
    const changes = trackChanges(newRates);
    const movesRates = Object.keys(changes).length === 0 && values.effectiveFrom !== effectiveFrom;
    await updatePayRates.mutateAsync({
      ...(movesRates ? newRates : changes),
      effectiveFrom: values.effectiveFrom ?? undefined,
    });
    toast.showSuccess(t('rates.saved'));
    onClose();
  });

  return (
    <SaveSheet
      title={t('rates.title')}
      subtitle={subtitle}
      control={form.control}
      onSubmit={submit}
      onClose={onClose}
    >
      {RATE_NAMES.map((name) => (
        <MoneyField
          key={name}
          control={form.control}
          name={name}
          label={t(`rates.${name}`)}
          hint={t(`rates.${name}Hint`)}
          placeholder="0"
          rules={RULES.optionalAmount}
        />
      ))}
      {isDateFixed ? (
        <Notice message={t('rates.correctionHint')} />
      ) : (
        <EffectiveDateField
          control={form.control}
          name="effectiveFrom"
          label={t('rates.effectiveFrom')}
          hint={t(effectiveFrom === null ? 'rates.firstRatesHint' : 'rates.effectiveFromHint')}
        />
      )}
    </SaveSheet>
  );
}
