from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from klimis.administration.shared_drawer import set_shared_drawer
from klimis.branches.errors import (
    BranchCodeFixedError,
    BranchHasOpenShiftError,
    LastBranchError,
    SlugTakenError,
)
from klimis.branches.models import Branch
from klimis.branches.schemas import BranchUpdate
from klimis.branches.service import require_paired_coordinates, require_unused_code
from klimis.database.context import RequestContext
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id
from klimis.shifts.models import Shift, ShiftStatus
from klimis.transactions.models import ReceiptCounter


def require_changeable_code(context: RequestContext, branch: Branch) -> None:
    counter = context.session.get(ReceiptCounter, (context.business_id, branch.id))
    if counter is not None:
        raise BranchCodeFixedError


def require_archivable_branch(context: RequestContext, branch: Branch) -> None:
    other_branch_ids = select(Branch.id).where(Branch.id != branch.id, ~Branch.archived)
    if context.session.scalar(other_branch_ids) is None:
        raise LastBranchError
    cashier_name = context.session.scalar(
        select(Shift.cashier_name).filter_by(branch_id=branch.id, status=ShiftStatus.OPEN)
    )
    if cashier_name is not None:
        raise BranchHasOpenShiftError(cashier_name=cashier_name)


def update_branch(context: RequestContext, *, branch_id: UUID, values: BranchUpdate) -> Branch:
    branch = context.get_record(Branch, branch_id)
    validate_picture_id(context, values.qris_picture_id, kind=PictureKind.QRIS)
    if values.code and values.code != branch.code:
        require_changeable_code(context, branch)
        require_unused_code(context, values.code)
    if values.archived and not branch.archived:
        require_archivable_branch(context, branch)
    if "shared_drawer" in values.model_fields_set and values.shared_drawer != branch.shared_drawer:
        set_shared_drawer(context, branch, is_shared=values.shared_drawer)
    branch.apply_changes(values.model_dump(exclude_unset=True))
    require_paired_coordinates(branch)
    try:
        context.session.flush()
    except IntegrityError as error:  # The policies hide other businesses' slugs from a query.
        raise SlugTakenError from error
    return branch
