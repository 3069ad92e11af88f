from collections.abc import Collection
from itertools import count
from uuid import UUID

from sqlalchemy import select

from klimis.branches.errors import (
    BranchCodeFixedError,
    BranchCodeTakenError,
    BranchHasOpenShiftError,
    LastBranchError,
    UnpairedCoordinatesError,
)
from klimis.branches.models import Branch
from klimis.branches.schemas import BranchCreate, BranchUpdate
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.shifts.models import Shift, ShiftStatus
from klimis.transactions.models import ReceiptCounter


def require_known_branches(context: RequestContext, *, branch_ids: Collection[UUID]) -> None:
    if not set(branch_ids) <= set(context.session.scalars(select(Branch.id))):
        raise NotFoundError


def generate_branch_code(context: RequestContext) -> str:
    used_codes = set(context.session.scalars(select(Branch.code)))
    candidates = (f"B{number}" for number in count(len(used_codes) + 1))
    return next(code for code in candidates if code not in used_codes)


def require_unused_code(context: RequestContext, code: str) -> None:
    branch_name = context.session.scalar(select(Branch.name).where(Branch.code == code))
    if branch_name is not None:
        raise BranchCodeTakenError(branch_name=branch_name)


def require_changeable_code(context: RequestContext, branch: Branch) -> None:
    counter = context.session.get(ReceiptCounter, (context.business_id, branch.id))
    if counter is not None:
        raise BranchCodeFixedError


def require_paired_coordinates(branch: Branch) -> None:
    if (branch.lat is None) != (branch.lng is None):
        raise UnpairedCoordinatesError


def require_archivable_branch(context: RequestContext, branch: Branch) -> None:
    other_branch_ids = select(Branch.id).where(Branch.id != branch.id, ~Branch.archived)
    if context.session.scalar(other_branch_ids) is None:
        raise LastBranchError
    cashier_name = context.session.scalar(
        select(Shift.cashier_name).filter_by(branch_id=branch.id, status=ShiftStatus.OPEN)
    )
    if cashier_name is not None:
        raise BranchHasOpenShiftError(cashier_name=cashier_name)


def create_branch(context: RequestContext, *, values: BranchCreate) -> tuple[Branch, bool]:
    """Return the branch with `values.id`, and whether this call created it."""
    if stored_branch := context.find_record(Branch, values.id):
        return stored_branch, False

    code = values.code or generate_branch_code(context)
    require_unused_code(context, code)
    branch = Branch(business_id=context.business_id, **values.model_dump() | {"code": code})
    require_paired_coordinates(branch)
    context.session.add(branch)
    context.session.flush()
    return branch, True


def update_branch(context: RequestContext, *, branch_id: UUID, values: BranchUpdate) -> Branch:
    branch = context.get_record(Branch, branch_id)
    if values.code and values.code != branch.code:
        require_changeable_code(context, branch)
        require_unused_code(context, values.code)
    if values.archived and not branch.archived:
        require_archivable_branch(context, branch)
    branch.apply_changes(values.model_dump(exclude_unset=True))
    require_paired_coordinates(branch)
    context.session.flush()
    return branch
