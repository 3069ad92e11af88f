from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from klimis.history_filter import HistoryQuery
from klimis.http.creation import describe_repeat, get_creation_status
from klimis.http.dependencies import ADMIN_OR_CASHIER, Database
from klimis.pagination import Page, PageQuery
from klimis.shifts import service
from klimis.shifts.detail import build_shift_detail
from klimis.shifts.models import ShiftStatus
from klimis.shifts.schemas import ShiftClose, ShiftDetailRead, ShiftOpen, ShiftRead

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.post("/open", status_code=HTTPStatus.CREATED, responses=describe_repeat(ShiftDetailRead))
def open_shift(body: ShiftOpen, response: Response, database: Database) -> ShiftDetailRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        shift, is_created = service.open_shift(context, values=body)
        response.status_code = get_creation_status(is_created)
        return build_shift_detail(context, shift)


@router.post("/close")
def close_shift(body: ShiftClose, database: Database) -> ShiftDetailRead:
    with database.begin_write(ADMIN_OR_CASHIER) as context:
        return build_shift_detail(context, service.close_shift(context, values=body))


@router.get("")
def list_shifts(
    history_filter: HistoryQuery,
    page: PageQuery,
    database: Database,
    status: ShiftStatus | None = None,
) -> Page[ShiftRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return service.list_shifts(context, history_filter=history_filter, status=status, page=page)


@router.get("/{shift_id}")
def get_shift(shift_id: UUID, database: Database) -> ShiftDetailRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return build_shift_detail(context, service.get_shift(context, shift_id=shift_id))
