from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic.alias_generators import to_camel

from klimis.activity.models import ActivityRecordType, ActivityType, FlagStatus
from klimis.limits import MAX_PAGE_SIZE
from klimis.schemas import ApiModel


class ActivityChangeRead(ApiModel):
    field: Annotated[str, AfterValidator(to_camel)]
    item_name: str | None = Field(default=None, description="The line, branch or barber concerned.")
    old_value: Any = None
    new_value: Any = None
    is_secret: bool = Field(default=False, description="If true, the log holds neither value.")


class ActivityFlagRead(ApiModel):
    status: FlagStatus
    dismissed_by_name: str | None


class ActivityRead(ApiModel):
    id: UUID
    type: ActivityType
    staff_id: UUID | None
    staff_name: str | None
    branch_id: UUID | None
    shift_id: UUID | None
    record_type: ActivityRecordType
    record_id: UUID | None
    record_name: str | None = Field(
        description="A name or a number, or the kind of a cash movement, review or import."
    )
    amount: int | None
    reason: str | None
    changes: list[ActivityChangeRead]
    flag: ActivityFlagRead | None
    business_date: date
    created_at: datetime


class FlagDismissal(ApiModel):
    ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)
    is_dismissed: bool = Field(default=True, description="False undoes a dismissal.")
