"""The times of the bookings and time off that a barber cannot read, for their wait estimates."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import text

from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.roles import Role
from klimis.schemas import ApiModel

WINDOW_DURATION = timedelta(days=1)
INTERVALS_QUERY = text("SELECT * FROM list_colleague_intervals(:start, :end) ORDER BY starts_at")


class ColleagueIntervalRead(ApiModel):
    id: UUID
    kind: Literal["booking", "time_off"]
    staff_id: UUID
    branch_id: UUID | None = Field(description="Null for time off, which applies in every branch.")
    starts_at: datetime
    ends_at: datetime


def list_colleague_intervals(context: RequestContext) -> list[ColleagueIntervalRead]:
    """The other roles pull the records themselves."""
    if context.caller.role is not Role.BARBER:
        return []
    now = get_current_time()
    rows = context.session.execute(INTERVALS_QUERY, {"start": now, "end": now + WINDOW_DURATION})
    return [ColleagueIntervalRead.model_validate(row) for row in rows]
