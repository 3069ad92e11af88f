from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, SkipValidation

from klimis.limits import MAX_SALE_LINE_COUNT
from klimis.reviews.models import EntryType, ReviewStatus
from klimis.reviews.payloads import sanitize_payload
from klimis.schemas import Amount, ApiModel, Name, Reason

# Each line's item and barber, the tip's barber, the author and the branch.
MAX_NAME_COUNT = 2 * MAX_SALE_LINE_COUNT + 3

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
    names: dict[UUID, Name] = Field(
        default={},
        max_length=MAX_NAME_COUNT,
        description="By id, the entry's items, people and branch, in case a restore has lost them.",
    )
    commission_amounts: list[Amount | None] = Field(
        default=[],
        max_length=MAX_SALE_LINE_COUNT,
        description="By line of a sale. Applies to a line whose item or barber is lost.",
    )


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
    lost_names: dict[UUID, str] | None = Field(
        default=None, description="Records that a restore has lost. Each gets a substitute."
    )
    commission_amounts: list[int | None] | None = Field(
        default=None, description="As uploaded, if the review has `lostNames`."
    )
    error_code: str
    error_message: str
    cause: dict[str, str] = Field(description="Why the entry was rejected, by language.")
    status: ReviewStatus
    resolution_reason: str | None
    transaction_id: UUID | None
    created_at: datetime
    resolved_at: datetime | None
