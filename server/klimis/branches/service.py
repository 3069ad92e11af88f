from collections.abc import Collection
from itertools import count
from uuid import UUID

from sqlalchemy import select

from klimis.branches.errors import (
    BranchCodeTakenError,
    UnpairedCoordinatesError,
)
from klimis.branches.models import Branch
from klimis.branches.schemas import BranchCreate
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.pictures.models import PictureKind
from klimis.pictures.service import validate_picture_id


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


def require_paired_coordinates(branch: Branch) -> None:
    if (branch.lat is None) != (branch.lng is None):
        raise UnpairedCoordinatesError


def create_branch(context: RequestContext, *, values: BranchCreate) -> tuple[Branch, bool]:
    """Return the branch with `values.id`, and whether this call created it."""
    if stored_branch := context.find_record(Branch, values.id):
        return stored_branch, False

    validate_picture_id(context, values.qris_picture_id, kind=PictureKind.QRIS)
    code = values.code or generate_branch_code(context)
    require_unused_code(context, code)
    branch = Branch(business_id=context.business_id, **values.model_dump() | {"code": code})
    require_paired_coordinates(branch)
    context.session.add(branch)
    context.session.flush()
    return branch, True
