from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from klimis.limits import MAX_TICKET_SERVICE_COUNT
from klimis.queue.models import TicketStatus
from klimis.schemas import OMITTED, ApiModel, LongText, Name, ShortText

MAX_TICKET_NUMBER = 99_999

TicketNumber = Annotated[int, Field(strict=True, ge=1, le=MAX_TICKET_NUMBER)]


class QueueTicketCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its ticket.")
    branch_id: UUID
    name: ShortText = Field(default="", description="A blank name is stored as Walk-in.")
    customer_id: UUID | None = None
    barber_id: UUID | None = None
    service_ids: list[UUID] = Field(default_factory=list, max_length=MAX_TICKET_SERVICE_COUNT)
    number: TicketNumber | None = Field(default=None, description="Kept if it is free.")
    last_issued_number: TicketNumber | None = Field(
        default=None, description="The device's highest of that date. A new number exceeds it."
    )
    created_at: AwareDatetime | None = Field(
        default=None,
        description="Marks a ticket that a device has already issued. Its barber, services and "
        "customer then cannot cause a rejection.",
    )
    public_token: UUID = Field(default_factory=uuid4)
    starts_now: bool = Field(default=False, description="Calls and starts the ticket at once.")


class QueueTicketUpdate(ApiModel):
    status: TicketStatus = OMITTED
    reason: LongText | None = Field(default=None, description="Why it ends without a sale.")
    barber_id: UUID | None = Field(default=OMITTED, description="Null means any barber.")
    name: Name = OMITTED
    customer_id: UUID | None = OMITTED
    service_ids: list[UUID] = Field(default=OMITTED, max_length=MAX_TICKET_SERVICE_COUNT)


class QueueTicketChange(ApiModel):
    """An outbox entry. The `expected` fields describe the ticket as the device showed it."""

    id: UUID
    expected_status: TicketStatus
    expected_barber_id: UUID | None
    status: TicketStatus
    barber_id: UUID | None
    changed_at: AwareDatetime
    reason: LongText | None = Field(default=None, description="Why it ends without a sale.")


class HaircutNoteUpdate(ApiModel):
    notes: LongText


class HaircutNoteRead(ApiModel):
    ticket_id: UUID
    notes: str


class HaircutNoteList(ApiModel):
    items: list[HaircutNoteRead]


class QueueTicketRead(ApiModel):
    id: UUID
    branch_id: UUID
    business_date: date = Field(alias="date")
    number: int
    customer_id: UUID | None
    name: str
    barber_id: UUID | None
    service_ids: list[UUID]
    status: TicketStatus
    transaction_id: UUID | None
    created_at: datetime
    booked_at: datetime | None
    called_at: datetime | None
    started_at: datetime | None
    finished_at: datetime | None
    public_token: UUID | None
