from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from klimis.attendance import corrections, queries, service
from klimis.attendance.schemas import (
    AttendanceCorrectionCreate,
    AttendanceCreate,
    AttendanceRead,
    AttendanceSummaryRead,
    ClockedInBarbersRead,
    ClockRequest,
)
from klimis.branches.history_filter import HistoryQuery
from klimis.http.creation import build_duplicate_response_spec, get_creation_status
from klimis.http.dependencies import Database
from klimis.pagination import Page, PageQuery
from klimis.roles import ADMIN_ONLY, ANY_ROLE
from klimis.schemas import BusinessDate

router = APIRouter(prefix="/attendance", tags=["attendance"])


@router.post(
    "/clock",
    status_code=HTTPStatus.CREATED,
    responses={HTTPStatus.OK: {"model": AttendanceRead, "description": "A clock-out or a retry"}},
)
def clock_attendance(body: ClockRequest, database: Database, response: Response) -> AttendanceRead:
    with database.begin_write(ANY_ROLE, notify_everybody=False) as context:
        record, is_created = service.store_clock_entry(context, values=body)
        response.status_code = get_creation_status(is_created)
        return AttendanceRead.model_validate(record)


@router.post(
    "", status_code=HTTPStatus.CREATED, responses=build_duplicate_response_spec(AttendanceRead)
)
def add_missed_day(
    body: AttendanceCreate, database: Database, response: Response
) -> AttendanceRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        record, is_created = corrections.add_missed_day(context, values=body)
        response.status_code = get_creation_status(is_created)
        return AttendanceRead.model_validate(record)


@router.get("")
def list_attendance(
    history_filter: HistoryQuery,
    page: PageQuery,
    database: Database,
    staff: UUID | None = None,
    open_only: Annotated[bool, Query(alias="openOnly")] = False,
) -> Page[AttendanceRead]:
    with database.begin_read(ANY_ROLE) as context:
        return queries.list_attendance(
            context,
            history_filter=history_filter,
            staff_id=staff,
            open_only=open_only,
            page=page,
        )


@router.get("/summary")
def summarize_own_attendance(
    from_date: Annotated[BusinessDate, Query(alias="from")],
    to_date: Annotated[BusinessDate, Query(alias="to")],
    database: Database,
) -> AttendanceSummaryRead:
    with database.begin_read(ANY_ROLE) as context:
        return queries.summarize_own_attendance(context, from_date=from_date, to_date=to_date)


@router.get("/clocked-in-barbers")
def list_clocked_in_barbers(branch: UUID, database: Database) -> ClockedInBarbersRead:
    with database.begin_read(ANY_ROLE) as context:
        barber_ids = queries.list_clocked_in_barbers(context, branch_id=branch)
        return ClockedInBarbersRead(barber_ids=barber_ids)


@router.post("/{attendance_id}/corrections", status_code=HTTPStatus.CREATED)
def correct_attendance(
    attendance_id: UUID, body: AttendanceCorrectionCreate, database: Database
) -> AttendanceRead:
    with database.begin_write(ADMIN_ONLY, notify_everybody=False) as context:
        record = corrections.correct_attendance(context, attendance_id=attendance_id, values=body)
        return AttendanceRead.model_validate(record)
