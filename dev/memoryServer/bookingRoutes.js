import { addMinutes } from 'date-fns/addMinutes';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';

import { isHoldingSlot } from '../../src/domain/queue/bookings';
import { getInterval } from '../../src/domain/queue/dayGrid';
import { getCurrentOpeningDate, listOpeningIntervals } from '../../src/domain/queue/openingHours';
import { getTicketDuration } from '../../src/domain/queue/waitEstimates';
import { buildBooking } from './builders';
import { createErrorResponse, HttpResponse } from './http';
import { queueRoutes } from './queueRoutes';

/** Returns the end and a free barber, or null. Only other bookings make a barber busy here. */
function findSlot(server, { id, barberId, serviceIds, startsAt }) {
  const start = new Date(startsAt);
  const end = addMinutes(start, getTicketDuration({ serviceIds }, server.getRecords('services')));
  const busyIds = server
    .getRecords('bookings')
    .filter((other) => other.id !== id && isHoldingSlot(other))
    .filter((other) => getInterval(other).start < end && start < getInterval(other).end)
    .map((other) => other.barberId);
  const barber = server
    .getRecords('staff')
    .filter((staff) => (barberId ? staff.id === barberId : staff.performsServices))
    .find((staff) => !busyIds.includes(staff.id));
  return barber ? { barberId: barber.id, endsAt: end.toISOString() } : null;
}

function listSlots({ server, query: { branch, date, serviceId, barberId, bookingId } }) {
  const request = { id: bookingId, barberId, serviceIds: serviceId };
  const starts = listOpeningIntervals(server.getRecord('branches', branch), date).flatMap(
    (interval) =>
      eachMinuteOfInterval(interval, { step: 15 }).filter((startsAt) => {
        const slot = findSlot(server, { ...request, startsAt });
        return slot && startsAt >= Date.now() && Date.parse(slot.endsAt) <= interval.end;
      }),
  );
  return { items: starts.map((start) => ({ startsAt: start.toISOString() })) };
}

function saveBooking(server, booking) {
  const slot = isHoldingSlot(booking) ? findSlot(server, booking) : {};
  if (!slot) throw createErrorResponse(409, 'slot_unavailable', 'This time is not free.');
  const branch = server.getRecord('branches', booking.branchId);
  const date = getCurrentOpeningDate(branch, new Date(booking.startsAt));
  return server.saveRecord('bookings', { ...booking, ...slot, date });
}

function recordArrival({ server, body: { bookingId, ...body } }) {
  const booking = server.getRecord('bookings', bookingId);
  if (booking?.ticketId === body.id)
    server.saveRecord('bookings', { ...booking, status: 'arrived' });
  return queueRoutes['POST /queue']({ server, body });
}

function listCustomerBookings({ server, params }) {
  const items = server.getRecords('bookings').filter(({ customerId }) => customerId === params.id);
  const noShowCount = items.filter(({ status }) => status === 'no_show').length;
  return { items, bookingCount: items.length, noShowCount };
}

export const bookingRoutes = {
  'GET /bookings/slots': listSlots,
  'GET /bookings/conflicts': () => ({ items: [] }),
  'POST /bookings/arrivals': recordArrival,
  'POST /bookings': ({ server, body }) =>
    server.getRecord('bookings', body.id) ??
    new HttpResponse(201, saveBooking(server, buildBooking(body))),
  'PATCH /bookings/:id': ({ server, params, body }) =>
    saveBooking(server, { ...server.getRecord('bookings', params.id), ...body }),
  'GET /customers/:id/bookings': listCustomerBookings,
  'POST /time-off': ({ server, body }) =>
    server.getRecord('timeOff', body.id) ??
    new HttpResponse(201, server.saveRecord('timeOff', body)),
  'DELETE /time-off/:id': ({ server, params }) => server.deleteRecord('timeOff', params.id),
};
