from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from klimis.bookings import arrivals, availability, conflicts, queries, service, time_off
from klimis.bookings.models import Booking
from klimis.bookings.schemas import (
    ArrivalCreate,
    BookingConflictList,
    BookingCreate,
    BookingRead,
    BookingUpdate,
    CustomerBookingsRead,
    SlotList,
    SlotRead,
    TimeOffCreate,
    TimeOffRead,
    serialize_booking,
)
from klimis.branches.lookup import get_active_branch
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.limits import MAX_TICKET_SERVICE_COUNT
from klimis.queue.schemas import QueueTicketRead
from klimis.roles import ADMIN_ONLY, ADMIN_OR_CASHIER, ANY_ROLE
from klimis.schemas import BusinessDate

router = APIRouter(tags=["bookings"])

BarberIdQuery = Annotated[UUID | None, Query(alias="barberId")]
ServiceIdsQuery = Annotated[
    list[UUID], Query(alias="serviceId", min_length=1, max_length=MAX_TICKET_SERVICE_COUNT)
]
EditedBookingQuery = Annotated[
    UUID | None, Query(alias="bookingId", description="A booking whose own time counts as free.")
]


@router.get("/bookings/slots")
def list_booking_slots(
    *,
    branch: UUID,
    date: BusinessDate,
    service_ids: ServiceIdsQuery,
    barber_id: BarberIdQuery = None,
    booking_id: EditedBookingQuery = None,
    database: Database,
) -> SlotList:
    """The free starts within the opening hours of `date`, including any after its midnight."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        request = availability.SlotRequest(
            branch=get_active_branch(context, branch_id=branch),
            service_ids=service_ids,
            barber_id=barber_id,
            edited_booking=context.get_record(Booking, booking_id) if booking_id else None,
        )
        free_times = availability.list_free_times(context, request, date)
        return SlotList(items=[SlotRead(starts_at=start) for start in free_times])


@router.get("/bookings/conflicts")
def list_booking_conflicts(
    database: Database, branch: UUID | None = None, barber_id: BarberIdQuery = None
) -> BookingConflictList:
    """The upcoming bookings that no longer fit their branch's hours or their barber's."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        items = conflicts.list_conflicts(context, branch_id=branch, barber_id=barber_id)
        return BookingConflictList(items=items)


@router.post(
    "/bookings",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(BookingRead),
)
def create_booking(body: BookingCreate, response: Response, database: Database) -> BookingRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        booking, is_created = service.create_booking(context, values=body)
        response.status_code = get_creation_status(is_created)
        return BookingRead.model_validate(booking)


@router.post(
    "/bookings/arrivals",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(QueueTicketRead),
)
def record_arrival(body: ArrivalCreate, response: Response, database: Database) -> QueueTicketRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        ticket, is_created = arrivals.record_arrival(context, values=body)
        response.status_code = get_creation_status(is_created)
        return QueueTicketRead.model_validate(ticket)


@router.get("/bookings/{booking_id}")
def get_booking(booking_id: UUID, database: Database) -> BookingRead:
    with database.begin_read(ANY_ROLE) as context:
        booking = queries.get_booking(context, booking_id=booking_id)
        return serialize_booking(booking, context.caller.role)


@router.patch("/bookings/{booking_id}")
def update_booking(booking_id: UUID, body: BookingUpdate, database: Database) -> BookingRead:
    with database.begin_write(ADMIN_OR_CASHIER, notify_everybody=False) as context:
        booking = service.update_booking(context, booking_id=booking_id, values=body)
        return BookingRead.model_validate(booking)


@router.get("/customers/{customer_id}/bookings")
def list_customer_bookings(customer_id: UUID, database: Database) -> CustomerBookingsRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return queries.summarize_customer_bookings(context, customer_id=customer_id)


@router.post(
    "/time-off",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(TimeOffRead),
)
def create_time_off(body: TimeOffCreate, response: Response, database: Database) -> TimeOffRead:
    with database.begin_write(ADMIN_ONLY) as context:
        record, is_created = time_off.create_time_off(context, values=body)
        response.status_code = get_creation_status(is_created)
        return TimeOffRead.model_validate(record)


@router.delete("/time-off/{time_off_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_time_off(time_off_id: UUID, database: Database) -> None:
    with database.begin_write(ADMIN_ONLY) as context:
        time_off.delete_time_off(context, time_off_id=time_off_id)
