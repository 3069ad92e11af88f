from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator

from klimis.limits import MAX_NOTE_LENGTH
from klimis.reviews.models import EntryType, ReviewStatus
from klimis.reviews.payloads import sanitize_payload, sanitize_text
from klimis.schemas import ApiModel, Reason


def truncate_text(value: object) -> object:
    return sanitize_text(value[:MAX_NOTE_LENGTH]) if isinstance(value, str) else value


# The user cannot edit an entry's error, so a rejection would block its upload permanently.
ErrorText = Annotated[str, BeforeValidator(truncate_text)]


class ReviewCreate(ApiModel):
    client_id: UUID
    entry_type: EntryType
    staff_id: UUID
    branch_id: UUID
    payload: Annotated[dict[str, Any], BeforeValidator(sanitize_payload)]
    error_code: ErrorText
    error_message: ErrorText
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
    payload: dict[str, Any]
    amount: int
    error_code: str
    error_message: str
    status: ReviewStatus
    resolution_reason: str | None
    transaction_id: UUID | None
    created_at: datetime
    resolved_at: datetime | None
