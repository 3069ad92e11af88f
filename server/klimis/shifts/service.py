from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from klimis.branches.history_filter import HistoryFilter, apply_history_filter
from klimis.clock import resolve_device_time
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, fetch_page
from klimis.shifts import errors
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftRead
from klimis.shifts.separated_shifts import resolve_entry_shift


def get_shift(context: RequestContext, *, shift_id: UUID) -> Shift:
    shift = context.find_record(Shift, shift_id)
    if shift is None:
        raise errors.ShiftNotFoundError
    return shift


def require_writable_shift(
    context: RequestContext, shift: Shift, *, device_time: datetime | None
) -> None:
    """Raise unless the caller may add a sale or a cash movement of `device_time` to `shift`."""
    if not shift.is_usable_by(context.caller.staff_id):
        raise errors.ShiftNotOwnedError(cashier_name=shift.cashier_name)
    context.caller.require_branch(shift.branch_id)
    if resolve_entry_shift(context, shift, entry_time=resolve_device_time(device_time)).is_closed:
        raise errors.ShiftClosedError


def resolve_entry_time(shift: Shift, device_time: datetime | None) -> datetime:
    """Return the time of an entry of `shift`, which is never before its opening."""
    return max(resolve_device_time(device_time), shift.opened_at)


def list_shifts(
    context: RequestContext,
    *,
    history_filter: HistoryFilter,
    status: ShiftStatus | None,
    page: PageRequest,
) -> Page[ShiftRead]:
    """Return the matching shifts, newest first. A policy limits a cashier to their drawers."""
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
