import { AmountRow, Card, ListRow, Notice, Pill, Row, Sheet } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { listTicketServices } from '../../../../domain/queue/queue';
import { joinDetails } from '../../../../domain/text';
import { useHaircutNote } from '../../../../hooks/haircutNotes';
import { useServices } from '../../../../hooks/services';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { STATUS_TONES } from './ticketStatuses';
import { useBarberLabel } from './useBarberLabel';

const TIME_FIELDS = ['createdAt', 'calledAt', 'startedAt', 'finishedAt'];

export function TicketSheet({ ticket, actions, onClose, children }) {
  const { t } = useTranslation('queue');
  const { today, formatDay, formatTime } = useDates();
  const barberLabel = useBarberLabel(ticket);
  const services = listTicketServices(ticket, useServices());
  const notes = useHaircutNote(ticket);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      title={ticket.name}
      subtitle={joinDetails([t('ticketNumber', { number: ticket.number }), barberLabel])}
      onClose={onClose}
    >
      <Row wrap>
        <Pill
          tone={STATUS_TONES[ticket.status]}
          label={translateEnum(t, 'statuses', ticket.status)}
        />
        {ticket.date !== today && (
          <Pill tone="warning" icon="calendar-outline" label={formatDay(ticket.date)} />
        )}
        {services.map((service, index) => (
          <Pill key={index} tone="neutral" icon="cut-outline" label={service.name} />
        ))}
      </Row>
      {Boolean(notes) && <Notice tone="primary" icon="cut-outline" message={notes} />}
      <Card>
        {TIME_FIELDS.filter((field) => ticket[field]).map((field) => (
          <AmountRow key={field} label={t(`times.${field}`)} value={formatTime(ticket[field])} />
        ))}
      </Card>
      {actions.length > 0 && (
        <Card rows>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              icon={action.icon}
              title={action.label}
              destructive={action.destructive}
              onPress={() => runAction(action)}
            />
          ))}
        </Card>
      )}
      {children}
    </Sheet>
  );
}
