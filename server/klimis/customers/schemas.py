from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from klimis.customers.models import PointsReason
from klimis.customers.phone import normalize_phone
from klimis.schemas import OMITTED, ApiModel, LongText, Name, RecordRead, ShortText


def validate_phone(text: str | None) -> str | None:
    if not text:
        return None
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("phone", "phone must be an Indonesian or an E.164 number")
    return phone


OptionalPhone = Annotated[ShortText | None, AfterValidator(validate_phone)]


class CustomerCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="A duplicate returns the stored customer.")
    name: Name
    phone: OptionalPhone = None
    notes: LongText = ""


class CustomerUpdate(ApiModel):
    name: Name = OMITTED
    phone: OptionalPhone = None
    notes: LongText = OMITTED
    archived: bool = OMITTED


class CustomerMerge(ApiModel):
    duplicate_id: UUID


class CustomerRead(RecordRead):
    id: UUID
    business_id: UUID
    name: str
    phone: str | None
    notes: str
    points_balance: int
    visit_count: int
    last_visit_at: datetime | None
    total_spent: int = Field(description="Net of refunds.")
    used_voucher_ids: list[UUID]
    last_messaged_at: datetime | None
    archived: bool
    merged_ids: list[UUID] = Field(description="The duplicates that this customer replaces.")
    created_at: datetime


class PointsLedgerEntryRead(ApiModel):
    id: UUID
    customer_id: UUID
    transaction_id: UUID | None
    delta: int
    reason: PointsReason
    created_at: datetime
