import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, ListRow } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useCart, useCartActions, useCartCustomer } from '../../../../hooks/cart';
import { useDates } from '../../../../hooks/useDates';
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

/** Shows who pays, and the queue tickets that the sale settles. */
export function CustomerCard() {
  const { t } = useTranslation('pos');
  const tickets = useCart((cart) => cart.tickets);
  const { removeTicket } = useCartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Card rows>
        <CustomerRow onPress={() => setIsPickerOpen(true)} />
        {tickets.map(({ id, name, number }) => (
          <ListRow
            key={id}
            icon="ticket-outline"
            title={t('cart.ticket', { number })}
            subtitle={name}
            action={
              <IconButton
                icon="close"
                tone="neutral"
                accessibilityLabel={t('cart.removeTicket', { number })}
                onPress={() => removeTicket(id)}
              />
            }
          />
        ))}
      </Card>
      {isPickerOpen && <CartCustomerPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
