import { useState } from 'react';

import { Card, Chip, IconButton, ListRow, Row } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useCart, useCartActions, useCartCustomer } from '../../../../hooks/cart';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CartCustomerPicker } from './CartCustomerPicker';
import { useCartMessages } from './useCartMessages';

function CustomerRow({ onPress }) {
  const { t } = useTranslation('pos');
  const dates = useDates();
  const customer = useCartCustomer();
  const { formatPoints } = useCartMessages();

  if (!customer) {
    return (
      <ListRow
        icon="person-outline"
        title={t('common:walkIn')}
        subtitle={t('cart.walkInHint')}
        onPress={onPress}
      />
    );
  }
  const { name, pointsBalance, lastVisitAt } = customer;
  const visit = lastVisitAt
    ? t('cart.lastVisit', { date: dates.formatDate(dates.getBusinessDate(lastVisitAt), 'short') })
    : t('cart.firstVisit');
  return (
    <ListRow
      name={name}
      title={name}
      subtitle={joinDetails([formatPoints(pointsBalance), visit])}
      onPress={onPress}
    />
  );
}

function TicketRow({ ticket: { name, number }, onRemove }) {
  const { t } = useTranslation('pos');

  return (
    <ListRow
      icon="ticket-outline"
      title={t('cart.ticket', { number })}
      subtitle={name}
      action={
        <IconButton
          icon="close"
          tone="neutral"
          accessibilityLabel={t('cart.removeTicket', { number })}
          onPress={onRemove}
        />
      }
    />
  );
}

function TicketChip({ ticket: { name, number }, onRemove }) {
  const { t } = useTranslation('pos');

  return (
    <Chip
      icon="close"
      label={joinDetails([number, name])}
      accessibilityLabel={t('cart.removeTicket', { number })}
      onPress={onRemove}
    />
  );
}

/** Shows who pays, and the queue tickets that the sale settles: as chips with `compact`. */
export function CustomerCard({ compact }) {
  const tickets = useCart((cart) => cart.tickets);
  const { removeTicket } = useCartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const Ticket = compact ? TicketChip : TicketRow;
  const ticketElements = tickets.map((ticket) => (
    <Ticket key={ticket.id} ticket={ticket} onRemove={() => removeTicket(ticket.id)} />
  ));

  return (
    <>
      <Card rows>
        <CustomerRow onPress={() => setIsPickerOpen(true)} />
        {!compact && ticketElements}
      </Card>
      {compact && tickets.length > 0 && <Row wrap>{ticketElements}</Row>}
      {isPickerOpen && <CartCustomerPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
