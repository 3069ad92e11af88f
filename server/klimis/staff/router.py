from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery, fetch_page
from klimis.roles import ADMIN_ONLY, ANY_ROLE
from klimis.staff import service
from klimis.staff.models import Staff
from klimis.staff.schemas import StaffCreate, StaffRead, serialize_staff

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(page: PageQuery, database: Database) -> Page[StaffRead]:
    with database.begin_read(ANY_ROLE) as context:
        staff_page = fetch_page(
            context.session,
            select(Staff),
            page=page,
            schema=StaffRead,
            sort_columns=[Staff.created_at, Staff.id],
        )
        items = [serialize_staff(staff, context.caller.role) for staff in staff_page.items]
        return Page(items=items, next_cursor=staff_page.next_cursor)


@router.post("", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(StaffRead))
def create_staff(body: StaffCreate, response: Response, database: Database) -> StaffRead:
    """Adds someone by name alone. `POST /auth/invite` gives them an account later."""
    with database.begin_write(ADMIN_ONLY) as context:
        staff, is_created = service.create_staff(context, values=body)
        response.status_code = get_creation_status(is_created)
        return serialize_staff(staff, context.caller.role)


@router.get("/{staff_id}")
def get_staff(staff_id: UUID, database: Database) -> StaffRead:
    with database.begin_read(ANY_ROLE) as context:
        return serialize_staff(context.get_record(Staff, staff_id), context.caller.role)
