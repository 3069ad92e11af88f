"""Clocking in and out. Entries can arrive days late, and from two devices in any order."""

from datetime import datetime, timedelta

from sqlalchemy.exc import IntegrityError

from klimis.attendance.distance import Position, calculate_distance_m
from klimis.attendance.errors import (
    AlreadyClockedInError,
    AttendanceIdTakenError,
    BranchLocationMissingError,
    NotClockedInError,
    OutsideRadiusError,
    PositionRequiredError,
)
from klimis.attendance.lookup import (
    find_next_record,
    find_open_record,
    find_previous_record,
    find_unclosed_record,
    select_own_records,
)
from klimis.attendance.models import MAX_OPEN_DURATION, Attendance
from klimis.attendance.schemas import ClockRequest
from klimis.branches.lookup import get_active_branch
from klimis.branches.models import Branch
from klimis.clock import get_business_date, get_current_time, resolve_device_time
from klimis.database.context import RequestContext

# A second clock-in this soon repeats the first one, even if midnight lies between them.
CLOCK_IN_RETRY_WINDOW = timedelta(minutes=10)
# An entry whose time is further than this from its arrival is marked as sent late.
MAX_SENDING_DELAY = timedelta(minutes=1)


def measure_branch_distance(branch: Branch, position: Position) -> int:
    if branch.lat is None or branch.lng is None:
        raise BranchLocationMissingError(branch_name=branch.name)
    return calculate_distance_m(Position(branch.lat, branch.lng), position)


def get_late_arrival_time(device_time: datetime | None) -> datetime | None:
    """Return the current time, unless it confirms `device_time`."""
    now = get_current_time()
    return now if device_time and abs(now - device_time) > MAX_SENDING_DELAY else None


def store_clock_entry(context: RequestContext, *, values: ClockRequest) -> tuple[Attendance, bool]:
    """Return the entry's record, and whether this call created it."""
    id_column = Attendance.id if values.action == "in" else Attendance.clock_out_id
    stored_query = select_own_records(context).where(id_column == values.id)
    if stored_record := context.session.scalar(stored_query):
        return stored_record, False
    if values.action == "out":
        return record_clock_out(context, values=values), False
    return record_clock_in(context, values=values), True


def record_clock_in(context: RequestContext, *, values: ClockRequest) -> Attendance:
    if values.lat is None or values.lng is None:
        raise PositionRequiredError
    branch = get_active_branch(context, branch_id=values.branch_id)
    distance_m = measure_branch_distance(branch, Position(values.lat, values.lng))
    if distance_m > branch.attendance_radius_m:
        raise OutsideRadiusError(
            branch_name=branch.name, distance_m=distance_m, radius_m=branch.attendance_radius_m
        )

    clock_in = resolve_device_time(values.created_at)
    end_previous_record(context, clock_in)
    next_record = find_next_record(context, clock_in)
    if next_record and next_record.clock_in - clock_in <= CLOCK_IN_RETRY_WINDOW:
        raise AlreadyClockedInError

    record = Attendance(
        business_id=context.business_id,
        id=values.id,
        staff_id=context.caller.staff_id,
        branch_id=branch.id,
        business_date=get_business_date(clock_in, branch.time_zone),
        clock_in=clock_in,
        clock_in_received_at=get_late_arrival_time(values.created_at),
        missing_clock_out=next_record is not None,
        in_lat=values.lat,
        in_lng=values.lng,
        distance_m=distance_m,
    )
    context.session.add(record)
    try:
        context.session.flush()
    except IntegrityError as error:
        # A policy hides the colleague's record that has this id.
        raise AttendanceIdTakenError from error
    return record


def end_previous_record(context: RequestContext, clock_in: datetime) -> None:
    """Mark a forgotten clock-out as missing. Raise if the caller was still in at `clock_in`."""
    previous_record = find_previous_record(context, clock_in)
    if previous_record and not has_ended(context, previous_record, clock_in):
        raise AlreadyClockedInError
    # A day that an Admin added can lie between the unclosed record and `clock_in`.
    unclosed_record = find_unclosed_record(context)
    if unclosed_record and unclosed_record.clock_in <= clock_in:
        unclosed_record.missing_clock_out = True
        context.session.flush()


def has_ended(context: RequestContext, record: Attendance, instant: datetime) -> bool:
    """Without a clock-out, `record` has ended if a clock-in at `instant` starts a new day."""
    if record.clock_out:
        return record.clock_out <= instant
    elapsed_time = instant - record.clock_in
    time_zone = context.get_record(Branch, record.branch_id).time_zone
    is_later_date = record.business_date < get_business_date(instant, time_zone)
    return elapsed_time > (CLOCK_IN_RETRY_WINDOW if is_later_date else MAX_OPEN_DURATION)


def record_clock_out(context: RequestContext, *, values: ClockRequest) -> Attendance:
    """Close the record that was open at the entry's time, in any branch and from any position."""
    clock_out = resolve_device_time(values.created_at)
    received_at = get_late_arrival_time(values.created_at)
    record = find_previous_record(context, clock_out) if received_at else find_open_record(context)
    if record is None or record.clock_out or clock_out - record.clock_in > MAX_OPEN_DURATION:
        raise NotClockedInError
    # The clock that gave `clock_in` may be slightly ahead of this one.
    record.clock_out = max(clock_out, record.clock_in)
    record.clock_out_id = values.id
    record.clock_out_received_at = received_at
    record.missing_clock_out = False
    context.session.flush()
    return record
