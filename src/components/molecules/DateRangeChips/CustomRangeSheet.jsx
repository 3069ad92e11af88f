import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countDays } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits';
import { formatNumber } from '../../../domain/money';
import { Button } from '../../atoms/Button/Button';
import { DateField } from '../../forms/DateField';
import { Sheet } from '../Sheet/Sheet';

export function CustomRangeSheet({ initialRange, today, onApply, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { from: initialRange.from, to: initialRange.to },
  });

  function validateEnd(to, { from }) {
    if (to < from) {
      return t('dateRange.endsBeforeStart');
    }
    if (countDays(from, to) > LIMITS.maxReportDays) {
      return t('dateRange.tooLong', { limit: formatNumber(LIMITS.maxReportDays) });
    }
    return true;
  }

  return (
    <Sheet
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={handleSubmit(onApply)} />}
    >
      <DateField
        control={control}
        name="from"
        label={t('dateRange.from')}
        maximumDate={today}
        rules={{ deps: 'to' }}
      />
      <DateField
        control={control}
        name="to"
        label={t('dateRange.to')}
        maximumDate={today}
        rules={{ validate: validateEnd }}
      />
    </Sheet>
  );
}
