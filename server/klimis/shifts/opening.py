"""Places an opening, which can arrive days late, among the other shifts of its drawer."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm.attributes import flag_modified

from klimis.branches.models import Branch
from klimis.clock import get_business_date, resolve_device_time
from klimis.database.context import RequestContext
from klimis.shifts.errors import ShiftBranchArchivedError
from klimis.shifts.models import Shift, ShiftStatus
from klimis.shifts.schemas import ShiftOpen
from klimis.shifts.separated_shifts import get_closing_opening, get_openings, set_openings
from klimis.shifts.service import resolve_entry_time
from klimis.staff.models import Staff


def match_same_drawer(shift: Shift) -> ColumnElement[bool]:
    """A branch has one shared drawer, and nobody opens two drawers in one branch."""
    is_own = Shift.cashier_id == shift.cashier_id
    is_same_drawer = or_(Shift.is_shared, is_own) if shift.is_shared else is_own
    return and_(Shift.branch_id == shift.branch_id, is_same_drawer)


def list_open_shifts(context: RequestContext, *, new_shift: Shift) -> Sequence[Shift]:
    """There are two while a shift that predates the shared drawer is open. The shared is first."""
    query = select(Shift).where(match_same_drawer(new_shift), Shift.status == ShiftStatus.OPEN)
    return context.session.scalars(query.order_by(Shift.is_shared.desc())).all()


def open_shift(context: RequestContext, *, values: ShiftOpen) -> Shift:
    """Return the new shift, or the shift, with another id, into which it was merged."""
    branch = context.get_record(Branch, values.branch_id)
    context.caller.require_branch(branch.id)
    if branch.archived:
        raise ShiftBranchArchivedError

    new_shift = build_shift(context, values=values, cashier_id=context.caller.staff_id)
    merged_shift = (
        find_shift_with_opening(context, new_shift)
        or find_mergeable_open_shift(context, new_shift)
        or find_enclosing_shift(context, new_shift)
        or find_overlapping_shared_shift(context, new_shift)
    )
    if merged_shift is None:
        return insert_shift(context, new_shift)
    merge_opening(new_shift, merged_shift, is_release_1_0=values.is_shared is None)
    if merged_shift.merged_openings is not None:
        context.session.execute(
            select(func.split_void_reversals(merged_shift.id, new_shift.opened_at))
        )
    return merged_shift


def merge_opening(new_shift: Shift, shift: Shift, *, is_release_1_0: bool) -> None:
    openings = get_openings(shift) | get_closing_opening(shift)
    # The count of a closed shift belongs to its last opening, so a new last one would take it over.
    if not shift.is_closed or new_shift.opened_at < max(openings):
        openings = get_openings(new_shift) | openings
    # The close of a 1.0 phone may still show that its shift ended between two openings. A later
    # app reports that itself, so only a wrong clock would separate its shift.
    is_separable = is_release_1_0 or shift.merged_openings is not None
    first_time = min(openings)
    set_openings(shift, openings if is_separable else {first_time: openings[first_time]})
    if shift.is_shared:
        # A 1.0 phone must pull the shift again, to receive it as its own.
        flag_modified(shift, "is_shared")


def find_shift_with_opening(context: RequestContext, new_shift: Shift) -> Shift | None:
    """The response to an earlier merge of `new_shift` may have been lost."""
    query = select(Shift).where(
        match_same_drawer(new_shift),
        Shift.business_date == new_shift.business_date,
        or_(Shift.closed_at.is_(None), Shift.closed_at > new_shift.opened_at),
    )
    for shift in context.session.scalars(query):
        if get_openings(shift).get(new_shift.opened_at) == new_shift.opening_cash:
            return shift
    return None


def find_mergeable_open_shift(context: RequestContext, new_shift: Shift) -> Shift | None:
    open_shifts = list_open_shifts(context, new_shift=new_shift)
    return next((shift for shift in open_shifts if is_mergeable(context, new_shift, shift)), None)


def is_mergeable(context: RequestContext, new_shift: Shift, current_shift: Shift) -> bool:
    is_overlapping = new_shift.closed_at is None or new_shift.closed_at > current_shift.opened_at
    return is_overlapping and has_continuous_cash(context, new_shift, current_shift)


def has_continuous_cash(context: RequestContext, shift: Shift, other_shift: Shift) -> bool:
    """The drawer's cash can be replaced, with no record, overnight and after each close."""
    if shift.business_date != other_shift.business_date:
        return False
    earlier_time, later_time = sorted([shift.opened_at, other_shift.opened_at])
    is_closed_between = exists().where(
        match_same_drawer(shift),
        Shift.is_shared == other_shift.is_shared,
        Shift.business_date == shift.business_date,
        Shift.closed_at > earlier_time,
        Shift.closed_at <= later_time,
    )
    return not context.session.scalar(select(is_closed_between))


