import { StatTiles } from '../../../../components';
import { countDays } from '../../../../domain/dates';
import { formatNumber } from '../../../../domain/money';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

const MAX_DAYS_WITHOUT_YEAR = 365;

export function CustomerStats({ customer: { pointsBalance, visitCount, lastVisitAt } }) {
  const { t } = useTranslation('customers');
  const dates = useDates();

  function formatLastVisit() {
    if (!lastVisitAt) return '–';
    const date = dates.getBusinessDate(lastVisitAt);
    if (date === dates.today) return t('common:today');
    const needsYear = countDays(date, dates.today) > MAX_DAYS_WITHOUT_YEAR;
    return dates.formatDate(date, needsYear ? 'medium' : 'short');
  }

  return (
    <StatTiles
      items={[
        {
          label: t('detail.points'),
          value: formatNumber(pointsBalance),
          color: pointsBalance < 0 ? 'danger' : 'title',
        },
        { label: t('detail.visits'), value: formatNumber(visitCount) },
        { label: t('detail.lastVisit'), value: formatLastVisit() },
      ]}
    />
  );
}
