import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, List, SectionLabel } from '../../../components';
import { ACTIVE_STATUSES, filterByStatus, FINISHED_STATUSES } from '../../../domain/queue';
import { joinDetails } from '../../../domain/text';
import { usePullToRefresh } from '../../../sync/syncHooks';

const isSectionLabel = (item) => 'ticketCount' in item;

function buildSections(tickets, statuses) {
  return statuses.flatMap((status) => {
    const sectionTickets = filterByStatus(tickets, status);
    const ticketCount = sectionTickets.length;
    return ticketCount === 0 ? [] : [{ id: status, ticketCount }, ...sectionTickets];
  });
}

/** Lists `tickets` in a section per status. Finished ones stay hidden until the user asks. */
export function TicketList({ tickets, renderTicket, ...listProps }) {
  const { t } = useTranslation('queue');
  const refresh = usePullToRefresh();
  const [showsFinished, setShowsFinished] = useState(false);
  const statuses = showsFinished ? [...ACTIVE_STATUSES, ...FINISHED_STATUSES] : ACTIVE_STATUSES;
  const finishedCount = tickets.filter(({ status }) => FINISHED_STATUSES.includes(status)).length;

  function renderItem({ item }) {
    if (!isSectionLabel(item)) return renderTicket(item);
    return <SectionLabel>{joinDetails([t(`statuses.${item.id}`), item.ticketCount])}</SectionLabel>;
  }

  return (
    <List
      {...listProps}
      data={buildSections(tickets, statuses)}
      isSectionLabel={isSectionLabel}
      renderItem={renderItem}
      refresh={refresh}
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