def find_enclosing_shift(context: RequestContext, new_shift: Shift) -> Shift | None:
    """Return the ended shift whose count includes the cash of `new_shift`."""
    if new_shift.closed_at is not None:
        return None
    query = select(Shift).where(
        match_same_drawer(new_shift),
        Shift.business_date == new_shift.business_date,
        Shift.opened_at <= new_shift.opened_at,
        Shift.closed_at > new_shift.opened_at,
        # Before an Admin's close, the cashier may have closed offline and begun the next shift.
        func.coalesce(Shift.closed_by_id, Shift.cashier_id) == Shift.cashier_id,
    )
    return context.session.scalar(query.order_by(Shift.opened_at.desc()).limit(1))


def find_overlapping_shared_shift(context: RequestContext, new_shift: Shift) -> Shift | None:
    """Whoever counted a shared drawer has also counted the cash of a colleague who was offline."""
    if not new_shift.is_shared:
        return None
    query = select(Shift).where(
        Shift.is_shared,
        Shift.branch_id == new_shift.branch_id,
        Shift.business_date == new_shift.business_date,
        Shift.closed_at > new_shift.opened_at,
    )
    shift = context.session.scalar(query.order_by(Shift.closed_at).limit(1))
    return shift if shift and is_mergeable(context, new_shift, shift) else None


def is_opening_shared(values: ShiftOpen, branch: Branch) -> bool:
    """An offline device has used the drawer according to the setting that it last pulled."""
    if values.is_shared is None:
        return branch.shared_drawer
    return values.is_shared and (branch.shared_drawer or branch.was_drawer_shared)


def build_shift(context: RequestContext, *, values: ShiftOpen, cashier_id: UUID) -> Shift:
    branch = context.get_record(Branch, values.branch_id)
    opened_at = resolve_device_time(values.opened_at)
    is_finished = values.closed_at is not None or branch.archived
    shift = Shift(
        business_id=context.business_id,
        id=values.id,
        branch_id=branch.id,
        cashier_id=cashier_id,
        cashier_name=context.get_record(Staff, cashier_id).name,
        is_shared=is_opening_shared(values, branch),
        status=ShiftStatus.UNCOUNTED if is_finished else ShiftStatus.OPEN,
        business_date=get_business_date(opened_at, branch.time_zone),
        opened_at=opened_at,
        opening_cash=values.opening_cash,
    )
    if values.closed_at:
        shift.closed_at = resolve_entry_time(shift, values.closed_at)
    return shift


def insert_shift(context: RequestContext, new_shift: Shift) -> Shift:
    """Store `new_shift` on its own. Of a drawer's two open shifts, only one stays open."""
    if new_shift.status is ShiftStatus.OPEN:
        open_shifts = list_open_shifts(context, new_shift=new_shift)
        is_successor = all(
            new_shift.opened_at > shift.opened_at
            and not has_continuous_cash(context, new_shift, shift)
            for shift in open_shifts
        )
        for finished_shift in open_shifts if is_successor else [new_shift]:
            finished_shift.status = ShiftStatus.UNCOUNTED
        context.session.flush()
    context.session.add(new_shift)
    context.session.flush()
    return new_shift
