import { RecordSections } from '../../../../containers/lists/RecordSections';
import { translateEnum } from '../../../../domain/enums';
import { filterByStatus, FINISHED_STATUSES } from '../../../../domain/queue/queue';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BookingCard } from './BookingCard';
import { useVisibleStatuses } from './useVisibleStatuses';

const keepOrder = () => 0;
const isFinished = (status) => FINISHED_STATUSES.includes(status);

/** Lists `tickets` in a section per status, with `bookings` after the active ones. */
export function TicketList({ tickets, bookings, renderTicket, ...listProps }) {
  const { t } = useTranslation('queue');
  const { statuses, toggle } = useVisibleStatuses(tickets);
  const buildSection = (status) => ({
    title: translateEnum(t, 'statuses', status),
    records: filterByStatus(tickets, status),
  });

  return (
    <RecordSections
      {...listProps}
      sections={[
        ...statuses.filter((status) => !isFinished(status)).map(buildSection),
        { title: t('bookings:queue.today'), records: bookings },
        ...statuses.filter(isFinished).map(buildSection),
      ]}
      compareRecords={keepOrder}
      renderRecord={(record) =>
        bookings.includes(record) ? <BookingCard booking={record} /> : renderTicket(record)
      }
      footer={toggle}
    />
  );
}
