import { ConfirmDialog, OptionSheet } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { filterByStatus } from '../../../../domain/queue/queue';
import { useChangeTicket, useQueueTickets } from '../../../../hooks/queue';
import { usePermission } from '../../../../hooks/session';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BarberTicketSheet } from './BarberTicketSheet';
import { ShareTicketSheet } from './ShareTicketSheet';
import { useReasonSuggestions } from '../../../../hooks/useReasonSuggestions';
import { TicketSheet } from './TicketSheet';
import { ACTIONS } from './ticketStatuses';

function useBarberOptions() {
  const { t } = useTranslation('queue');
  const ticketsInService = filterByStatus(useQueueTickets(), 'in_service');

  return useBarbers().map(({ id, name }) => {
    const ticket = ticketsInService.find(({ barberId }) => barberId === id);
    const subtitle = ticket ? t('barberBusy', { number: ticket.number }) : t('barberFree');
    return { value: id, label: name, leading: <StaffAvatar staffId={id} name={name} />, subtitle };
  });
}

function StartSheet({ ticket, onSave, onClose }) {
  const { t } = useTranslation('queue');
  const options = useBarberOptions();

  return (
    <OptionSheet
      title={t('chooseBarber', { name: ticket.name })}
      options={options}
      onSelect={(barberId) => onSave({ status: 'in_service', barberId })}
      onClose={onClose}
    />
  );
}

function ChangeBarberSheet({ ticket, onSave, onClose }) {
  const { t } = useTranslation('queue');
  const options = useBarberOptions();
  const anyBarberOption = { value: null, label: t('anyBarber'), icon: 'people-outline' };

  return (
    <OptionSheet
      title={t('chooseBarber', { name: ticket.name })}
      options={ticket.status === 'in_service' ? options : [anyBarberOption, ...options]}
      value={ticket.barberId}
      onSelect={(barberId) => onSave({ barberId })}
      onClose={onClose}
    />
  );
}

const END_DIALOGS = {
  finish: { status: 'done', tone: 'warning' },
  cancel: { status: 'cancelled', tone: 'danger' },
};

function EndTicketDialog({ name, ticket, onClose }) {
  const { t } = useTranslation('queue');
  const changeTicket = useChangeTicket();
  const reasons = useReasonSuggestions('ticket');
  const { status, tone } = END_DIALOGS[name];

  return (
    <ConfirmDialog
      tone={tone}
      icon={ACTIONS[name].icon}
      title={t(`dialogs.${name}.title`, { number: ticket.number })}
      message={t(`dialogs.${name}.message`, { name: ticket.name })}
      confirmLabel={t(`dialogs.${name}.confirm`)}
      cancelLabel={t('dialogs.keep')}
      reasonLabel={ticket.status === 'in_service' ? t('common:reason') : undefined}
      reasonSuggestions={reasons}
      onConfirm={(reason) => changeTicket(ticket, { status, reason })}
      onClose={onClose}
    />
  );
}

function DetailsSheet(props) {
  return usePermission('sell') ? <TicketSheet {...props} /> : <BarberTicketSheet {...props} />;
}

const OVERLAYS = {
  details: DetailsSheet,
  share: ShareTicketSheet,
  start: StartSheet,
  changeBarber: ChangeBarberSheet,
  finish: EndTicketDialog,
  cancel: EndTicketDialog,
};

export function TicketOverlay(props) {
  const Overlay = OVERLAYS[props.name];
  return <Overlay {...props} />;
}
