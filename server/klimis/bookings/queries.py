from uuid import UUID

from sqlalchemy import func, select

from klimis.bookings.models import Booking, BookingStatus
from klimis.bookings.schemas import BookingRead, CustomerBookingsRead
from klimis.customers.service import get_customer
from klimis.database.context import Caller, RequestContext
from klimis.errors import NotFoundError
from klimis.roles import Role

CUSTOMER_BOOKING_LIMIT = 20


def is_former_barber(caller: Caller, booking: Booking) -> bool:
    """The policies let a former barber read the row, only so that sync can send its tombstone."""
    return caller.role is Role.BARBER and booking.barber_id != caller.staff_id


def get_booking(context: RequestContext, *, booking_id: UUID) -> Booking:
    booking = context.get_record(Booking, booking_id)
    if is_former_barber(context.caller, booking):
        raise NotFoundError
    return booking


def summarize_customer_bookings(
    context: RequestContext, *, customer_id: UUID
) -> CustomerBookingsRead:
    is_customers = Booking.customer_id == get_customer(context, customer_id=customer_id).id
    is_no_show = Booking.status == BookingStatus.NO_SHOW
    booking_count, no_show_count = context.session.execute(
        select(func.count(), func.count().filter(is_no_show)).where(is_customers)
    ).one()
    bookings = context.session.scalars(
        select(Booking)
        .where(is_customers)
        .order_by(Booking.starts_at.desc(), Booking.id)
        .limit(CUSTOMER_BOOKING_LIMIT)
    )
    return CustomerBookingsRead(
        items=list(map(BookingRead.model_validate, bookings)),
        booking_count=booking_count,
        no_show_count=no_show_count,
    )
