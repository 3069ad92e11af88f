import { Pill } from '../../../../../components';
import { useDates } from '../../../../../hooks/useDates';
import { useTranslation } from '../../../../../i18n/useTranslation';

export function HoursPill({ record }) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useDates();
  const pillsByStatus = {
    open: { tone: 'success', label: t('clockedIn') },
    closed: { tone: 'primary', label: formatDuration(record.workedMinutes) },
    missing_clock_out: { tone: 'warning', label: t('missingClockOut') },
  };

  const pill = pillsByStatus[record.status] ?? { tone: 'neutral', label: t('common:unknownValue') };

  return <Pill {...pill} />;
}
