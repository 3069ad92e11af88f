"""Turns a booking into a ticket. The ticket's id is `Booking.ticket_id`, so there is only one."""

from sqlalchemy import select

from klimis.bookings.availability import fetch_busy_intervals
from klimis.bookings.errors import BookingCancelledError
from klimis.bookings.models import Booking, BookingStatus
from klimis.bookings.schemas import ArrivalCreate
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.queue.models import QueueTicket
from klimis.queue.service import create_ticket


def can_hold_slot(context: RequestContext, booking: Booking) -> bool:
    """False if `booking` released its time, and the barber has been booked for it since."""
    if booking.status in (BookingStatus.BOOKED, BookingStatus.ARRIVED):
        return True
    busy_intervals = fetch_busy_intervals(context, booking.interval, ignored_booking=booking)
    return not busy_intervals[booking.barber_id]


def record_arrival(context: RequestContext, *, values: ArrivalCreate) -> tuple[QueueTicket, bool]:
    """Return the ticket, and whether this call created it.

    The customer is in the shop, so they get the ticket whatever has become of the booking.
    """
    ticket, is_created = create_ticket(context, values=values)
    if not is_created:
        return ticket, False

    booking = context.session.scalar(select(Booking).filter_by(ticket_id=ticket.id))
    if booking is None:  # It moved to another date, or a restore lost it.
        ticket.booked_at = values.booked_at
    elif can_hold_slot(context, booking):
        booking.status = BookingStatus.ARRIVED
        ticket.booked_at = booking.starts_at
    else:  # The customer waits as a walk-in, and is not a no-show.
        booking.status = BookingStatus.CANCELLED
    context.session.flush()
    return ticket, True


def mark_arrived(context: RequestContext, booking: Booking) -> None:
    if booking.status is BookingStatus.CANCELLED:
        raise BookingCancelledError
    values = ArrivalCreate(
        id=booking.ticket_id,
        public_token=booking.ticket_id,
        branch_id=booking.branch_id,
        name=booking.name,
        customer_id=booking.customer_id,
        barber_id=booking.barber_id,
        service_ids=booking.service_ids,
        created_at=get_current_time(),
        booked_at=booking.starts_at,
    )
    record_arrival(context, values=values)
