"""Finds the upcoming bookings that a later change of hours, time off or staff has affected."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from klimis.bookings.availability import can_take_bookings
from klimis.bookings.free_times import list_working_intervals
from klimis.bookings.models import Booking, BookingStatus, TimeOff
from klimis.bookings.schemas import BookingConflictRead, BookingRead, ConflictReason
from klimis.branches.models import Branch
from klimis.branches.opening_hours import Interval, OpeningSchedule
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.staff.models import Staff


def is_within_hours(booking: Booking, schedule: OpeningSchedule, days_off: Collection[int]) -> bool:
    day = schedule.find_opening_date(booking.starts_at)
    intervals = list_working_intervals(schedule, day, days_off) if day else []
    return any(interval.contains(booking.interval) for interval in intervals)


def find_conflict_reason(
    booking: Booking, *, branch: Branch, barber: Staff, time_off: Sequence[TimeOff]
) -> ConflictReason | None:
    schedule = OpeningSchedule.from_branch(branch)
    if branch.archived or not is_within_hours(booking, schedule, days_off=[]):
        return ConflictReason.BRANCH_CLOSED
    if not can_take_bookings(barber, branch.id):
        return ConflictReason.BARBER_UNAVAILABLE
    if not is_within_hours(booking, schedule, barber.days_off):
        return ConflictReason.DAY_OFF
    absences = [
        Interval(row.starts_at, row.ends_at) for row in time_off if row.staff_id == barber.id
    ]
    if any(absence.overlaps(booking.interval) for absence in absences):
        return ConflictReason.TIME_OFF
    return None


def list_conflicts(
    context: RequestContext, *, branch_id: UUID | None, barber_id: UUID | None
) -> list[BookingConflictRead]:
    now = get_current_time()
    query = select(Booking).where(Booking.status == BookingStatus.BOOKED, Booking.ends_at > now)
    if branch_id:
        context.caller.require_branch(context.get_record(Branch, branch_id).id)
        query = query.where(Booking.branch_id == branch_id)
    if barber_id:
        query = query.where(Booking.barber_id == barber_id)

    bookings = context.session.scalars(query.order_by(Booking.starts_at, Booking.id)).all()
    branches = context.find_records(Branch, {booking.branch_id for booking in bookings})
    barbers = context.find_records(Staff, {booking.barber_id for booking in bookings})
    time_off_query = select(TimeOff).where(~TimeOff.deleted, TimeOff.ends_at > now)
    time_off = context.session.scalars(time_off_query).all()

    conflicts = []
    for booking in bookings:
        branch, barber = branches[booking.branch_id], barbers[booking.barber_id]
        if reason := find_conflict_reason(booking, branch=branch, barber=barber, time_off=time_off):
            booking_read = BookingRead.model_validate(booking)
            conflicts.append(BookingConflictRead(booking=booking_read, reason=reason))
    return conflicts
