"""An Admin's changes to attendance: corrected times, and days without a clock-in."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from klimis.attendance.errors import (
    AttendanceOverlapError,
    ClockOutRequiredError,
    FutureClockInError,
    FutureClockOutError,
    InvalidClockInError,
    InvalidDurationError,
)
from klimis.attendance.models import (
    OVERLAP_SEARCH_RANGE,
    Attendance,
    AttendanceCorrection,
    AttendanceStatus,
)
from klimis.attendance.schemas import AttendanceCorrectionCreate, AttendanceCreate
from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time
from klimis.database.context import RequestContext
from klimis.limits import MAX_CORRECTED_HOURS
from klimis.staff.models import Staff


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
    context: RequestContext, *, record: Attendance, clock_in: datetime, clock_out: datetime | None
) -> None:
    """Raise if `record`, with these times, would overlap another record of its person."""
    query = select(Attendance).where(
        Attendance.staff_id == record.staff_id,
        Attendance.business_date.between(
            record.business_date - OVERLAP_SEARCH_RANGE, record.business_date + OVERLAP_SEARCH_RANGE
        ),
        Attendance.id != record.id,
    )
    end_time = clock_out or get_current_time()
    for other_record in context.session.scalars(query):
        if other_record.clock_in < end_time and other_record.end_time > clock_in:
            raise AttendanceOverlapError


def add_missed_day(context: RequestContext, *, values: AttendanceCreate) -> tuple[Attendance, bool]:
    """Return the record with `values.id`, and whether this call created it."""
    if stored_record := context.find_record(Attendance, values.id):
        return stored_record, False

    context.get_record(Staff, values.staff_id)
    branch = get_active_branch(context, branch_id=values.branch_id)
    if values.clock_in > get_current_time():
        raise FutureClockInError
    validate_clock_out(clock_in=values.clock_in, clock_out=values.clock_out)
    record = Attendance(
        business_id=context.business_id,
        business_date=get_business_date(values.clock_in, branch.time_zone),
        added_by_id=context.caller.staff_id,
        **values.model_dump(),
    )
    reject_overlap(context, record=record, clock_in=values.clock_in, clock_out=values.clock_out)
    context.session.add(record)
    context.session.flush()
    return record, True


def is_repeated_correction(record: Attendance, values: AttendanceCorrectionCreate) -> bool:
    last_reason = record.corrections[-1].reason if record.corrections else None
    stored_values = (record.clock_in, record.clock_out, last_reason)
    return stored_values == (values.clock_in, values.clock_out, values.reason)


def correct_attendance(
    context: RequestContext, *, attendance_id: UUID, values: AttendanceCorrectionCreate
) -> Attendance:
    record = context.get_record(Attendance, attendance_id)
    if is_repeated_correction(record, values):
        return record
    branch = context.get_record(Branch, record.branch_id)
    validate_clock_in(record, clock_in=values.clock_in, time_zone=branch.time_zone)
    if values.clock_out:
        validate_clock_out(clock_in=values.clock_in, clock_out=values.clock_out)
    elif record.status is not AttendanceStatus.OPEN:
        raise ClockOutRequiredError
    reject_overlap(context, record=record, clock_in=values.clock_in, clock_out=values.clock_out)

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
