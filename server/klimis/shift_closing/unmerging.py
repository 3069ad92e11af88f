"""Separates a finished shift of a 1.0 phone from the later one into which it was merged.

Release 1.0 does not say that a shift has ended when it sends the opening. Only its close does.
"""

from datetime import datetime

from sqlalchemy import func, select

from klimis.database.context import RequestContext
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.separated_shifts import build_separated_shift_id


def resolve_closed_shift(context: RequestContext, shift: Shift, *, closed_at: datetime) -> Shift:
    """Return the shift that ended at `closed_at`: `shift`, or one that was merged into it."""
    if closed_at < shift.opened_at:
        # The phone may be repeating its close.
        return context.find_record(Shift, build_separated_shift_id(shift, closed_at)) or shift
    if shift.is_closed or not shift.is_usable_by(context.caller.staff_id):
        return shift
    if shift.later_opened_at is None or shift.later_opening_cash is None:
        return shift
    if closed_at >= shift.later_opened_at:
        return shift

    earlier_shift = split_off_entries(context, shift, closed_at=closed_at)
    shift.opened_at, shift.opening_cash = shift.later_opened_at, shift.later_opening_cash
    shift.later_opened_at = shift.later_opening_cash = None
    return earlier_shift


def split_off_entries(context: RequestContext, shift: Shift, *, closed_at: datetime) -> Shift:
    earlier_shift = Shift(
        business_id=shift.business_id,
        id=build_separated_shift_id(shift, closed_at),
        branch_id=shift.branch_id,
        cashier_id=context.caller.staff_id,
        cashier_name=context.caller.name,
        is_shared=shift.is_shared,
        status=ShiftStatus.UNCOUNTED,
        business_date=shift.business_date,
        opened_at=shift.opened_at,
        opening_cash=shift.opening_cash,
    )
    context.session.add(earlier_shift)
    context.session.flush()
    context.session.execute(select(func.move_shift_entries(shift.id, earlier_shift.id, closed_at)))
    return earlier_shift
