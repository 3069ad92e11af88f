"""An Admin's corrections of attendance times."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from klimis.attendance.errors import (
    AttendanceOverlapError,
    ClockOutRequiredError,
    FutureClockOutError,
    InvalidClockInError,
    InvalidDurationError,
)
from klimis.attendance.models import Attendance, AttendanceCorrection, AttendanceStatus
from klimis.attendance.schemas import AttendanceCorrectionCreate
from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time
from klimis.database.context import RequestContext
from klimis.limits import MAX_CORRECTED_HOURS

# Records whose business dates are further apart cannot overlap, whatever their time zones.
OVERLAP_SEARCH_RANGE = timedelta(days=3)


def validate_clock_in(record: Attendance, *, clock_in: datetime, time_zone: str) -> None:
    """Keep the record on its business date, which a payslip may have counted already."""
    is_same_date = get_business_date(clock_in, time_zone) == record.business_date
    if not is_same_date or clock_in > get_current_time():
        raise InvalidClockInError


def validate_clock_out(*, clock_in: datetime, clock_out: datetime) -> None:
    if not clock_in <= clock_out <= clock_in + timedelta(hours=MAX_CORRECTED_HOURS):
        raise InvalidDurationError(max_hours=MAX_CORRECTED_HOURS)
    if clock_out > get_current_time():
        raise FutureClockOutError


def reject_overlap(
    context: RequestContext, *, record: Attendance, values: AttendanceCorrectionCreate
) -> None:
    overlaps_other_record = exists().where(
        Attendance.staff_id == record.staff_id,
        Attendance.business_date.between(
            record.business_date - OVERLAP_SEARCH_RANGE, record.business_date + OVERLAP_SEARCH_RANGE
        ),
        Attendance.id != record.id,
        Attendance.clock_in < (values.clock_out or get_current_time()),
        func.coalesce(Attendance.clock_out, Attendance.clock_in) > values.clock_in,
    )
    if context.session.scalar(select(overlaps_other_record)):
        raise AttendanceOverlapError


def correct_attendance(
    context: RequestContext, *, attendance_id: UUID, values: AttendanceCorrectionCreate
) -> Attendance:
    record = context.get_record(Attendance, attendance_id)
    branch = context.get_record(Branch, record.branch_id)
    validate_clock_in(record, clock_in=values.clock_in, time_zone=branch.time_zone)
    if values.clock_out:
        validate_clock_out(clock_in=values.clock_in, clock_out=values.clock_out)
    elif record.status is not AttendanceStatus.OPEN:
        raise ClockOutRequiredError
    reject_overlap(context, record=record, values=values)

    correction = AttendanceCorrection(
        previous_clock_in=record.clock_in,
        previous_clock_out=record.clock_out,
        reason=values.reason,
        corrected_by_id=context.caller.staff_id,
    )
    record.corrections.append(correction)
    record.clock_in = values.clock_in
    record.clock_out = values.clock_out
    record.missing_clock_out = False
    context.session.flush()
    return record
