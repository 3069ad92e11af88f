import { useWatch } from 'react-hook-form';

import { ChipRow, DateField, FormCard } from '../../../../components';
import { getPresetRange } from '../../../../domain/dates';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FuturePeriodNotice } from './FuturePeriodNotice';

const PRESETS = ['last7Days', 'thisMonth', 'lastMonth'];

export function PeriodFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const { today } = useDates();
  const { periodFrom, periodTo } = useWatch({ control });
  const selectedPreset = PRESETS.find((preset) => {
    const { from, to } = getPresetRange(preset, today);
    return from === periodFrom && to === periodTo;
  });

  function applyPreset(preset) {
    const { from, to } = getPresetRange(preset, today);
    setValue('periodFrom', from);
    setValue('periodTo', to, { shouldValidate: true });
  }

  return (
    <FormCard title={t('payroll:payslip.period')} icon="calendar-outline">
      <ChipRow
        wrap
        fill
        options={PRESETS.map((value) => ({ value, label: t(`dateRange.presets.${value}`) }))}
        value={selectedPreset}
        onChange={applyPreset}
      />
      <DateField
        control={control}
        name="periodFrom"
        label={t('dateRange.from')}
        rules={{ deps: 'periodTo' }}
      />
      <DateField
        control={control}
        name="periodTo"
        label={t('dateRange.to')}
        rules={{
          validate: (date, values) => date >= values.periodFrom || t('dateRange.endsBeforeStart'),
        }}
      />
      <FuturePeriodNotice period={{ periodFrom, periodTo }} />
    </FormCard>
  );
}
