import { useQuery } from '@tanstack/react-query';

import { compareStarts, isBookingUpcoming } from '../domain/queue/bookings';
import { takesBookings } from '../domain/queue/openingHours';
import { useActiveBranch } from './branches';
import { useCreateTicket } from './queue';
import { useLocalRecords } from './records';
import { useApiQuery } from './requests';
import { useApiClient, useClock } from './runtime';
import { useCurrentStaff, usePermission } from './session';
import { useRefetchAfterSync } from './useRefetchAfterSync';
import { useSaveRecord } from './useSaveRecord';

const BOOKINGS_KEY = ['bookings'];
const SLOTS_KEY = ['bookingSlots'];

/** Returns the bookings on the device, of all the user's branches. */
export const useBookings = () => useLocalRecords('bookings');

/** Returns the active branch's bookings, by start. */
export function useBranchBookings() {
  const bookings = useBookings();
  const branchId = useActiveBranch()?.id;
  return bookings.filter((booking) => booking.branchId === branchId).sort(compareStarts);
}

/** Like `useBranchBookings`, but a barber gets only their own, which matters at a counter. */
export function useVisibleBookings() {
  const bookings = useBranchBookings();
  const staffId = useCurrentStaff()?.id;
  const canManage = usePermission('manageBookings');
  return canManage ? bookings : bookings.filter(({ barberId }) => barberId === staffId);
}

/** A branch whose hours were removed still shows bookings until the last has passed. */
export function useShowsBookings() {
  const branch = useActiveBranch();
  const bookings = useBranchBookings();
  return takesBookings(branch) || bookings.some(({ status }) => status === 'booked');
}

/** Returns a query of the booking, which is fetched only if the device no longer has it. */
export function useBooking(bookingId) {
  const localBooking = useBookings().find(({ id }) => id === bookingId);
  const query = useApiQuery({
    queryKey: [...BOOKINGS_KEY, bookingId],
    path: `/bookings/${bookingId}`,
    enabled: !localBooking,
  });
  return localBooking ? { data: localBooking } : query;
}

/** Returns a query of the free starts, as ISO timestamps. A null `barberId` means any barber. */
export function useFreeTimes({ branchId, date, serviceIds, barberId, bookingId }) {
  const apiClient = useApiClient();
  const params = { branch: branchId, date, serviceId: serviceIds, barberId, bookingId };
  // Without `indexes: null`, axios would name a repeated parameter `serviceId[]`.
  const config = { params, paramsSerializer: { indexes: null } };
  useRefetchAfterSync(SLOTS_KEY);
  return useQuery({
    queryKey: [...SLOTS_KEY, params],
    queryFn: async () => (await apiClient.get('/bookings/slots', config)).data,
    select: ({ items }) => items.map(({ startsAt }) => new Date(startsAt).toISOString()),
    enabled: serviceIds.length > 0,
  });
}

export function useCustomerBookings(customerId, options) {
  useRefetchAfterSync(BOOKINGS_KEY);
  return useApiQuery({
    queryKey: [...BOOKINGS_KEY, 'customer', customerId],
    path: `/customers/${customerId}/bookings`,
    ...options,
  });
}

/** Returns a query of `{booking, reason}`. `filter` can have a `branch` and a `barberId`. */
export function useBookingConflicts(filter, options) {
  useRefetchAfterSync(BOOKINGS_KEY);
  return useApiQuery({
    queryKey: [...BOOKINGS_KEY, 'conflicts'],
    path: '/bookings/conflicts',
    params: filter,
    select: (body) => body.items,
    ...options,
  });
}

/** Returns a function that resolves with false only if `filter` is known to match no conflict. */
export function useConflictCheck() {
  const apiClient = useApiClient();
  const clock = useClock();
  const bookings = useBookings();
  return async (filter) =>
    bookings.some((booking) => isBookingUpcoming(booking, clock.getNow())) &&
    apiClient.get('/bookings/conflicts', { params: filter }).then(
      ({ data }) => data.items.length > 0,
      () => true,
    );
}

export function useSaveBooking(bookingId, initialValues) {
  return useSaveRecord('bookings', bookingId, { initialValues, invalidates: [BOOKINGS_KEY] });
}

/** Returns a function that queues the ticket of a booking, and resolves with that ticket. */
export function useRecordArrival() {
  const createTicket = useCreateTicket();
  return ({ id, ticketId, startsAt, name, customerId, barberId, serviceIds }) =>
    createTicket({
      id: ticketId,
      // Random, yet the same on every device, so the slip of a second arrival has a working link.
      publicToken: ticketId,
      bookingId: id,
      bookedAt: startsAt,
      name,
      customerId,
      barberId,
      serviceIds,
    });
}
