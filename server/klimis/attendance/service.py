"""Clocking in and out."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from klimis.attendance.distance import Position, calculate_distance_m
from klimis.attendance.errors import (
    AlreadyClockedInError,
    BranchLocationMissingError,
    NotClockedInError,
    OutsideRadiusError,
)
from klimis.attendance.models import Attendance, AttendanceStatus
from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time
from klimis.database.context import RequestContext

# A second clock-in this soon repeats the first one, even if midnight lies between them.
CLOCK_IN_RETRY_WINDOW = timedelta(minutes=10)


def find_unclosed_record(context: RequestContext) -> Attendance | None:
    """Return the caller's record that neither a clock-out nor a later clock-in has closed."""
    query = select(Attendance).filter_by(
        staff_id=context.caller.staff_id, clock_out=None, missing_clock_out=False
    )
    return context.session.scalar(query)


def find_open_record(context: RequestContext) -> Attendance | None:
    """Return the caller's unclosed record, unless it is older than `MAX_OPEN_DURATION`."""
    record = find_unclosed_record(context)
    return record if record and record.status is AttendanceStatus.OPEN else None


def measure_branch_distance(branch: Branch, position: Position) -> int:
    if branch.lat is None or branch.lng is None:
        raise BranchLocationMissingError(branch_name=branch.name)
    return calculate_distance_m(Position(branch.lat, branch.lng), position)


def is_clock_out_forgotten(context: RequestContext, record: Attendance) -> bool:
    """Return whether a clock-in now starts a new day after the unclosed `record`."""
    if record.status is AttendanceStatus.MISSING_CLOCK_OUT:
        return True
    now = get_current_time()
    today = get_business_date(now, context.get_record(Branch, record.branch_id).time_zone)
    return record.business_date < today and now - record.clock_in > CLOCK_IN_RETRY_WINDOW


def record_clock_in(context: RequestContext, *, branch_id: UUID, position: Position) -> Attendance:
    branch = get_active_branch(context, branch_id=branch_id)
    distance_m = measure_branch_distance(branch, position)
    if distance_m > branch.attendance_radius_m:
        raise OutsideRadiusError(
            branch_name=branch.name, distance_m=distance_m, radius_m=branch.attendance_radius_m
        )

    if previous_record := find_unclosed_record(context):
        if not is_clock_out_forgotten(context, previous_record):
            raise AlreadyClockedInError
        previous_record.missing_clock_out = True
        context.session.flush()

    now = get_current_time()
    record = Attendance(
        business_id=context.business_id,
        staff_id=context.caller.staff_id,
        branch_id=branch.id,
        business_date=get_business_date(now, branch.time_zone),
        clock_in=now,
        in_lat=position.lat,
        in_lng=position.lng,
        distance_m=distance_m,
    )
    context.session.add(record)
    context.session.flush()
    return record


def record_clock_out(context: RequestContext) -> Attendance:
    """Close the caller's open record, whichever branch it is in and wherever the caller is."""
    record = find_open_record(context)
    if record is None:
        raise NotClockedInError
    # The host that recorded `clock_in` may have a clock that is ahead of this one.
    record.clock_out = max(get_current_time(), record.clock_in)
    context.session.flush()
    return record
