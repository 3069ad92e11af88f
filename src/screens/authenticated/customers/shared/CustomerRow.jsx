import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '../../../../components';
import { formatPhone } from '../../../../domain/phone';
import { joinDetails } from '../../../../domain/text';
import { PointsPill } from './PointsPill';

export function CustomerRow({ customer, ...rowProps }) {
  const { t } = useTranslation('customers');
  const { name, phone, pointsBalance, visitCount, archived } = customer;
  const pointsPill = pointsBalance !== 0 && <PointsPill pointCount={pointsBalance} />;

  return (
    <ListRow
      name={name}
      title={name}
      subtitle={joinDetails([
        phone ? formatPhone(phone) : t('noPhone'),
        visitCount > 0 && t('visitCount', { count: visitCount }),
      ])}
      trailing={archived ? <Pill tone="neutral" label={t('common:archived')} /> : pointsPill}
      {...rowProps}
    />
  );
}
