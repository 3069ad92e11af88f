import { useForm } from 'react-hook-form';

import { countDays, getPresetRange } from '../../../domain/dates';
import { LIMITS } from '../../../domain/limits';
import { formatNumber } from '../../../domain/money';
import { useTranslation } from '../../../i18n/useTranslation';
import { Button } from '../../atoms/Button/Button';
import { Chip } from '../../atoms/Chip/Chip';
import { Row } from '../../atoms/Row/Row';
import { DateField } from '../../forms/DateField';
import { Sheet } from '../Sheet/Sheet';

const SHORTCUT_PRESETS = ['yesterday', 'lastMonth', 'thisYear'];

export function CustomRangeSheet({ initialRange, today, onApply, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { from: initialRange.from, to: initialRange.to },
  });

  function validateEnd(to, { from }) {
    if (to < from) {
      return t('dateRange.endsBeforeStart');
    }
    if (countDays(from, to) > LIMITS.maxReportDayCount) {
      return t('dateRange.tooLong', { limit: formatNumber(LIMITS.maxReportDayCount) });
    }
    return true;
  }

  return (
    <Sheet
      title={t('dateRange.title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={handleSubmit(onApply)} />}
    >
      <Row wrap>
        {SHORTCUT_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`dateRange.presets.${preset}`)}
            onPress={() => onApply(getPresetRange(preset, today))}
          />
        ))}
      </Row>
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
