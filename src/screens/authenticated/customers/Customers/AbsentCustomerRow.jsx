import { IconButton, ListRow } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

export function AbsentCustomerRow({ customer, onMessage, ...rowProps }) {
  const { t } = useTranslation('customers');
  const dates = useDates();
  const { name, lastVisitAt, lastMessagedAt, totalSpent } = customer;
  const formatDate = (instant) => dates.formatDate(dates.getBusinessDate(instant));
  // A message from before the last visit has done its job.
  const isMessaged = Date.parse(lastMessagedAt) > Date.parse(lastVisitAt);
  const details = [
    t('lastVisit', { date: formatDate(lastVisitAt) }),
    totalSpent > 0 && t('totalSpent', { amount: formatRupiah(totalSpent) }),
    isMessaged && t('message.sentOn', { date: formatDate(lastMessagedAt) }),
  ];

  return (
    <ListRow
      {...rowProps}
      name={name}
      title={name}
      subtitle={details.filter(Boolean).join('\n')}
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
