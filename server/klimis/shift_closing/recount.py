"""Decides which of a closed shift's two counts applies."""

from datetime import datetime

from sqlalchemy import exists, select

from klimis.database.context import RequestContext
from klimis.shifts.models import Shift
from klimis.shifts.opening import match_same_drawer


def should_apply_recount(context: RequestContext, shift: Shift, *, recounted_at: datetime) -> bool:
    """The later count applies, unless it found the cash of the drawer's next shift."""
    if shift.counted_at is None or recounted_at < shift.opened_at:
        return False
    earlier_time, later_time = sorted([shift.counted_at, recounted_at])
    is_opened_between = exists().where(
        match_same_drawer(shift),
        Shift.id != shift.id,
        Shift.opened_at >= earlier_time,
        Shift.opened_at < later_time,
    )
    if context.session.scalar(select(is_opened_between)):
        return recounted_at < shift.counted_at
    return recounted_at > shift.counted_at
