"""Finds a shift that was separated from a later one, whose id its 1.0 phone still sends."""

from datetime import datetime
from uuid import UUID, uuid5

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.shifts.models import Shift


def build_separated_shift_id(later_shift: Shift, closed_at: datetime) -> UUID:
    """The id is the only link between the two shifts."""
    return uuid5(later_shift.id, str(closed_at.timestamp()))


def resolve_entry_shift(context: RequestContext, shift: Shift, *, entry_time: datetime) -> Shift:
    """Return the shift that was separated from `shift` and covers `entry_time`, or else `shift`."""
    if entry_time >= shift.opened_at:
        return shift
    query = select(Shift).where(
        Shift.branch_id == shift.branch_id,
        Shift.business_date == shift.business_date,
        Shift.opened_at <= entry_time,
        Shift.closed_at >= entry_time,
    )
    for other in context.session.scalars(query):
        if other.closed_at and other.id == build_separated_shift_id(shift, other.closed_at):
            return other
    return shift
