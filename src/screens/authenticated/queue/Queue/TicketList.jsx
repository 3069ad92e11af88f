import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { translateEnum } from '../../../../domain/enums';
import {
  compareTickets,
  filterByStatus,
  FINISHED_STATUSES,
  isTicketFinished,
} from '../../../../domain/queue/queue';

const ACTIVE_STATUSES = ['in_service', 'called', 'waiting', 'unknown'];

/** Lists `tickets` in a section per status. Finished ones stay hidden until the user asks. */
export function TicketList({ tickets, renderTicket, ...listProps }) {
  const { t } = useTranslation('queue');
  const [showsFinished, setShowsFinished] = useState(false);
  const statuses = showsFinished ? [...ACTIVE_STATUSES, ...FINISHED_STATUSES] : ACTIVE_STATUSES;
  const finishedCount = tickets.filter(isTicketFinished).length;

  return (
    <RecordSections
      {...listProps}
      sections={statuses.map((status) => ({
        title: translateEnum(t, 'statuses', status),
        records: filterByStatus(tickets, status),
      }))}
      compareRecords={compareTickets}
      renderRecord={renderTicket}
      footer={
        finishedCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={showsFinished ? t('hideFinished') : t('showFinished', { finishedCount })}
            trailingIcon={showsFinished ? 'chevron-up' : 'chevron-down'}
            onPress={() => setShowsFinished(!showsFinished)}
          />
        )
      }
    />
  );
}
