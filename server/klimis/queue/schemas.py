from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from klimis.limits import MAX_TICKET_SERVICE_COUNT
from klimis.queue.models import TicketStatus
from klimis.schemas import OMITTED, ApiModel, Name


class QueueTicketCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its ticket.")
    branch_id: UUID
    name: Name
    customer_id: UUID | None = None
    barber_id: UUID | None = None
    service_ids: list[UUID] = Field(default_factory=list, max_length=MAX_TICKET_SERVICE_COUNT)


class QueueTicketUpdate(ApiModel):
    status: TicketStatus = OMITTED
    barber_id: UUID | None = Field(default=OMITTED, description="Null means any barber.")
    name: Name = OMITTED
    customer_id: UUID | None = OMITTED
    service_ids: list[UUID] = Field(default=OMITTED, max_length=MAX_TICKET_SERVICE_COUNT)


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
    called_at: datetime | None
    started_at: datetime | None
    finished_at: datetime | None
