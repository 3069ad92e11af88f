"""Finds the caller's own attendance records."""

from datetime import datetime

from sqlalchemy import Select, select

from klimis.attendance.models import OVERLAP_SEARCH_RANGE, Attendance, AttendanceStatus
from klimis.database.context import RequestContext


def select_own_records(context: RequestContext) -> Select[Attendance]:
    return select(Attendance).filter_by(staff_id=context.caller.staff_id)


def find_unclosed_record(context: RequestContext) -> Attendance | None:
    """Return the record that neither a clock-out nor a later clock-in has closed."""
    query = select_own_records(context).filter_by(clock_out=None, missing_clock_out=False)
    return context.session.scalar(query)


def find_open_record(context: RequestContext) -> Attendance | None:
    """Return the unclosed record, unless it is older than `MAX_OPEN_DURATION`."""
    record = find_unclosed_record(context)
    return record if record and record.status is AttendanceStatus.OPEN else None


def select_recent_records(context: RequestContext, instant: datetime) -> Select[Attendance]:
    min_date = instant.date() - OVERLAP_SEARCH_RANGE
    return select_own_records(context).where(Attendance.business_date >= min_date)


def find_previous_record(context: RequestContext, instant: datetime) -> Attendance | None:
    """Return the last record that began at or shortly before `instant`."""
    query = (
        select_recent_records(context, instant)
        .where(Attendance.clock_in <= instant)
        .order_by(Attendance.clock_in.desc(), Attendance.clock_out.desc().nulls_first())
    )
    return context.session.scalar(query.limit(1))


def find_next_record(context: RequestContext, instant: datetime) -> Attendance | None:
    query = select_recent_records(context, instant).where(Attendance.clock_in > instant)
    return context.session.scalar(query.order_by(Attendance.clock_in).limit(1))
