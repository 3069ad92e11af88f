from datetime import UTC, date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field

from klimis.attendance.models import AttendanceStatus
from klimis.branches.schemas import Latitude, Longitude
from klimis.schemas import ApiModel, Reason

# Bounded, so that converting it to another time zone cannot overflow.
UtcTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2999, 12, 31, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]


class ClockRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its record.")
    action: Literal["in", "out"]
    created_at: AwareDatetime | None = Field(default=None, description="By default, now.")
    branch_id: UUID
    lat: Latitude | None = Field(default=None, description="Required to clock in.")
    lng: Longitude | None = Field(default=None, description="Required to clock in.")


class AttendanceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Repeating an id returns its record.")
    staff_id: UUID
    branch_id: UUID
    clock_in: UtcTime
    clock_out: UtcTime
    reason: Reason


class AttendanceCorrectionCreate(ApiModel):
    clock_in: UtcTime
    clock_out: UtcTime | None = Field(default=None, description="Null leaves an open record open.")
    reason: Reason


class AttendanceCorrectionRead(ApiModel):
    id: UUID
    previous_clock_in: datetime
    previous_clock_out: datetime | None
    reason: str
    corrected_by_id: UUID
    created_at: datetime


class AttendanceRead(ApiModel):
    id: UUID
    staff_id: UUID
    branch_id: UUID
    business_date: date
    clock_in: datetime
    clock_out: datetime | None
    in_lat: float | None
    in_lng: float | None
    distance_m: int | None
    added_by_id: UUID | None = Field(description="The Admin who added it, without a position.")
    reason: str | None = Field(description="Why the Admin added it.")
    is_sent_late: bool
    clock_in_received_at: datetime | None = Field(description="Null unless it was sent late.")
    clock_out_received_at: datetime | None = Field(description="Null unless it was sent late.")
    status: AttendanceStatus
    worked_minutes: int = Field(description="0 until the record has a clock-out.")
    corrections: list[AttendanceCorrectionRead] = Field(description="Oldest first.")


class AttendanceSummaryRead(ApiModel):
    open_record: AttendanceRead | None = Field(description="Whatever its business date.")
    day_count: int
    worked_minutes: int


class OpenAttendanceRead(ApiModel):
    id: UUID
    staff_id: UUID
    branch_id: UUID
    business_date: date = Field(description="For a colleague, the date of the pull.")
    clock_in: datetime | None = Field(description="Null for a colleague, except on a counter.")


class ClockedInBarbersRead(ApiModel):
    barber_ids: list[UUID]
