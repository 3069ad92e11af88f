from uuid import UUID

from fastapi import APIRouter

from klimis.branches.history_filter import HistoryQuery
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_OR_CASHIER
from klimis.shift_details.last_closing import LastClosingRead, find_last_closing
from klimis.shift_details.schemas import ShiftDetailRead
from klimis.shift_details.service import build_shift_detail
from klimis.shifts import service
from klimis.shifts.models import ShiftStatus
from klimis.shifts.schemas import ShiftRead

router = APIRouter(prefix="/shifts", tags=["shifts"])


@router.get("")
def list_shifts(
    history_filter: HistoryQuery,
    page: PageQuery,
    database: Database,
    status: ShiftStatus | None = None,
) -> Page[ShiftRead]:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return service.list_shifts(context, history_filter=history_filter, status=status, page=page)


@router.get("/last-closing")
def get_last_closing(branch: UUID, database: Database) -> LastClosingRead | None:
    """Return what the drawer was left with, or null before the branch's first closing."""
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return find_last_closing(context, branch_id=branch)


@router.get("/{shift_id}")
def get_shift(shift_id: UUID, database: Database) -> ShiftDetailRead:
    with database.begin_read(ADMIN_OR_CASHIER) as context:
        return build_shift_detail(context, service.get_shift(context, shift_id=shift_id))
