import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../../components';
import { useDates } from '../../../../hooks/useDates';
import { CustomerRow } from '../shared/CustomerRow';

export function AbsentCustomerRow({ customer, isMessaged, onMessage, onPress }) {
  const { t } = useTranslation('customers');
  const dates = useDates();
  const { name, lastVisitAt } = customer;
  const subtitle = lastVisitAt
    ? t('lastVisit', { date: dates.formatDate(dates.getBusinessDate(lastVisitAt)) })
    : t('noVisits');

  return (
    <CustomerRow
      customer={customer}
      subtitle={subtitle}
      trailing={null}
      onPress={onPress}
      action={
        <IconButton
          icon={isMessaged ? 'checkmark' : 'logo-whatsapp'}
          tone={isMessaged ? 'neutral' : 'success'}
          accessibilityLabel={t(isMessaged ? 'message.openAgain' : 'message.open', { name })}
          onPress={onMessage}
        />
      }
    />
  );
}
