from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, SkipValidation

from klimis.reviews.models import EntryType, ReviewStatus
from klimis.reviews.payloads import sanitize_payload
from klimis.schemas import ApiModel, Reason

IgnoredText = Annotated[
    SkipValidation[str], Field(description="Ignored: the server works out the cause itself.")
]


class ReviewCreate(ApiModel):
    client_id: UUID
    entry_type: EntryType
    staff_id: UUID
    branch_id: UUID
    payload: Annotated[dict[str, Any], BeforeValidator(sanitize_payload)]
    error_code: IgnoredText = ""
    error_message: IgnoredText = ""
    created_at: AwareDatetime | None = None


class ReviewDiscard(ApiModel):
    reason: Reason


class ReviewRead(ApiModel):
    id: UUID
    client_id: UUID
    entry_type: EntryType
    staff_id: UUID
    staff_name: str
    branch_id: UUID
    shift_id: UUID | None
    payload: dict[str, Any] = Field(
        description="Empty in a list or a pull if it is large and the review is resolved."
    )
    amount: int
    error_code: str
    error_message: str
    cause: dict[str, str] = Field(description="Why the entry was rejected, by language.")
    status: ReviewStatus
    resolution_reason: str | None
    transaction_id: UUID | None
    created_at: datetime
    resolved_at: datetime | None
