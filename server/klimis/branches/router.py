from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from klimis.branches import service
from klimis.branches.models import Branch
from klimis.branches.schemas import BranchCreate, BranchRead
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery, fetch_page
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter(prefix="/branches", tags=["branches"])


@router.get("")
def list_branches(page: PageQuery, database: Database) -> Page[BranchRead]:
    with database.begin_read(ANY_ROLE) as context:
        return fetch_page(
            context.session,
            select(Branch),
            page=page,
            schema=BranchRead,
            sort_columns=[Branch.created_at, Branch.id],
        )


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(BranchRead)
)
def create_branch(body: BranchCreate, response: Response, database: Database) -> BranchRead:
    with database.begin_write(ADMIN_ONLY) as context:
        branch, is_created = service.create_branch(context, values=body)
        response.status_code = get_creation_status(is_created)
        return BranchRead.model_validate(branch)


@router.get("/{branch_id}")
def get_branch(branch_id: UUID, database: Database) -> BranchRead:
    with database.begin_read(ANY_ROLE) as context:
        return BranchRead.model_validate(context.get_record(Branch, branch_id))
