import { useTranslation } from 'react-i18next';

import { RecordSections } from '../../../../containers/lists/RecordSections';
import { translateEnum } from '../../../../domain/enums';
import { compareTickets, filterByStatus } from '../../../../domain/queue/queue';
import { useVisibleStatuses } from './useVisibleStatuses';

/** Lists `tickets` in a section per status. */
export function TicketList({ tickets, renderTicket, ...listProps }) {
  const { t } = useTranslation('queue');
  const { statuses, toggle } = useVisibleStatuses(tickets);

  return (
    <RecordSections
      {...listProps}
      sections={statuses.map((status) => ({
        title: translateEnum(t, 'statuses', status),
        records: filterByStatus(tickets, status),
      }))}
      compareRecords={compareTickets}
      renderRecord={renderTicket}
      footer={toggle}
    />
  );
}
