import { useRecordBranch } from '../../../../hooks/branches';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Returns "since 09:00", with the date if the shift was opened before today. */
export function useOpeningLabel({ branchId, businessDate, openedAt }) {
  const { t } = useTranslation('shifts');
  const dates = useDates();
  const time = dates.formatTime(openedAt, useRecordBranch(branchId).timeZone);

  if (businessDate === dates.today) return t('since', { time });
  return t('since', { time: `${dates.formatDate(businessDate, 'short')}, ${time}` });
}
