import { useNavigation } from '@react-navigation/native';

import { Card, ListRow, OfflineNotice, Pill } from '../../../../components';
import { useBookingLabels } from '../../../../containers/bookings/useBookingLabels';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { countElapsedMinutes } from '../../../../domain/elapsedTime';
import { formatPhone } from '../../../../domain/phone';
import { isBookedToday } from '../../../../domain/queue/bookings';
import { listTicketServices } from '../../../../domain/queue/queue';
import { useActiveBranch } from '../../../../hooks/branches';
import { useBusiness } from '../../../../hooks/business';
import { useResolvedCustomer } from '../../../../hooks/customers';
import { useQueueTickets } from '../../../../hooks/queue';
import { useServices } from '../../../../hooks/services';
import { usePermission } from '../../../../hooks/session';
import { useIsOnline } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useNow } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ArrivedButton } from '../shared/ArrivedButton';
import { BookingLoader } from '../shared/BookingLoader';
import { MessagesCard } from './MessagesCard';
import { StatusActions } from './StatusActions';

function DetailsCard({ booking, labels, note }) {
  const { t } = useTranslation('bookings');
  const { formatDuration } = useDates();
  const [firstService = { name: '' }] = listTicketServices(booking, useServices());
  const ticket = useQueueTickets().find(({ id }) => id === booking.ticketId);

  return (
    <Card rows>
      <ListRow
        icon="calendar-outline"
        tone="info"
        title={`${labels.timeRange} ${labels.zone}`}
        subtitle={labels.longDate}
        trailing={<Pill {...labels.pill} />}
      />
      <ListRow
        leading={<ItemThumbnail item={firstService} />}
        title={labels.serviceNames || t('form.services')}
        subtitle={formatDuration(countElapsedMinutes(booking.startsAt, booking.endsAt))}
      />
      <ListRow
        leading={<StaffAvatar staffId={booking.barberId} name={labels.barberName} />}
        title={labels.barberName}
        subtitle={t('common:roles.barber')}
      />
      {ticket && (
        <ListRow
          icon="ticket-outline"
          tone="success"
          title={t('queue:ticketNumber', { number: ticket.number })}
        />
      )}
      {Boolean(note) && (
        <ListRow icon="create-outline" tone="neutral" title={t('common:note')} subtitle={note} />
      )}
    </Card>
  );
}

function BookingDetail({ booking }) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const labels = useBookingLabels(booking);
  const business = useBusiness();
  const isOnline = useIsOnline();
  const customer = useResolvedCustomer(booking.customerId);
  const phone = customer?.phone ?? booking.phone;
  // A counter stores the phone and the note even while a barber operates it.
  const canManage = usePermission('manageBookings');
  const isToday = isBookedToday(booking, useActiveBranch(), useNow());
  const canArrive = usePermission('manageQueue') && isToday;
  const openCustomer = () => navigation.navigate('CustomerDetail', { customerId: customer.id });
  const openQueue = () => navigation.popTo('Home', { screen: 'Queue', params: { view: 'now' } });
  const editAction = {
    label: t('common:edit'),
    icon: 'create-outline',
    disabled: !isOnline,
    onPress: () => navigation.navigate('BookingForm', { bookingId: booking.id }),
  };
  const canEdit = canManage && booking.status !== 'arrived';

  return (
    <AppScreen
      title={t('detail.title')}
      subtitle={[labels.branchName, business.name]}
      action={canEdit && editAction}
      footer={canArrive && <ArrivedButton booking={booking} onArrived={openQueue} />}
    >
      {canEdit && !isOnline && <OfflineNotice message={t('needsConnection')} />}
      <Card rows>
        <ListRow
          name={booking.name}
          title={booking.name}
          subtitle={canManage && phone && formatPhone(phone)}
          onPress={canManage && customer ? openCustomer : undefined}
        />
      </Card>
      <DetailsCard booking={booking} labels={labels} note={canManage && booking.note} />
      {canManage && booking.status === 'booked' && (
        <MessagesCard name={booking.name} phone={phone} labels={labels} />
      )}
      {canManage && <StatusActions booking={booking} />}
    </AppScreen>
  );
}

export function BookingDetailScreen({ route }) {
  return (
    <BookingLoader bookingId={route.params.bookingId}>
      {(booking) => <BookingDetail booking={booking} />}
    </BookingLoader>
  );
}
