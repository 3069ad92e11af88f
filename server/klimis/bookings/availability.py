"""Loads the input of `free_times`. The caller needs no access to any booking or time off."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import lazyload, load_only

from klimis.bookings.errors import ServiceNotBookableError, SlotUnavailableError
from klimis.bookings.free_times import BarberCalendar, find_free_times
from klimis.bookings.models import Booking
from klimis.branches.models import Branch
from klimis.branches.opening_hours import Interval, OpeningSchedule
from klimis.catalog.models import Service, ServiceType
from klimis.clock import get_current_time
from klimis.database.context import RequestContext
from klimis.errors import NotFoundError
from klimis.roles import Role
from klimis.staff.models import Staff

# For services that all have no duration, as in the wait estimates.
DEFAULT_DURATION_MIN = 30

BUSY_INTERVALS_QUERY = text("SELECT * FROM list_busy_intervals(:start, :end, :ignored_booking_id)")
# These load only columns that a visitor of the customer pages can read too.
SERVICES_QUERY = select(Service).options(
    load_only(Service.name, Service.type, Service.duration_min, Service.archived, Service.deleted),
    lazyload(Service.price_overrides),
)
STAFF_QUERY = select(Staff).options(
    load_only(Staff.role, Staff.branch_ids, Staff.active, Staff.performs_services, Staff.days_off)
)


@dataclass(frozen=True)
class SlotRequest:
    branch: Branch
    service_ids: list[UUID]
    # None for any barber.
    barber_id: UUID | None = None
    # The booking that is being changed, which does not block itself.
    edited_booking: Booking | None = None


@dataclass(frozen=True)
class Slot:
    """The fields are columns of `Booking`."""

    opening_date: date
    starts_at: datetime
    ends_at: datetime
    barber_id: UUID


def can_take_bookings(staff: Staff, branch_id: UUID) -> bool:
    has_branch = staff.role is Role.ADMIN or branch_id in staff.branch_ids
    return staff.active and staff.performs_services and has_branch


def require_bookable_service(service: Service, booked_ids: Collection[UUID]) -> None:
    """A booking keeps a service that was archived or deleted after it was made."""
    is_offered = service.type is ServiceType.SERVICE and not (service.archived or service.deleted)
    if not is_offered and service.id not in booked_ids:
        raise ServiceNotBookableError(service_name=service.name)


def get_services(context: RequestContext, service_ids: list[UUID]) -> list[Service]:
    query = SERVICES_QUERY.where(Service.id.in_(service_ids))
    services_by_id = {service.id: service for service in context.session.scalars(query)}
    if services_by_id.keys() != set(service_ids):
        raise NotFoundError
    return [services_by_id[service_id] for service_id in service_ids]


def calculate_duration(context: RequestContext, request: SlotRequest) -> timedelta:
    booking = request.edited_booking
    if booking and booking.service_ids == request.service_ids:
        return booking.ends_at - booking.starts_at
    services = get_services(context, request.service_ids)
    for service in services:
        require_bookable_service(service, booking.service_ids if booking else [])
    total_minutes = sum(service.duration_min for service in services)
    return timedelta(minutes=total_minutes or DEFAULT_DURATION_MIN)


def fetch_busy_intervals(
    context: RequestContext, window: Interval, *, ignored_booking: Booking | None
) -> defaultdict[UUID, list[Interval]]:
    """Return the bookings and time off that overlap `window` in any branch, by barber."""
    ignored_id = ignored_booking.id if ignored_booking else None
    parameters = {"start": window.start, "end": window.end, "ignored_booking_id": ignored_id}
    intervals_by_barber = defaultdict(list)
    for barber_id, start, end in context.session.execute(BUSY_INTERVALS_QUERY, parameters):
        intervals_by_barber[barber_id].append(Interval(start, end))
    return intervals_by_barber


def load_calendars(
    context: RequestContext, request: SlotRequest, window: Interval
) -> list[BarberCalendar]:
    query = STAFF_QUERY.filter_by(id=request.barber_id) if request.barber_id else STAFF_QUERY
    candidates = context.session.scalars(query.order_by(Staff.name, Staff.id)).all()
    if request.barber_id and not candidates:
        raise NotFoundError
    busy_intervals = fetch_busy_intervals(context, window, ignored_booking=request.edited_booking)
    return [
        BarberCalendar(staff.id, staff.days_off, busy_intervals[staff.id])
        for staff in candidates
        if can_take_bookings(staff, request.branch.id)
    ]


def build_day_window(schedule: OpeningSchedule, day: date, duration: timedelta) -> Interval:
    """Return the time that any booking of the open day `day` can occupy."""
    intervals = schedule.list_intervals(day)
    return Interval(intervals[0].start, intervals[-1].end + duration)


def list_free_times(context: RequestContext, request: SlotRequest, day: date) -> list[datetime]:
    schedule = OpeningSchedule.from_branch(request.branch)
    duration = calculate_duration(context, request)
    if not schedule.list_intervals(day):
        return []
    calendars = load_calendars(context, request, build_day_window(schedule, day, duration))
    free_times = find_free_times(
        schedule=schedule, day=day, duration=duration, calendars=calendars, now=get_current_time()
    )
    return list(free_times)


def choose_barber(free_calendars: list[BarberCalendar], booking: Booking | None) -> UUID:
    """Keep the barber of `booking` if they are free, or else take the least busy one."""
    if booking and any(calendar.barber_id == booking.barber_id for calendar in free_calendars):
        return booking.barber_id
    return min(free_calendars, key=lambda calendar: len(calendar.busy_intervals)).barber_id


def find_slot(context: RequestContext, request: SlotRequest, starts_at: datetime) -> Slot:
    """Raise `SlotUnavailableError` unless `starts_at` is free.

    The slot stays free for as long as the caller holds the business's write lock.
    """
    schedule = OpeningSchedule.from_branch(request.branch)
    duration = calculate_duration(context, request)
    day = schedule.find_opening_date(starts_at)
    if day is None:
        raise SlotUnavailableError

    booking = request.edited_booking
    now = get_current_time()
    if booking and booking.starts_at == starts_at:  # It can keep a start that has passed.
        now = min(now, starts_at)
    calendars = load_calendars(context, request, build_day_window(schedule, day, duration))
    free_times = find_free_times(
        schedule=schedule, day=day, duration=duration, calendars=calendars, now=now
    )
    free_ids = free_times.get(starts_at)
    if not free_ids:
        raise SlotUnavailableError
    free_calendars = [calendar for calendar in calendars if calendar.barber_id in free_ids]
    return Slot(day, starts_at, starts_at + duration, choose_barber(free_calendars, booking))
