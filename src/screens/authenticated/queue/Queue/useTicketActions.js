import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { useToast } from '../../../../components';
import { useSendTicketToPos } from '../../../../containers/cart/useSendTicketToPos';
import { useActiveBranch } from '../../../../hooks/branches';
import { useCart } from '../../../../hooks/cart';
import { useChangeTicket, useTicketIdsInReview } from '../../../../hooks/queue';
import { usePermission } from '../../../../hooks/session';
import { useBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ACTIONS, STATUS_ACTIONS } from './ticketStatuses';

/** `openOverlay(name, ticket)` shows one of the sheets and dialogs of `TicketOverlay`. */
export function useTicketActions(openOverlay) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const toast = useToast();
  const { publicSlug } = useActiveBranch();
  const canSell = usePermission('sell');
  const barbers = useBarbers();
  const cartTicketIds = useCart(useShallow((cart) => cart.tickets.map(({ id }) => id)));
  const ticketIdsInReview = useTicketIdsInReview();
  const { sendTicket, billChoiceSheet } = useSendTicketToPos();
  const changeTicket = useChangeTicket();

  function saveChanges(ticket, changes) {
    return changeTicket(ticket, changes).catch(toast.showError);
  }

  /** Resolves the barber now, so that the ticket's services reach the cart ready to pay. */
  function startTicket(ticket) {
    const hasBarber = barbers.some(({ id }) => id === ticket.barberId);
    if (!hasBarber && barbers.length > 1) return openOverlay('start', ticket);
    const barberId = hasBarber ? ticket.barberId : (barbers[0]?.id ?? null);
    return saveChanges(ticket, { status: 'in_service', barberId });
  }

  const handlers = {
    call: (ticket) => saveChanges(ticket, { status: 'called' }),
    start: startTicket,
    sendToPos: sendTicket,
    openCart: () => navigation.navigate('Pos'),
    share: (ticket) => openOverlay('share', ticket),
    changeBarber: (ticket) => openOverlay('changeBarber', ticket),
    finish: (ticket) => openOverlay('finish', ticket),
    cancel: (ticket) => openOverlay('cancel', ticket),
  };

  function isInReview(ticket) {
    return ticket.status === 'in_service' && ticketIdsInReview.includes(ticket.id);
  }

  function listActionNames(ticket) {
    if (isInReview(ticket)) return [];
    const isInCart = ticket.status === 'in_service' && cartTicketIds.includes(ticket.id);
    return isInCart ? ['openCart'] : (STATUS_ACTIONS[ticket.status] ?? []);
  }

  function listActions(ticket) {
    const hasPage = Boolean(publicSlug && ticket.publicToken);
    const names = listActionNames(ticket)
      .filter((name) => name !== 'share' || hasPage)
      .filter((name) => !ACTIONS[name].requiresSeller || canSell);
    return names.map((name) => ({
      ...ACTIONS[name],
      label: t(`actions.${name}`),
      onPress: () => handlers[name](ticket),
    }));
  }

  return { listActions, isInReview, saveChanges, billChoiceSheet };
}
