import { AffectedBookingsScreen } from '../../screens/authenticated/queue/AffectedBookings';
import { BookingDetailScreen } from '../../screens/authenticated/queue/BookingDetail';
import { BookingFormScreen } from '../../screens/authenticated/queue/BookingForm';
import { QueueTicketFormScreen } from '../../screens/authenticated/queue/QueueTicketForm';

export const QUEUE_SCREENS = {
  AffectedBookings: AffectedBookingsScreen,
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
  QueueTicketForm: QueueTicketFormScreen,
};
