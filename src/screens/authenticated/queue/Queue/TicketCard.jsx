import {
  Button,
  Card,
  Column,
  ListRow,
  Notice,
  Pill,
  ProgressBar,
  Row,
} from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { listTicketServices } from '../../../../domain/queue/queue';
import { getTicketDuration } from '../../../../domain/queue/waitEstimates';
import { joinDetails } from '../../../../domain/text';
import { useHaircutNote } from '../../../../hooks/haircutNotes';
import { useServices } from '../../../../hooks/services';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';
import { STATUS_TONES } from './ticketStatuses';
import { useBarberLabel } from './useBarberLabel';

function useTimeLabel(ticket, { wait, elapsedMinutes }) {
  const { t } = useTranslation('queue');
  const { formatDuration, formatTime } = useDates();

  switch (ticket.status) {
    case 'waiting':
      return joinDetails([
        wait,
        ticket.bookedAt && t('bookings:queue.bookedAt', { time: formatTime(ticket.bookedAt) }),
      ]);
    case 'called':
      return elapsedMinutes === 0
        ? t('justNow')
        : t('timeAgo', { duration: formatDuration(elapsedMinutes) });
    case 'in_service':
      return formatDuration(elapsedMinutes);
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
      onPress={action.onPress}
    />
  );
}

function ServiceProgress({ ticket, elapsedMinutes }) {
  const durationMinutes = getTicketDuration(ticket, useServices());
  const fraction = elapsedMinutes / durationMinutes;
  return <ProgressBar tone="success" fraction={fraction} />;
}

function HaircutNotice({ ticket }) {
  const notes = useHaircutNote(ticket);
  return Boolean(notes) && <Notice tone="primary" icon="cut-outline" message={notes} />;
}

function useDateLabel(ticket) {
  const { today, formatDay } = useDates();
  return ticket.date !== today && formatDay(ticket.date);
}

export function TicketCard({ ticket, wait, elapsedMinutes, action, pill, highlighted, onPress }) {
  const barberLabel = useBarberLabel(ticket);
  const timeLabel = useTimeLabel(ticket, { wait, elapsedMinutes });
  const dateLabel = useDateLabel(ticket);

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

/** The card of a tablet's board, whose column already names the barber. */
export function BoardTicketCard({
  ticket,
  wait,
  elapsedMinutes,
  action,
  pill,
  highlighted,
  onPress,
}) {
  const { t } = useTranslation('queue');
  const timeLabel = useTimeLabel(ticket, { wait, elapsedMinutes });
  const dateLabel = useDateLabel(ticket);
  const serviceNames = listTicketServices(ticket, useServices()).map((service) => service.name);
  const styles = useStyles();
  const isInService = ticket.status === 'in_service';
  // The board has no section per status, so the card names it. A progress bar marks a service.
  const statusLabel =
    !isInService && ticket.status !== 'waiting' && translateEnum(t, 'statuses', ticket.status);

  return (
    <Card rows selected={highlighted}>
      <Column gap="none">
        <ListRow
          hideChevron
          number={ticket.number}
          tone={STATUS_TONES[ticket.status]}
          title={ticket.name}
          subtitle={joinDetails([dateLabel, statusLabel || serviceNames.join(', '), timeLabel])}
          onPress={onPress}
        />
        {Boolean(isInService || pill || action) && (
          <Column gap="sm" style={styles.boardCardDetails}>
            {isInService && <ServiceProgress ticket={ticket} elapsedMinutes={elapsedMinutes} />}
            {isInService && <HaircutNotice ticket={ticket} />}
            {pill && (
              <Row>
                <Pill {...pill} />
              </Row>
            )}
            {action && <ActionButton ticket={ticket} action={action} />}
          </Column>
        )}
      </Column>
    </Card>
  );
}
