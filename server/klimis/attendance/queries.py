from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, select, text
from sqlalchemy.orm import selectinload

from klimis.attendance.lookup import find_open_record
from klimis.attendance.models import MAX_OPEN_DURATION, Attendance
from klimis.attendance.schemas import AttendanceRead, AttendanceSummaryRead, OpenAttendanceRead
from klimis.branches.history_filter import HistoryFilter, apply_history_filter
from klimis.branches.lookup import get_active_branch
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.pagination import Page, PageRequest, fetch_page

OPEN_RECORDS_QUERY = text("SELECT * FROM list_open_attendance(:min_clock_in)")


def select_records(context: RequestContext) -> Select[Attendance]:
    """Limit a counter to its branch. No policy does, since a clock-in must check every branch."""
    query = select(Attendance)
    if context.caller.is_counter:
        return query.where(Attendance.branch_id.in_(context.caller.branch_ids))
    return query


def list_attendance(
    context: RequestContext,
    *,
    history_filter: HistoryFilter,
    staff_id: UUID | None,
    open_only: bool,
    page: PageRequest,
) -> Page[AttendanceRead]:
    """Return the matching records, newest first. Policies limit a non-Admin to their own."""
    query = select_records(context).options(selectinload(Attendance.corrections))
    query = apply_history_filter(context, query, history_filter)
    if staff_id:
        query = query.where(Attendance.staff_id == staff_id)
    if open_only:
        query = query.filter_by(clock_out=None, missing_clock_out=False).where(
            Attendance.clock_in >= get_current_time() - MAX_OPEN_DURATION
        )
    return fetch_page(
        context.session,
        query,
        page=page,
        schema=AttendanceRead,
        sort_columns=[Attendance.business_date, Attendance.clock_in, Attendance.id],
        descending=True,
    )


def summarize_own_attendance(
    context: RequestContext, *, from_date: date, to_date: date
) -> AttendanceSummaryRead:
    query = select_records(context).where(
        Attendance.staff_id == context.caller.staff_id,
        Attendance.business_date.between(from_date, to_date),
    )
    records = context.session.scalars(query).all()
    open_record = find_open_record(context)
    return AttendanceSummaryRead(
        open_record=AttendanceRead.model_validate(open_record) if open_record else None,
        day_count=len({record.business_date for record in records}),
        worked_minutes=sum(record.worked_minutes for record in records),
    )


def list_clocked_in_barbers(context: RequestContext, *, branch_id: UUID) -> list[UUID]:
    branch = get_active_branch(context, branch_id=branch_id)
    min_clock_in = get_current_time() - MAX_OPEN_DURATION
    query = select(func.list_clocked_in_barbers(branch.id, min_clock_in))
    return list(context.session.scalars(query))


def list_open_attendance(context: RequestContext) -> list[OpenAttendanceRead]:
    """Return the open records of the caller, a counter's operators, and their branches' barbers."""
    min_clock_in = get_current_time() - MAX_OPEN_DURATION
    rows = context.session.execute(OPEN_RECORDS_QUERY, {"min_clock_in": min_clock_in})
    return [OpenAttendanceRead.model_validate(row) for row in rows]
