from datetime import UTC, date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from klimis.bookings.models import Booking, BookingStatus
from klimis.clock import MIN_DEVICE_TIME
from klimis.customers.schemas import OptionalPhone
from klimis.limits import MAX_TICKET_SERVICE_COUNT
from klimis.queue.schemas import QueueTicketCreate
from klimis.roles import Role
from klimis.schemas import OMITTED, ApiModel, LongText, Name, ShortText

# Bounded, so that date arithmetic on it cannot overflow.
Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_DEVICE_TIME, le=datetime(2999, 12, 31, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
ServiceIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_TICKET_SERVICE_COUNT)]


class BookingCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its booking.")
    branch_id: UUID
    name: Name
    phone: OptionalPhone = None
    customer_id: UUID | None = None
    barber_id: UUID | None = Field(default=None, description="Null assigns a barber who is free.")
    service_ids: ServiceIds
    starts_at: Instant
    note: LongText = ""


class BookingUpdate(ApiModel):
    branch_id: UUID = Field(default=OMITTED, description="Must be the booking's branch.")
    name: Name = OMITTED
    phone: OptionalPhone = None
    customer_id: UUID | None = None
    barber_id: UUID | None = Field(default=None, description="Null assigns a barber who is free.")
    service_ids: ServiceIds = OMITTED
    starts_at: Instant = OMITTED
    note: LongText = OMITTED
    status: BookingStatus = OMITTED


class ArrivalCreate(QueueTicketCreate):
    """An outbox entry: the ticket that a device issued for a booking."""

    id: UUID = Field(description="The booking's `ticketId`.")
    booked_at: Instant


class BookingRead(ApiModel):
    """A barber receives null for `phone` and `customerId`, and an empty `note`."""

    id: UUID
    branch_id: UUID
    opening_date: date = Field(alias="date", description="The day whose hours include the start.")
    starts_at: datetime
    ends_at: datetime
    customer_id: UUID | None
    name: str
    phone: str | None
    note: str
    barber_id: UUID
    service_ids: list[UUID]
    status: BookingStatus
    ticket_id: UUID = Field(description="The id that the booking's ticket has, or will have.")
    is_online: bool = Field(default=False, description="Whether it was made on the shop's page.")
    created_at: datetime


def serialize_booking(booking: Booking, viewer_role: Role) -> BookingRead:
    booking_read = BookingRead.model_validate(booking)
    if viewer_role is not Role.BARBER:
        return booking_read
    # A note is free text, which can hold a phone number.
    return booking_read.model_copy(update={"phone": None, "customer_id": None, "note": ""})


class SlotRead(ApiModel):
    starts_at: datetime


class SlotList(ApiModel):
    items: list[SlotRead]


class ConflictReason(StrEnum):
    BRANCH_CLOSED = auto()
    BARBER_UNAVAILABLE = auto()
    DAY_OFF = auto()
    TIME_OFF = auto()


class BookingConflictRead(ApiModel):
    booking: BookingRead
    reason: ConflictReason


class BookingConflictList(ApiModel):
    items: list[BookingConflictRead]


class CustomerBookingsRead(ApiModel):
    items: list[BookingRead] = Field(description="The latest bookings, newest first.")
    booking_count: int
    no_show_count: int


class TimeOffCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry safe.")
    staff_id: UUID
    starts_at: Instant
    ends_at: Instant
    label: ShortText = ""


class TimeOffRead(ApiModel):
    id: UUID
    staff_id: UUID
    starts_at: datetime
    ends_at: datetime
    label: str
