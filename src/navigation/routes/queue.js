export const QUEUE_SCREENS = {
  AffectedBookings: () =>
    require('../../screens/authenticated/queue/AffectedBookings').AffectedBookingsScreen,
  BookingDetail: () =>
    require('../../screens/authenticated/queue/BookingDetail').BookingDetailScreen,
  BookingForm: () => require('../../screens/authenticated/queue/BookingForm').BookingFormScreen,
  QueueTicketForm: () =>
    require('../../screens/authenticated/queue/QueueTicketForm').QueueTicketFormScreen,
};
