import { Notice, StatTiles } from '../../../../components';
import { filterByStatus, findNextTicket } from '../../../../domain/queue/queue';
import { joinDetails } from '../../../../domain/text';
import { useCurrentStaff } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';

export function CashierSummary({ tickets, bookings, estimates }) {
  const { t } = useTranslation('queue');
  const hasBookingsTile = useTheme().isTablet && bookings.length > 0;
  const bookingsTile = {
    label: t('bookings:queue.today'),
    value: t('bookings:queue.toCome', { bookingCount: bookings.length }),
  };

  return (
    <StatTiles
      items={[
        { label: t('statuses.waiting'), value: filterByStatus(tickets, 'waiting').length },
        { label: t('stats.nextWait'), value: estimates.nextWait ?? '–' },
        ...(hasBookingsTile ? [bookingsTile] : []),
        { label: t('statuses.done'), value: filterByStatus(tickets, 'done').length },
      ]}
    />
  );
}

export function BarberSummary({ tickets, estimates }) {
  const { t } = useTranslation('queue');
  const barberId = useCurrentStaff().id;
  const ownTickets = tickets.filter((ticket) => ticket.barberId === barberId);
  const next = findNextTicket(tickets, barberId);

  return (
    <>
      <StatTiles
        items={[
          { label: t('statuses.waiting'), value: filterByStatus(tickets, 'waiting').length },
          { label: t('stats.ownWaiting'), value: filterByStatus(ownTickets, 'waiting').length },
          { label: t('stats.ownDone'), value: filterByStatus(ownTickets, 'done').length },
        ]}
      />
      {next && (
        <Notice
          tone="info"
          icon="person-outline"
          title={t('next.title', { name: next.ticket.name, number: next.ticket.number })}
          message={joinDetails([
            t('next.position', { position: next.position }),
            estimates.getWait(next.ticket),
          ])}
        />
      )}
    </>
  );
}
