from dataclasses import asdict
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from klimis.bookings.arrivals import mark_arrived
from klimis.bookings.availability import SlotRequest, find_slot
from klimis.bookings.errors import BookingArrivedError, BookingBranchFixedError
from klimis.bookings.models import Booking, BookingStatus
from klimis.bookings.schemas import BookingCreate, BookingUpdate
from klimis.branches.lookup import get_active_branch
from klimis.customers.lookup import follow_merges
from klimis.customers.models import Customer
from klimis.database.context import RequestContext
from klimis.errors import BranchForbiddenError
from klimis.queue.models import QueueTicket

SLOT_FIELDS = {"starts_at", "barber_id", "service_ids"}
DETAIL_FIELDS = {"name", "phone", "note"}


def link_customer(context: RequestContext, booking: Booking, customer_id: UUID | None) -> None:
    """Link the survivor of a merged customer. A deleted one leaves only the name and phone."""
    if customer_id is None:
        booking.customer_id = None
        return
    customer = follow_merges(context, context.get_record(Customer, customer_id))
    booking.customer_id = None if customer.deleted else customer.id
    booking.phone = booking.phone or customer.phone


def create_booking(context: RequestContext, *, values: BookingCreate) -> tuple[Booking, bool]:
    """Return the booking with `values.id`, and whether this call created it."""
    if stored_booking := context.find_record(Booking, values.id):
        return stored_booking, False

    branch = get_active_branch(context, branch_id=values.branch_id)
    request = SlotRequest(branch, values.service_ids, values.barber_id)
    booking = Booking(
        business_id=context.business_id,
        **values.model_dump(include={"id", "branch_id", "service_ids", *DETAIL_FIELDS}),
        **asdict(find_slot(context, request, values.starts_at)),
    )
    link_customer(context, booking, values.customer_id)
    context.session.add(booking)
    try:
        context.session.flush()
    except IntegrityError as error:  # `values.id` is a booking of a branch that the caller lacks.
        raise BranchForbiddenError from error
    return booking, True


def move_booking(context: RequestContext, booking: Booking, changes: dict[str, Any]) -> None:
    request = SlotRequest(
        branch=get_active_branch(context, branch_id=booking.branch_id),
        service_ids=changes.get("service_ids", booking.service_ids),
        barber_id=changes.get("barber_id", booking.barber_id),
        edited_booking=booking,
    )
    slot = find_slot(context, request, changes.get("starts_at", booking.starts_at))
    if slot.barber_id != booking.barber_id:
        booking.former_barber_ids = list({*booking.former_barber_ids, booking.barber_id})
    # An arrival for the old date, or one that became a walk-in, must not use up the new slot.
    has_ticket = context.find_record(QueueTicket, booking.ticket_id) is not None
    if has_ticket or slot.opening_date != booking.opening_date:
        booking.ticket_id = uuid4()
    booking.apply_changes(asdict(slot) | {"service_ids": request.service_ids})


def update_booking(context: RequestContext, *, booking_id: UUID, values: BookingUpdate) -> Booking:
    booking = context.get_record(Booking, booking_id)
    changes = {
        name: value
        for name, value in values.model_dump(exclude_unset=True).items()
        if value != getattr(booking, name)
    }
    if "branch_id" in changes:
        raise BookingBranchFixedError
    if changes and booking.status is BookingStatus.ARRIVED:
        raise BookingArrivedError

    new_status = changes.get("status")
    if changes.keys() & SLOT_FIELDS or new_status is BookingStatus.BOOKED:
        move_booking(context, booking, changes)
    booking.apply_changes({name: changes[name] for name in changes.keys() & DETAIL_FIELDS})
    if "customer_id" in changes:
        link_customer(context, booking, values.customer_id)
    if new_status is BookingStatus.ARRIVED:
        mark_arrived(context, booking)
    elif new_status:
        booking.status = new_status
    context.session.flush()
    return booking
