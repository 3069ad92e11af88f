import { Suspense } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Card, ListRow, ListSkeleton, SectionLabel } from '../../../../components';
import { useBillDescription } from '../../../../containers/cart/useBillDescription';
import { useSendTicketToPos } from '../../../../containers/cart/useSendTicketToPos';
import { filterByStatus } from '../../../../domain/queue/queue';
import { findTicketBill } from '../../../../domain/selling/heldBills';
import { joinDetails } from '../../../../domain/text';
import { useCart } from '../../../../hooks/cart';
import { useHeldBillActions, useHeldBills } from '../../../../hooks/heldBills';
import { useQueueTickets, useTicketIdsInReview } from '../../../../hooks/queue';
import { useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

/** In a narrower window, the panel would leave the grid less than two columns. */
const MIN_WINDOW_WIDTH = 960;

function HeldBillCard({ bill }) {
  const { t } = useTranslation('pos');
  const { name, total } = useBillDescription(bill.cart);
  const { resumeBill } = useHeldBillActions();

  return (
    <Card
      rows
      accessibilityLabel={t('held.bill', { name, total })}
      onPress={() => resumeBill(bill)}
    >
      <ListRow icon="pause" tone="warning" title={name} subtitle={total} />
    </Card>
  );
}

function TicketCard({ ticket, onPress }) {
  const barberName = useStaffName(ticket.barberId);
  const isInCart = useCart((cart) => cart.tickets.some(({ id }) => id === ticket.id));

  return (
    <Card rows selected={isInCart} onPress={onPress}>
      <ListRow number={ticket.number} tone="success" title={ticket.name} subtitle={barberName} />
    </Card>
  );
}

/** Leaves out a ticket whose bill is held, or whose sale awaits review. */
function useTicketsToCharge(heldBills) {
  const ticketIdsInReview = useTicketIdsInReview();
  return filterByStatus(useQueueTickets(), 'in_service').filter(
    ({ id }) => !ticketIdsInReview.includes(id) && !findTicketBill(heldBills, id),
  );
}

/** The tickets in service and the held bills that a tablet offers beside the grid. */
export function SidePanel() {
  const { t } = useTranslation('pos');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const heldBills = useHeldBills();
  const tickets = useTicketsToCharge(heldBills);
  const { sendTicket, billChoiceSheet } = useSendTicketToPos();

  if (width < MIN_WINDOW_WIDTH || tickets.length + heldBills.length === 0) return null;
  return (
    <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
      {tickets.length > 0 && (
        <SectionLabel>{joinDetails([t('queue:statuses.in_service'), tickets.length])}</SectionLabel>
      )}
      {tickets.map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} onPress={() => sendTicket(ticket)} />
      ))}
      {heldBills.length > 0 && (
        <SectionLabel>{t('held.section', { number: heldBills.length })}</SectionLabel>
      )}
      <Suspense fallback={<ListSkeleton rowCount={1} />}>
        {heldBills.map((bill) => (
          <HeldBillCard key={bill.cart.clientId} bill={bill} />
        ))}
      </Suspense>
      {billChoiceSheet}
    </ScrollView>
  );
}
