"""Separates a finished shift of a 1.0 phone from the later one into which it was merged.

Release 1.0 does not say that a shift has ended when it sends the opening. Only its close does.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from klimis.database.context import RequestContext
from klimis.shift_closing.closing_summaries import get_closing_summaries, set_closing_summaries
from klimis.shift_closing.summary import update_adjusted_summary
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.separated_shifts import (
    Openings,
    get_openings,
    is_separable_time,
    resolve_entry_shift,
    set_openings,
)
from klimis.staff.models import Staff


def resolve_closed_shift(
    context: RequestContext, named_shift: Shift, *, closed_at: datetime, cashier_id: UUID
) -> Shift:
    """Return the shift that ended at `closed_at`: `named_shift`, or one that was merged into it."""
    shift = resolve_entry_shift(context, named_shift, entry_time=closed_at)
    is_separable = closed_at >= shift.opened_at and is_separable_time(shift, closed_at)
    if not is_separable or not shift.is_usable_by(cashier_id):
        return shift
    if shift.is_closed:
        return separate_closed_shift(context, shift, closed_at=closed_at, cashier_id=cashier_id)
    return separate_shift(context, shift, closed_at=closed_at, cashier_id=cashier_id)


def separate_closed_shift(
    context: RequestContext, shift: Shift, *, closed_at: datetime, cashier_id: UUID
) -> Shift:
    """`shift` keeps its count, and the adjustments of the entries that stay."""
    summaries = get_closing_summaries(shift)
    reopen_shift(context, shift)
    earlier_shift = separate_shift(context, shift, closed_at=closed_at, cashier_id=cashier_id)

    set_closing_summaries(shift, summaries)
    shift.status = ShiftStatus.CLOSED
    update_adjusted_summary(context, shift)
    return earlier_shift


def separate_shift(
    context: RequestContext, shift: Shift, *, closed_at: datetime, cashier_id: UUID
) -> Shift:
    """Return a new shift with the openings until `closed_at`, and their entries."""
    openings = get_openings(shift).items()
    earlier_openings = {time: cash for time, cash in openings if time <= closed_at}
    later_openings = {time: cash for time, cash in openings if time > closed_at}

    earlier_shift = insert_earlier_shift(context, shift, earlier_openings, cashier_id=cashier_id)
    next_opened_at = min(later_openings)
    context.session.execute(
        select(func.move_shift_entries(shift.id, earlier_shift.id, next_opened_at))
    )
    set_openings(shift, later_openings)
    return earlier_shift


def insert_earlier_shift(
    context: RequestContext, shift: Shift, openings: Openings, *, cashier_id: UUID
) -> Shift:
    earlier_shift = Shift(
        business_id=shift.business_id,
        separated_from_id=shift.separated_from_id or shift.id,
        branch_id=shift.branch_id,
        cashier_id=cashier_id,
        cashier_name=context.get_record(Staff, cashier_id).name,
        is_shared=shift.is_shared,
        status=ShiftStatus.UNCOUNTED,
        business_date=shift.business_date,
    )
    set_openings(earlier_shift, openings)
    context.session.add(earlier_shift)
    context.session.flush()
    return earlier_shift


def reopen_shift(context: RequestContext, shift: Shift) -> None:
    """The summary of a merged shift includes entries that the separated shift is about to count."""
    context.session.execute(select(func.reopen_merged_shift(shift.id)))
    context.session.refresh(shift)
