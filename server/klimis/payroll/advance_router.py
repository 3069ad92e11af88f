from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.payroll import advances, queries
from klimis.payroll.schemas import AdvanceCreate, AdvanceRead, AdvanceVoid
from klimis.roles import ADMIN_ONLY, ANY_ROLE

router = APIRouter()


@router.get("/staff/{staff_id}/advances")
def list_advances(staff_id: UUID, page: PageQuery, database: Database) -> Page[AdvanceRead]:
    """List the advances from outside a drawer. Those from a drawer are payouts."""
    with database.begin_read(ANY_ROLE) as context:
        payee = queries.get_payee(context, staff_id=staff_id)
        return queries.list_advances(context, payee=payee, page=page)


@router.post(
    "/staff/{staff_id}/advances",
    status_code=HTTPStatus.CREATED,
    responses=build_duplicate_response_spec(AdvanceRead),
)
def create_advance(
    staff_id: UUID, body: AdvanceCreate, response: Response, database: Database
) -> AdvanceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        advance, is_created = advances.create_advance(context, staff_id=staff_id, values=body)
        response.status_code = get_creation_status(is_created)
        return AdvanceRead.model_validate(advance)


@router.post("/advances/{advance_id}/void")
def void_advance(advance_id: UUID, body: AdvanceVoid, database: Database) -> AdvanceRead:
    with database.begin_write(ADMIN_ONLY) as context:
        advance = advances.void_advance(context, advance_id=advance_id, reason=body.reason)
        return AdvanceRead.model_validate(advance)
