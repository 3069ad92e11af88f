from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from klimis.branches.history_filter import HistoryFilter, apply_history_filter
from klimis.branches.models import Branch
from klimis.clock import get_business_date, resolve_device_time
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.shifts import errors
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftOpen, ShiftRead
from klimis.staff.models import Staff


def get_shift(context: RequestContext, *, shift_id: UUID) -> Shift:
    shift = context.find_record(Shift, shift_id)
    if shift is None:
        raise errors.ShiftNotFoundError
    return shift


def find_open_shift(context: RequestContext, *, cashier_id: UUID, branch_id: UUID) -> Shift | None:
    return context.session.scalar(
        select(Shift).filter_by(cashier_id=cashier_id, branch_id=branch_id, status=ShiftStatus.OPEN)
    )


def require_shift_owner(shift: Shift, staff_id: UUID) -> None:
    if shift.cashier_id != staff_id:
        raise errors.ShiftNotOwnedError(cashier_name=shift.cashier_name)


def require_writable_shift(context: RequestContext, shift: Shift) -> None:
    """Raise unless the caller may add a sale or a cash movement to `shift`."""
    require_shift_owner(shift, context.caller.staff_id)
    context.caller.require_branch(shift.branch_id)
    if shift.is_closed:
        raise errors.ShiftClosedError


def open_shift(context: RequestContext, *, values: ShiftOpen) -> Shift:
    branch = context.get_record(Branch, values.branch_id)
    context.caller.require_branch(branch.id)
    if branch.archived:
        raise errors.ShiftBranchArchivedError
    cashier_id = context.caller.staff_id
    if other := find_open_shift(context, cashier_id=cashier_id, branch_id=branch.id):
        raise errors.ShiftAlreadyOpenError(shift_id=other.id, opening_cash=other.opening_cash)

    opened_at = resolve_device_time(values.opened_at)
    shift = build_shift(context, values=values, cashier_id=cashier_id, opened_at=opened_at)
    context.session.add(shift)
    context.session.flush()
    return shift


def build_shift(
    context: RequestContext, *, values: ShiftOpen, cashier_id: UUID, opened_at: datetime
) -> Shift:
    branch = context.get_record(Branch, values.branch_id)
    return Shift(
        business_id=context.business_id,
        id=values.id,
        branch_id=branch.id,
        cashier_id=cashier_id,
        cashier_name=context.get_record(Staff, cashier_id).name,
        business_date=get_business_date(opened_at, branch.time_zone),
        opened_at=opened_at,
        opening_cash=values.opening_cash,
    )


def list_shifts(
    context: RequestContext,
    *,
    history_filter: HistoryFilter,
    status: ShiftStatus | None,
    page: PageRequest,
) -> Page[ShiftRead]:
    """Return the matching shifts, newest first. A policy limits a cashier to their own."""
    query = apply_history_filter(context, select(Shift), history_filter)
    if status:
        query = query.where(Shift.status == status)
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=ShiftRead,
        sort_columns=[Shift.business_date, Shift.opened_at, Shift.id],
        descending=True,
    )
