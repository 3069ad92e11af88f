from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from klimis.cash_movements.models import CashMovement
from klimis.clock import resolve_device_time
from klimis.database.context import RequestContext
from klimis.roles import ADMIN_OR_CASHIER, Role
from klimis.shift_closing.closing_summaries import (
    calculate_closing_summaries,
    set_closing_summaries,
)
from klimis.shift_closing.unmerging import resolve_closed_shift
from klimis.shifts import errors
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftClose
from klimis.shifts.service import get_shift
from klimis.staff.models import Staff
from klimis.transactions.models import Transaction


def close_shift(context: RequestContext, *, values: ShiftClose) -> Shift:
    """Close the shift. Repeating a close with the same count returns the stored shift."""
    closed_at = resolve_device_time(values.closed_at)
    named_shift = get_shift(context, shift_id=values.shift_id)
    shift = resolve_closed_shift(
        context, named_shift, closed_at=closed_at, cashier_id=context.caller.staff_id
    )
    if shift.is_closed:
        if shift.counted_cash != values.counted_cash:
            raise errors.ShiftClosedError
        return shift

    if not shift.is_usable_by(context.caller.staff_id) and not values.reason:
        raise errors.CloseReasonRequiredError(cashier_name=shift.cashier_name)
    mark_shift_closed(
        context,
        shift=shift,
        counted_cash=values.counted_cash,
        left_cash=values.left_cash,
        closed_at=closed_at,
        reason=values.reason or None,
    )
    context.session.flush()
    return shift


def mark_shift_closed(
    context: RequestContext,
    *,
    shift: Shift,
    counted_cash: int,
    left_cash: int | None,
    closed_at: datetime,
    reason: str | None = None,
) -> None:
    if closed_at < shift.opened_at:
        # The device's clock was set back, so `closed_at` cannot tell which entries were counted.
        closed_at = find_last_entry_time(context, shift)
    shift.counted_at = closed_at
    if shift.is_shared:
        shift.member_ids = list_member_ids(context, shift)
    # The summary's queries come first: they flush, and a closed row accepts no second closing.
    summaries = calculate_closing_summaries(context, shift, counted_cash=counted_cash)
    set_closing_summaries(shift, summaries)
    shift.status = ShiftStatus.CLOSED
    shift.counted_cash = counted_cash
    shift.left_cash = None if left_cash is None else min(left_cash, counted_cash)
    # An uncounted shift may already have its closing time.
    shift.closed_at = shift.closed_at or closed_at
    shift.closed_by_id = context.caller.staff_id
    shift.close_reason = reason


def list_member_ids(context: RequestContext, shift: Shift) -> list[UUID]:
    """Return the staff who can sell in the shift's branch. On a counter, an Admin is a cashier."""
    return [
        staff.id
        for staff in context.session.scalars(select(Staff).where(Staff.role.in_(ADMIN_OR_CASHIER)))
        if staff.role is Role.ADMIN or shift.branch_id in staff.branch_ids
    ]


def find_last_entry_time(context: RequestContext, shift: Shift) -> datetime:
    """Return the time of the shift's last sale or cash movement, or else of its opening."""
    last_times = [
        select(func.max(model.created_at)).where(model.shift_id == shift.id).scalar_subquery()
        for model in (Transaction, CashMovement)
    ]
    query: Select[datetime] = select(func.greatest(shift.opened_at, *last_times))
    return context.session.scalars(query).one()
