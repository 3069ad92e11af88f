"""The openings that a merged shift keeps, and the shifts that were separated from it."""

from datetime import datetime

from sqlalchemy import select

from klimis.database.context import RequestContext
from klimis.shifts.models import Shift

# Maps the time of each opening to its opening cash.
Openings = dict[datetime, int]


def get_openings(shift: Shift) -> Openings:
    merged_openings = (shift.merged_openings or {}).items()
    return {shift.opened_at: shift.opening_cash} | {
        datetime.fromisoformat(opened_at): cash for opened_at, cash in merged_openings
    }


def get_closing_opening(shift: Shift) -> Openings:
    """Return the opening from which the closing summary sums. It is empty before the close."""
    if shift.closing_opened_at is None or shift.closing_opening_cash is None:
        return {}
    return {shift.closing_opened_at: shift.closing_opening_cash}


def set_openings(shift: Shift, openings: Openings) -> None:
    """The first opening becomes the shift's own."""
    opened_at = min(openings)
    shift.opened_at, shift.opening_cash = opened_at, openings[opened_at]
    shift.merged_openings = {
        time.isoformat(): cash for time, cash in openings.items() if time != opened_at
    } or None


def is_separable_time(shift: Shift, entry_time: datetime) -> bool:
    """Whether a close that has yet to arrive can move a row of `entry_time` out of `shift`."""
    return shift.merged_openings is not None and entry_time < max(get_openings(shift))


def resolve_entry_shift(context: RequestContext, shift: Shift, *, entry_time: datetime) -> Shift:
    """Return the shift that was separated from `shift` and covers `entry_time`, or else `shift`.

    A phone keeps sending the id of the shift into which its opening was merged.
    """
    if entry_time >= shift.opened_at:
        return shift
    query = select(Shift).where(
        Shift.branch_id == shift.branch_id,
        Shift.business_date == shift.business_date,
        Shift.separated_from_id == (shift.separated_from_id or shift.id),
        Shift.opened_at <= entry_time,
        Shift.closed_at >= entry_time,
    )
    return context.session.scalar(query.order_by(Shift.opened_at.desc()).limit(1)) or shift
