import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Pill } from '../../../../components';
import { countElapsedMinutes } from '../../../../domain/elapsedTime';
import { joinDetails } from '../../../../domain/text';
import { useDates } from '../../../../hooks/useDates';
import { STATUS_TONES } from './ticketStatuses';
import { useBarberLabel } from './useBarberLabel';

function useTimeLabel(ticket, { wait, now }) {
  const { t } = useTranslation('queue');
  const { formatDuration, formatTime } = useDates();

  switch (ticket.status) {
    case 'waiting':
      return wait;
    case 'called': {
      const minutes = countElapsedMinutes(ticket.calledAt, now);
      return minutes === 0 ? t('justNow') : t('timeAgo', { duration: formatDuration(minutes) });
    }
    case 'in_service':
      return formatDuration(countElapsedMinutes(ticket.startedAt, now));
    case 'done':
    case 'cancelled':
      // A ticket whose sale is still in the outbox is done, but has no `finishedAt` yet.
      return ticket.finishedAt ? formatTime(ticket.finishedAt) : t('waitingToSync');
    default:
      return null;
  }
}

function ActionButton({ ticket, action }) {
  const { t } = useTranslation('queue');
  const appearance = action.isPrimary ? {} : { variant: 'soft', icon: action.icon };

  return (
    <Button
      {...appearance}
      size="small"
      label={action.label}
      accessibilityLabel={t('actionLabel', { action: action.label, number: ticket.number })}
      disabled={action.disabled}
      onPress={action.onPress}
    />
  );
}

export function TicketCard({ ticket, wait, now, action, pill, highlighted, onPress }) {
  const barberLabel = useBarberLabel(ticket);
  const timeLabel = useTimeLabel(ticket, { wait, now });
  const { today, formatDay } = useDates();
  const dateLabel = ticket.date !== today && formatDay(ticket.date);

  return (
    <Card rows selected={highlighted}>
      <ListRow
        number={ticket.number}
        tone={STATUS_TONES[ticket.status]}
        title={ticket.name}
        subtitle={joinDetails([dateLabel, barberLabel, timeLabel])}
        trailing={pill && <Pill {...pill} />}
        // The list recycles cells, so the key keeps a button's progress from reaching another ticket.
        action={action && <ActionButton key={ticket.id} ticket={ticket} action={action} />}
        onPress={onPress}
      />
    </Card>
  );
}
